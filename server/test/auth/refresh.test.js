import assert from 'node:assert/strict';
import {test} from 'node:test';
import sql from 'sql-template-tag';
import {
  addUser,
  createAccountHelpers,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../support/accounts.js';
import {assertError} from '../support/assert-error.js';
import {createTestClient} from '../support/create-test-client.js';
import {expectSuccess} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';

const testServer = await startTestServer();
const {admin, clock, database, server} = testServer;
const {addAccount, postRefresh, startSession} =
  createAccountHelpers(testServer);

function rotateTokens(tokens) {
  return expectSuccess(postRefresh(tokens));
}

test('a refresh replaces an expired access token and rotates the refresh token', async () => {
  const session = await startSession(await addAccount());
  clock.advance(HOUR_MS);

  const tokens = await rotateTokens(session);

  const client = createTestClient(server, () => tokens.accessToken);
  assert.equal((await client.get('/me')).status, 200);
  assert.notEqual(tokens.refreshToken, session.refreshToken);
});

test('a refresh whose response was lost can be retried ten minutes later', async () => {
  const session = await startSession(await addAccount());
  await rotateTokens(session);
  clock.advance(10 * MINUTE_MS);

  const retriedTokens = await rotateTokens(session);

  assert.equal((await postRefresh(retriedTokens)).status, 200);
});

test('concurrent refreshes all receive the same successor', async () => {
  const session = await startSession(await addAccount());

  const results = await Promise.all(
    Array.from({length: 8}, () => rotateTokens(session)),
  );

  assert.equal(new Set(results.map(tokens => tokens.refreshToken)).size, 1);
});

test('a token that is two rotations old revokes the session', async () => {
  const session = await startSession(await addAccount());
  const newestTokens = await rotateTokens(await rotateTokens(session));

  assertError(await postRefresh(session), 401, 'invalid_refresh_token');

  assertError(await postRefresh(newestTokens), 401, 'invalid_refresh_token');
  assertError(await session.get('/me'), 401, 'invalid_access_token');
});

test('an unknown refresh token is refused', async () => {
  assertError(
    await postRefresh({refreshToken: 'unknown'}),
    401,
    'invalid_refresh_token',
  );
});

test('a session expires after 30 days without a refresh', async () => {
  const session = await startSession(await addAccount());
  clock.advance(30 * DAY_MS);

  assertError(await postRefresh(session), 401, 'invalid_refresh_token');
});

test('a session in use expires after 180 days', async () => {
  let tokens = await startSession(await addAccount());
  for (let index = 0; index < 6; index++) {
    clock.advance(29 * DAY_MS);
    tokens = await rotateTokens(tokens);
  }
  clock.advance(6 * DAY_MS);

  assertError(await postRefresh(tokens), 401, 'invalid_refresh_token');
});

test('a session cannot be refreshed after its temporary password expires', async () => {
  const session = await startSession(await addUser(admin));
  clock.advance(72 * HOUR_MS);

  assertError(await postRefresh(session), 401, 'invalid_refresh_token');
});

test('each rotation stores only the SHA-256 hash of its token', async () => {
  const session = await startSession(await addAccount());
  const {refreshToken} = await rotateTokens(session);

  const rows = await database.queryRows(sql`
    SELECT generation FROM refresh_tokens
    WHERE token_hash IN (sha256(${session.refreshToken}), sha256(${refreshToken}))
    ORDER BY generation`);

  assert.deepEqual(rows, [{generation: 0}, {generation: 1}]);
});
