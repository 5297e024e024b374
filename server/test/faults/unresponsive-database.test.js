import assert from 'node:assert/strict';
import {test} from 'node:test';
import sql from 'sql-template-tag';
import {createDatabase} from '../../src/database/create-database.js';
import {isDatabaseUnavailable} from '../../src/database/database-errors.js';
import {assertError} from '../support/assert-error.js';
import {createTestClient} from '../support/create-test-client.js';
import {createUnstartedServer} from '../support/create-unstarted-server.js';
import {startDatabaseProxy} from '../support/start-database-proxy.js';
import {startTestServer} from '../support/start-test-server.js';

const TIMEOUTS = {queryTimeoutMs: 1500, transactionQueryTimeoutMs: 1500};

const {admin, databaseUrl} = await startTestServer();

async function connectThroughProxy(testContext) {
  const proxy = await startDatabaseProxy(testContext, databaseUrl);
  const database = createDatabase(proxy.databaseUrl, TIMEOUTS);
  testContext.after(database.close);
  return {proxy, database};
}

test('a request is 503 while the database is silent, and succeeds once it answers', async testContext => {
  const {proxy, database} = await connectThroughProxy(testContext);
  const server = createUnstartedServer(testContext, database);
  const client = createTestClient(server, admin.getAccessToken);
  await client.get('/me');

  proxy.hangConnections();
  assertError(await client.get('/me'), 503, 'service_unavailable');

  proxy.restoreConnections();
  assert.equal((await client.get('/me')).status, 200);
});

test('a connection that falls silent in a transaction is not used again', async testContext => {
  const {proxy, database} = await connectThroughProxy(testContext);
  await assert.rejects(
    database.runTransaction(transaction => {
      proxy.hangConnections();
      return transaction.execute(sql`SELECT 1`);
    }),
    isDatabaseUnavailable,
  );

  proxy.restoreConnections();

  assert.equal(await database.execute(sql`SELECT 1`), 1);
});
