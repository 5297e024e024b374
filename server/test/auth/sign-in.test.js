import assert from 'node:assert/strict';
import {test} from 'node:test';
import sql from 'sql-template-tag';
import {hashPassword} from '../../src/modules/auth/passwords.js';
import {
  addUser,
  createAccountHelpers,
  HOUR_MS,
  MINUTE_MS,
  PASSWORD,
} from '../support/accounts.js';
import {assertError} from '../support/assert-error.js';
import {createTestClient} from '../support/create-test-client.js';
import {startTestServer} from '../support/start-test-server.js';

const testServer = await startTestServer();
const {admin, clock, database, server} = testServer;
const {addAccount, postLogin, postRefresh, startSession} =
  createAccountHelpers(testServer);

test('a session reads its own profile with effective permissions', async () => {
  const user = await addAccount({permissions: ['routes.plan']});
  const session = await startSession(user);

  const {body} = await session.get('/me');

  assert.equal(body.id, user.id);
  assert.deepEqual(body.permissions, ['routes.view', 'routes.plan']);
});

test('a username ignores letter case and surrounding spaces', async () => {
  await addAccount({username: 'Émile.Roux'});

  const response = await postLogin('  éMILE.roux ', PASSWORD);

  assert.equal(response.status, 200);
});

test('a password matches whether or not its accents are composed', async () => {
  const password = 'crème brûlée à deux';
  const user = await addAccount({
    passwordHash: await hashPassword(password.normalize('NFC')),
  });

  const response = await postLogin(user.username, password.normalize('NFD'));

  assert.equal(response.status, 200);
});

test('an unknown user and an incorrect password get the same response', async () => {
  const user = await addAccount();

  const knownUserResponse = await postLogin(user.username, 'incorrect');
  const unknownUserResponse = await postLogin('nobody', 'incorrect');

  assertError(knownUserResponse, 401, 'invalid_credentials');
  assert.equal(unknownUserResponse.status, 401);
  assert.deepEqual(unknownUserResponse.body, knownUserResponse.body);
});

test('a disabled account is revealed only by the correct password', async () => {
  const {username} = await addAccount({active: false});

  assertError(
    await postLogin(username, 'incorrect'),
    401,
    'invalid_credentials',
  );
  assertError(await postLogin(username, PASSWORD), 403, 'account_disabled');
});

test('a temporary password works until 72 hours have passed', async () => {
  const {username, temporaryPassword} = await addUser(admin);
  clock.advance(71 * HOUR_MS);

  assert.equal((await postLogin(username, temporaryPassword)).status, 200);
});

test('an expired temporary password is revealed only when it is correct', async () => {
  const {username, temporaryPassword} = await addUser(admin);
  clock.advance(72 * HOUR_MS);

  assertError(
    await postLogin(username, 'incorrect'),
    401,
    'invalid_credentials',
  );
  assertError(
    await postLogin(username, temporaryPassword),
    401,
    'temporary_password_expired',
  );
});

test('signing in records the time of the last sign-in', async () => {
  const user = await addAccount();
  const startTime = clock.now();
  await startSession(user);

  const {body} = await admin.get(`/users/${user.id}`);

  assert.ok(new Date(body.lastSignInAt) >= startTime);
});

test('a password is stored as an Argon2id hash', async () => {
  const {id} = await addUser(admin);

  const {passwordHash} = await database.queryRow(
    sql`SELECT password_hash FROM users WHERE id = ${id}`,
  );

  assert.match(passwordHash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('an access token expires after 15 minutes', async () => {
  const session = await startSession(await addAccount());

  clock.advance(14 * MINUTE_MS);
  assert.equal((await session.get('/me')).status, 200);
  clock.advance(MINUTE_MS);
  assertError(await session.get('/me'), 401, 'invalid_access_token');
});

test('an access token with a damaged signature is refused', async () => {
  const {accessToken} = await startSession(await addAccount());
  const client = createTestClient(server, () => accessToken.slice(0, -4));

  assertError(await client.get('/me'), 401, 'invalid_access_token');
});

test('signing out invalidates both tokens', async () => {
  const session = await startSession(await addAccount());

  const response = await session.post('/auth/logout');

  assert.equal(response.status, 204);
  assertError(await session.get('/me'), 401, 'invalid_access_token');
  assertError(await postRefresh(session), 401, 'invalid_refresh_token');
});

test("signing out keeps the user's other sessions", async () => {
  const user = await addAccount();
  const session = await startSession(user);
  const otherSession = await startSession(user);

  await session.post('/auth/logout');

  assert.equal((await otherSession.get('/me')).status, 200);
});
