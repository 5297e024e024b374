import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {updateBuyer} from '../../src/modules/buyers/repository.js';
import {updateProduct} from '../../src/modules/products/repository.js';
import {assertInvalidFields} from '../support/assert-error.js';
import {addBuyer, addProduct, expectSuccess} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';
import {waitForBlockedQueries} from '../support/wait-for-blocked-queries.js';

const WRITER_COUNT = 6;
const WRITER_ROUND_COUNT = 4;

const {admin, database} = await startTestServer();

/** Applies a feed to a map as the phone does, and keeps the cursor between pulls. */
function createReplica(url) {
  const records = new Map();
  let query = {limit: 3};

  async function pullChanges() {
    const page = await expectSuccess(admin.get(`${url}/changes`, query));
    for (const item of page.items) {
      if (item.isDeleted) {
        records.delete(item.id);
      } else {
        records.set(item.id, item);
      }
    }
    query = {...query, cursor: page.nextCursor};
    if (page.hasMore) {
      await pullChanges();
    }
  }

  return {records, pullChanges};
}

for (const {url, addRecord, updateRecord} of [
  {url: '/buyers', addRecord: addBuyer, updateRecord: updateBuyer},
  {url: '/products', addRecord: addProduct, updateRecord: updateProduct},
]) {
  const readChanges = query =>
    expectSuccess(admin.get(`${url}/changes`, query));
  const getLatestCursor = async () => (await readChanges()).nextCursor;
  const getNames = page => page.items.map(item => item.name);

  async function getRecord({id}) {
    const {hasOpenOrders, hasOrderLines, ...record} = await expectSuccess(
      admin.get(`${url}/${id}`),
    );
    return record;
  }

  async function listRecordsById() {
    const {items} = await expectSuccess(admin.get(url, {limit: 200}));
    const records = await Promise.all(items.map(getRecord));
    return new Map(records.map(record => [record.id, record]));
  }

  async function runWriter() {
    for (let roundIndex = 0; roundIndex < WRITER_ROUND_COUNT; roundIndex++) {
      const [edited, deleted] = [
        await addRecord(admin),
        await addRecord(admin),
      ];
      await expectSuccess(admin.patch(`${url}/${edited.id}`, {name: 'Edited'}));
      await expectSuccess(admin.delete(`${url}/${deleted.id}`));
    }
  }

  describe(`${url}/changes`, () => {
    test('without a cursor it returns the records of the list', async () => {
      await addRecord(admin);
      const replica = createReplica(url);

      await replica.pullChanges();

      assert.deepEqual(replica.records, await listRecordsById());
    });

    test('without changes it returns the same cursor', async () => {
      const cursor = await getLatestCursor();

      assert.deepEqual(await readChanges({cursor}), {
        items: [],
        nextCursor: cursor,
        hasMore: false,
      });
    });

    test('a deleted record is reported by its id alone', async () => {
      const {id} = await addRecord(admin);
      const cursor = await getLatestCursor();
      await admin.delete(`${url}/${id}`);

      const {items} = await readChanges({cursor});

      assert.deepEqual(items, [{id, isDeleted: true}]);
    });

    test('a repeated delete is not a change', async () => {
      const {id} = await addRecord(admin);
      await admin.delete(`${url}/${id}`);
      const cursor = await getLatestCursor();

      await expectSuccess(admin.delete(`${url}/${id}`));

      assert.equal(await getLatestCursor(), cursor);
    });

    test('a resumed read returns the unread records and those edited since', async () => {
      const cursor = await getLatestCursor();
      const {id} = await addRecord(admin, {name: 'First'});
      await addRecord(admin, {name: 'Second'});
      const firstPage = await readChanges({cursor, limit: 1});
      await admin.patch(`${url}/${id}`, {name: 'First, edited'});

      const secondPage = await readChanges({cursor: firstPage.nextCursor});

      assert.deepEqual(
        [getNames(firstPage), firstPage.hasMore],
        [['First'], true],
      );
      assert.deepEqual(getNames(secondPage), ['Second', 'First, edited']);
    });

    test('a later write cannot overtake a change that has not committed', async () => {
      const {id} = await addRecord(admin);
      const cursor = await getLatestCursor();

      const {laterWrite} = await database.runTransaction(async transaction => {
        await updateRecord(transaction, id, {name: 'Earlier'});
        const laterWrite = addRecord(admin, {name: 'Later'});
        await waitForBlockedQueries(database, 1);
        assert.equal(await getLatestCursor(), cursor);
        return {laterWrite};
      });
      await laterWrite;

      assert.deepEqual(getNames(await readChanges({cursor})), [
        'Earlier',
        'Later',
      ]);
    });

    test('a reader that pulls during concurrent writes misses nothing', async () => {
      const replica = createReplica(url);
      const writers = {areFinished: false};
      async function runWriters() {
        await Promise.all(
          Array.from({length: WRITER_COUNT}, runWriter),
        ).finally(() => {
          writers.areFinished = true;
        });
      }
      async function runReader() {
        while (!writers.areFinished) {
          await replica.pullChanges();
        }
      }

      await Promise.all([runWriters(), runReader()]);
      await replica.pullChanges();

      assert.deepEqual(replica.records, await listRecordsById());
    });

    test('a malformed cursor is refused', async () => {
      assertInvalidFields(await admin.get(`${url}/changes`, {cursor: '-1'}), [
        'cursor',
      ]);
    });
  });
}
