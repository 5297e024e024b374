import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addUser, createAccountHelpers, PASSWORD} from '../support/accounts.js';
import {createLogRecorder} from '../support/create-log-recorder.js';
import {expectSuccess} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';

const log = createLogRecorder();
const testServer = await startTestServer(log.serverOptions);
const {admin} = testServer;
const {addAccount, postLogin, postRefresh, startSession} =
  createAccountHelpers(testServer);

/** Calls every account endpoint. Returns the response bodies and the private values used. */
async function runAccountLifecycle() {
  const user = await addUser(admin, {email: 'lena@example.com'});
  const userPath = `/users/${user.id}`;
  const session = await startSession(user);
  const tokens = await expectSuccess(postRefresh(session));
  const responses = [
    await postLogin(user.username, 'a mistyped password'),
    await session.post('/auth/change-password', {newPassword: PASSWORD}),
    await session.get('/me'),
    await session.post('/auth/logout'),
    await admin.get('/users'),
    await admin.get(userPath),
    await admin.patch(userPath, {displayName: user.displayName}),
    await admin.post(`${userPath}/revoke-sessions`),
  ];
  const credential = await expectSuccess(
    admin.post(`${userPath}/reset-password`),
  );
  responses.push(await admin.delete(userPath));

  return {
    bodies: [
      user,
      session,
      tokens,
      credential,
      ...responses.map(({body}) => body),
    ],
    privateValues: [
      ...[user.username, user.displayName, user.email],
      ...[user.temporaryPassword, credential.temporaryPassword],
      ...[PASSWORD, 'a mistyped password', '$argon2'],
      ...[session.accessToken, session.refreshToken, tokens.refreshToken],
    ],
  };
}

test('no response contains a password hash', async () => {
  const {bodies} = await runAccountLifecycle();

  assert.doesNotMatch(JSON.stringify(bodies), /argon2|hash/);
});

test('the log contains no token, password, hash, name or address', async () => {
  const {privateValues} = await runAccountLifecycle();

  const loggedValues = privateValues.filter(value =>
    log.getText().includes(value),
  );

  assert.deepEqual(loggedValues, []);
});

test('a sign-in is logged with the id of the user', async () => {
  const user = await addAccount();

  await startSession(user);

  assert.equal(log.findLastEntry('signed in').userId, user.id);
});

test('a failed sign-in is logged with the id of the user', async () => {
  const user = await addAccount();

  await postLogin(user.username, 'incorrect');

  assert.equal(log.findLastEntry('password rejected').userId, user.id);
});

for (const [message, changeAccess] of [
  ['user created', () => {}],
  ['user changed', path => admin.patch(path, {role: 'admin'})],
  ['password reset', path => admin.post(`${path}/reset-password`)],
  ['sessions revoked', path => admin.post(`${path}/revoke-sessions`)],
  ['user deleted', path => admin.delete(path)],
]) {
  test(`"${message}" is logged with the ids of the admin and the user`, async () => {
    const user = await addUser(admin);

    await changeAccess(`/users/${user.id}`);

    const {actorId, userId} = log.findLastEntry(message);
    assert.deepEqual([actorId, userId], [admin.user.id, user.id]);
  });
}
