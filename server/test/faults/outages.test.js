import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import sql from 'sql-template-tag';
import {startServerProcess} from '../support/child-processes.js';
import {createHttpTransport} from '../support/create-http-transport.js';
import {createTestClient} from '../support/create-test-client.js';
import {addBuyer, addProduct} from '../support/fixtures.js';
import {startDatabaseProxy} from '../support/start-database-proxy.js';
import {startTestServer} from '../support/start-test-server.js';
import {startOrderWriters} from './start-order-writers.js';

const OUTAGE_COUNT = 3;
const VARIABLES = {RATE_LIMIT_PER_MINUTE: '1000000'};

/** Starts the server process behind a database proxy, and the writers. */
async function startSystem(testContext) {
  const {admin, database, databaseUrl} = await startTestServer({testContext});
  const proxy = await startDatabaseProxy(testContext, databaseUrl);
  const {child, baseUrl} = await startServerProcess(
    testContext,
    proxy.databaseUrl,
    VARIABLES,
  );
  const client = createTestClient(
    createHttpTransport(baseUrl),
    admin.getAccessToken,
  );
  const writers = startOrderWriters(testContext, client, {
    buyerId: (await addBuyer(admin)).id,
    lines: [{productId: (await addProduct(admin)).id, quantity: 2}],
  });
  await writers.waitForStatus(201);
  return {database, proxy, child, baseUrl, writers};
}

async function assertStoredOnce(database, acknowledgedOrders) {
  const storedOrders = await database.queryRows(
    sql`SELECT id, order_number, idempotency_key FROM orders ORDER BY order_number`,
  );
  assert.deepEqual(storedOrders, acknowledgedOrders);
  assert.equal(storedOrders.at(-1).orderNumber, 1000 + storedOrders.length);
}

test('writes get 503 while database connections are cut, then resume without loss or duplicate', async testContext => {
  const {database, proxy, writers} = await startSystem(testContext);

  for (let index = 0; index < OUTAGE_COUNT; index++) {
    proxy.cutConnections();
    await writers.waitForStatus(503);
    proxy.restoreConnections();
    await writers.waitForStatus(201);
  }

  await assertStoredOnce(database, await writers.stop());
  assert.deepEqual(new Set(writers.statuses), new Set([201, 503]));
});

test('writes resume without loss or duplicate after the server process is killed', async testContext => {
  const {database, proxy, child, baseUrl, writers} =
    await startSystem(testContext);

  child.kill('SIGKILL');
  await once(child, 'exit');
  await writers.waitForStatus('no_response');
  await startServerProcess(testContext, proxy.databaseUrl, {
    ...VARIABLES,
    PORT: new URL(baseUrl).port,
  });
  await writers.waitForStatus(201);

  await assertStoredOnce(database, await writers.stop());
  assert.deepEqual(new Set(writers.statuses), new Set([201, 'no_response']));
});
