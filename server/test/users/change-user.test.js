import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {PERMISSION_KEYS} from '../../src/permissions.js';
import {addUser, createAccountHelpers, PASSWORD} from '../support/accounts.js';
import {assertError, assertInvalidFields} from '../support/assert-error.js';
import {startTestServer} from '../support/start-test-server.js';

const testServer = await startTestServer();
const {admin, signInUser} = testServer;
const {addAccount, postLogin, postRefresh, startSession} =
  createAccountHelpers(testServer);

function changeUser({id}, changes) {
  return admin.patch(`/users/${id}`, changes);
}

async function assertRevoked(session) {
  assertError(await session.get('/me'), 401, 'invalid_access_token');
  assertError(await postRefresh(session), 401, 'invalid_refresh_token');
}

test('a change leaves the other fields as they are', async () => {
  const user = await addUser(admin, {
    email: 'lena@example.com',
    permissions: ['routes.view'],
  });

  const {body} = await changeUser(user, {displayName: 'Lena Roux'});

  assert.deepEqual(
    [body.displayName, body.email, body.permissions],
    ['Lena Roux', 'lena@example.com', ['routes.view']],
  );
});

test("a user cannot be renamed to another's username", async () => {
  const user = await addUser(admin);

  assertError(
    await changeUser(user, {username: admin.user.username}),
    409,
    'username_in_use',
  );
});

test('a removed permission applies to the next request', async () => {
  const client = await signInUser({permissions: ['products.view']});

  await changeUser(client.user, {permissions: []});

  assertError(await client.get('/products'), 403, 'forbidden');
});

test('a demoted admin keeps no key that is not granted again', async () => {
  const user = await addUser(admin, {
    role: 'admin',
    permissions: PERMISSION_KEYS,
  });

  const {body} = await changeUser(user, {role: 'user'});

  assert.deepEqual(body.permissions, []);
});

test('users.manage cannot be added to role user', async () => {
  const user = await addUser(admin);

  assertInvalidFields(await changeUser(user, {permissions: ['users.manage']}), [
    'permissions',
  ]);
});

for (const changes of [{role: 'admin'}, {permissions: ['orders.edit']}]) {
  test(`a user cannot raise their own ${Object.keys(changes)}`, async () => {
    const client = await signInUser({permissions: ['orders.view']});

    const response = await client.patch(`/users/${client.user.id}`, changes);

    assertError(response, 403, 'forbidden');
    assert.deepEqual((await client.get('/me')).body.permissions, [
      'orders.view',
    ]);
  });
}

test("a disabled user's next request and refresh report the disabled account", async () => {
  const user = await addAccount();
  const session = await startSession(user);

  await changeUser(user, {active: false});

  assertError(await session.get('/me'), 403, 'account_disabled');
  assertError(await postRefresh(session), 403, 'account_disabled');
});

test('enabling a user again does not revive the old tokens', async () => {
  const user = await addAccount();
  const session = await startSession(user);
  await changeUser(user, {active: false});

  await changeUser(user, {active: true});

  await assertRevoked(session);
});

test('a password reset revokes the sessions', async () => {
  const user = await addAccount();
  const session = await startSession(user);

  await admin.post(`/users/${user.id}/reset-password`);

  await assertRevoked(session);
});

test('a password reset replaces the password with a temporary one', async () => {
  const {id, username} = await addAccount();

  const {body} = await admin.post(`/users/${id}/reset-password`);

  const session = await startSession({username, ...body});
  assert.equal((await session.get('/me')).body.mustChangePassword, true);
  assertError(await postLogin(username, PASSWORD), 401, 'invalid_credentials');
});

test('signing out everywhere revokes every session of that user only', async () => {
  const user = await addAccount();
  const firstSession = await startSession(user);
  const secondSession = await startSession(user);

  await admin.post(`/users/${user.id}/revoke-sessions`);

  await assertRevoked(firstSession);
  await assertRevoked(secondSession);
  assert.equal((await admin.get('/me')).status, 200);
});

for (const [method, suffix, body] of [
  ['GET', ''],
  ['PATCH', '', {active: false}],
  ['POST', '/reset-password'],
  ['POST', '/revoke-sessions'],
]) {
  test(`${method} /users/:id${suffix} reports an unknown id`, async () => {
    const response = await admin.sendRequest(
      method,
      `/users/${randomUUID()}${suffix}`,
      {body},
    );

    assertError(response, 404, 'not_found');
  });
}
