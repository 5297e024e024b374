import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import sql from 'sql-template-tag';
import {createDatabase} from '../../src/database/create-database.js';
import {assertError} from '../support/assert-error.js';
import {createTestClient} from '../support/create-test-client.js';
import {createUnstartedServer} from '../support/create-unstarted-server.js';
import {startFailingService} from '../support/start-failing-service.js';
import {startTestServer} from '../support/start-test-server.js';

// A 401 from any of these would sign the user out of the app.
for (const [method, path, body] of [
  ['GET', '/health'],
  ['GET', '/me'],
  ['POST', '/auth/login', {username: 'dana', password: 'unverifiable'}],
  ['POST', '/auth/refresh', {refreshToken: 'unverifiable'}],
]) {
  test(`${method} ${path} is 503 while the database is unreachable`, async testContext => {
    const database = createDatabase(
      `postgres://${await startFailingService(testContext)}/cratelane`,
    );
    const server = await createUnstartedServer(testContext, database).ready();
    const client = createTestClient(server, () =>
      server.accessTokens.signToken(randomUUID()),
    );

    assertError(
      await client.sendRequest(method, path, {body}),
      503,
      'service_unavailable',
    );
  });
}

test('the server recovers from a connection lost in a transaction', async testContext => {
  const {admin, database} = await startTestServer({testContext});

  await assert.rejects(
    database.runTransaction(transaction =>
      transaction.execute(sql`SELECT pg_terminate_backend(pg_backend_pid())`),
    ),
    {code: '57P01'},
  );

  assert.equal((await admin.get('/me')).status, 200);
});
