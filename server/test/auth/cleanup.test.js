import assert from 'node:assert/strict';
import {test} from 'node:test';
import sql from 'sql-template-tag';
import {deleteExpiredRows} from '../../src/modules/auth/delete-expired-rows.js';
import {createAccountHelpers, DAY_MS, HOUR_MS} from '../support/accounts.js';
import {assertError} from '../support/assert-error.js';
import {startTestServer} from '../support/start-test-server.js';

const testServer = await startTestServer();
const {admin, clock, database, server} = testServer;
const {addAccount, failSignIns, postLogin, postRefresh, startSession} =
  createAccountHelpers(testServer);

test('cleanup keeps a session that has not expired', async () => {
  const session = await startSession(await addAccount());
  clock.advance(29 * DAY_MS);

  await deleteExpiredRows(server);

  assert.equal((await postRefresh(session)).status, 200);
});

test('cleanup keeps the revoked session of a disabled user', async () => {
  const user = await addAccount();
  const session = await startSession(user);
  await admin.patch(`/users/${user.id}`, {active: false});

  await deleteExpiredRows(server);

  assertError(await postRefresh(session), 403, 'account_disabled');
});

test('cleanup keeps a running delay', async () => {
  await failSignIns('nobody', 5);

  await deleteExpiredRows(server);

  assertError(
    await postLogin('nobody', 'incorrect'),
    429,
    'login_rate_limited',
  );
});

test('cleanup deletes sessions, tokens and counters that are idle for 30 days', async () => {
  await startSession(await addAccount());
  await failSignIns('somebody', 1);
  clock.advance(30 * DAY_MS);

  await deleteExpiredRows(server);

  const rowCounts = await database.queryRow(sql`
    SELECT (SELECT count(*) FROM sessions) AS sessions,
      (SELECT count(*) FROM refresh_tokens) AS tokens,
      (SELECT count(*) FROM sign_in_failures) AS counters`);
  assert.deepEqual(rowCounts, {sessions: 0, tokens: 0, counters: 0});
});

test('the server runs the cleanup every hour', async testContext => {
  testContext.mock.timers.enable({apis: ['setInterval']});
  const timedServer = await startTestServer({testContext});
  timedServer.clock.advance(30 * DAY_MS);
  const loggedCounts = new Promise(resolve => {
    testContext.mock.method(timedServer.server.log, 'info', resolve);
  });

  testContext.mock.timers.tick(HOUR_MS);

  assert.deepEqual(await loggedCounts, {
    sessionCount: 1,
    failureCounterCount: 0,
  });
});
