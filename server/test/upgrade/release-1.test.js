// database.sql is loaded and migrated to the current schema. responses.json holds
// what the API of that release answered for it.
import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {completeRoute} from '../routes/route-fixtures.js';
import {addBuyer, addOrder, expectSuccess} from '../support/fixtures.js';
import {listNames} from '../support/list-records.js';
import {startTestServer} from '../support/start-test-server.js';

function readFixture(fileName) {
  return readFile(new URL(`release-1/${fileName}`, import.meta.url), 'utf8');
}

/** Returns `actual` without the fields that later releases have added to `expected`. */
function omitNewFields(actual, expected) {
  if (Array.isArray(actual)) {
    return actual.map((item, index) => omitNewFields(item, expected?.[index]));
  }
  if (!(actual instanceof Object && expected instanceof Object)) {
    return actual;
  }
  return Object.fromEntries(
    Object.keys(expected).map(key => [
      key,
      omitNewFields(actual[key], expected[key]),
    ]),
  );
}

const dumpSql = await readFixture('database.sql');
const responses = JSON.parse(await readFixture('responses.json'));
const {admin: reader} = await startTestServer({dumpSql});
const {admin: writer} = await startTestServer({dumpSql});

for (const [url, expectedBody] of Object.entries(responses)) {
  test(`GET ${url} answers as before the upgrade`, async () => {
    const body = await expectSuccess(reader.get(url));

    assert.deepEqual(omitNewFields(body, expectedBody), expectedBody);
  });
}

for (const [url, q, expectedName] of [
  ['/buyers', 'harbour', 'Harbor Deli'],
  ['/products', 'olvie', 'Olive oil'],
]) {
  test(`a typo search of ${url} finds a record from before the upgrade`, async () => {
    assert.deepEqual(await listNames(reader, url, {q}), [expectedName]);
  });
}

test('order numbers continue after the upgrade', async () => {
  const [newestOrder] = responses['/orders/open'].items;

  const {orderNumber} = await addOrder(writer);

  assert.equal(orderNumber, newestOrder.orderNumber + 1);
});

test('a feed cursor from before the upgrade finds a later change', async () => {
  const cursor = responses['/buyers/changes'].nextCursor;

  const {id} = await addBuyer(writer);

  const {items} = await expectSuccess(writer.get('/buyers/changes', {cursor}));
  assert.equal(items.at(-1).id, id);
});

test('a route that was in progress can be completed after the upgrade', async () => {
  const {route} = responses['/orders/open'].items.find(
    order => order.status === 'delivered',
  );

  const {status} = await expectSuccess(completeRoute(writer, route));

  assert.equal(status, 'completed');
});
