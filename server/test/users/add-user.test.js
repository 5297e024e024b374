import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PERMISSION_KEYS} from '../../src/permissions.js';
import {
  addUser,
  buildNewUser,
  createAccountHelpers,
  HOUR_MS,
} from '../support/accounts.js';
import {assertError, assertInvalidFields} from '../support/assert-error.js';
import {startTestServer} from '../support/start-test-server.js';

const testServer = await startTestServer();
const {admin} = testServer;
const {failSignIns, postLogin} = createAccountHelpers(testServer);

test('a new user is active, trimmed and has not signed in', async () => {
  const {status, body} = await admin.post('/users', {
    username: ' lena.fischer ',
    displayName: ' Lena Fischer ',
    email: ' lena@example.com ',
    role: 'user',
    permissions: [],
  });

  assert.equal(status, 201);
  assert.deepEqual(
    [
      body.username,
      body.displayName,
      body.email,
      body.active,
      body.lastSignInAt,
    ],
    ['lena.fischer', 'Lena Fischer', 'lena@example.com', true, null],
  );
});

test('a temporary password has four words and expires in 72 hours', async () => {
  const user = await addUser(admin);

  const lifetimeMs =
    new Date(user.temporaryPasswordExpiresAt) - new Date(user.createdAt);

  assert.match(user.temporaryPassword, /^[a-z]{3,}(-[a-z]{3,}){3}$/);
  assert.equal(lifetimeMs, 72 * HOUR_MS);
});

test('a key also grants the view key of its own feature only', async () => {
  const user = await addUser(admin, {
    permissions: ['orders.edit', 'buyers.delete'],
  });

  assert.deepEqual(user.permissions, [
    'orders.view',
    'orders.edit',
    'buyers.view',
    'buyers.delete',
  ]);
});

test('an admin holds every key', async () => {
  const user = await addUser(admin, {role: 'admin', permissions: []});

  assert.deepEqual(user.permissions, PERMISSION_KEYS);
});

test('an empty email address is stored as null', async () => {
  assert.equal((await addUser(admin, {email: ''})).email, null);
});

test('a username that differs only in case is in use', async () => {
  await addUser(admin, {username: 'owen'});

  const response = await admin.post('/users', buildNewUser({username: 'OWEN'}));

  assertError(response, 409, 'username_in_use');
});

test('failures from before the account existed do not delay its sign-in', async () => {
  await failSignIns('theo', 5);

  const {temporaryPassword} = await addUser(admin, {username: 'theo'});

  assert.equal((await postLogin('theo', temporaryPassword)).status, 200);
});

test('a replayed create returns the user without a password', async () => {
  const newUser = buildNewUser();
  const headers = {'idempotency-key': 'replayed'};
  const {body: user} = await admin.post('/users', newUser, headers);

  const {body} = await admin.post('/users', newUser, headers);

  assert.deepEqual(
    [body.id, body.credentialDelivery, body.temporaryPassword],
    [user.id, 'unknown', null],
  );
});

for (const [description, fields, fieldName] of [
  ['a blank username', {username: '  '}, 'username'],
  ['a username of 61 characters', {username: 'u'.repeat(61)}, 'username'],
  ['an unknown role', {role: 'owner'}, 'role'],
  ['an unknown permission', {permissions: ['orders.all']}, 'permissions.0'],
  [
    'users.manage for role user',
    {permissions: ['users.manage']},
    'permissions',
  ],
  ['a malformed email address', {email: 'lena@'}, 'email'],
  [
    'a list of email addresses',
    {email: 'a@example.com, b@example.com'},
    'email',
  ],
  [
    'a password chosen by the admin',
    {password: 'otter plum lantern'},
    'password',
  ],
]) {
  test(`${description} is refused`, async () => {
    assertInvalidFields(await admin.post('/users', buildNewUser(fields)), [
      fieldName,
    ]);
  });
}
