import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addUser, createAccountHelpers, PASSWORD} from '../support/accounts.js';
import {assertError, assertInvalidFields} from '../support/assert-error.js';
import {startTestServer} from '../support/start-test-server.js';

const NEW_PASSWORD = 'walnut ferry compass';

const testServer = await startTestServer();
const {admin} = testServer;
const {addAccount, postLogin, startSession} = createAccountHelpers(testServer);

function changePassword(session, fields) {
  return session.post('/auth/change-password', {
    newPassword: NEW_PASSWORD,
    ...fields,
  });
}

function assertRejection(response, fieldName, reason) {
  assertInvalidFields(response, [fieldName]);
  assert.equal(response.body.details.reason, reason);
}

test('a temporary password gives access to the profile and nothing else', async () => {
  const session = await startSession(await addUser(admin));

  assert.equal((await session.get('/me')).body.mustChangePassword, true);
  assertError(await session.get('/settings'), 403, 'password_change_required');
});

test('replacing a temporary password gives the same session full access', async () => {
  const session = await startSession(await addUser(admin));

  const response = await changePassword(session);

  assert.equal(response.status, 204);
  assert.equal((await session.get('/settings')).status, 200);
});

test('replacing a temporary password can be retried after a lost response', async () => {
  const session = await startSession(await addUser(admin));
  await changePassword(session);

  assert.equal((await changePassword(session)).status, 204);
});

test('a temporary password cannot become the permanent one', async () => {
  const user = await addUser(admin);
  const session = await startSession(user);

  const response = await changePassword(session, {
    newPassword: user.temporaryPassword,
  });

  assertRejection(response, 'newPassword', 'matches_temporary_password');
});

test('only the new password signs in after a change', async () => {
  const user = await addAccount();

  await changePassword(await startSession(user), {currentPassword: PASSWORD});

  assert.equal((await postLogin(user.username, NEW_PASSWORD)).status, 200);
  assertError(
    await postLogin(user.username, PASSWORD),
    401,
    'invalid_credentials',
  );
});

test('a change revokes every session but its own', async () => {
  const user = await addAccount();
  const session = await startSession(user);
  const otherSession = await startSession(user);

  await changePassword(session, {currentPassword: PASSWORD});

  assert.equal((await session.get('/me')).status, 200);
  assertError(await otherSession.get('/me'), 401, 'invalid_access_token');
});

test('a change that races with a reset does not overwrite it', async () => {
  const user = await addUser(admin);
  const session = await startSession(user);

  const [, {body}] = await Promise.all([
    changePassword(session),
    admin.post(`/users/${user.id}/reset-password`),
  ]);

  assert.equal(
    (await postLogin(user.username, body.temporaryPassword)).status,
    200,
  );
});

test('a chosen password is not replaced without the current one', async () => {
  const session = await startSession(await addAccount());

  assertRejection(
    await changePassword(session),
    'currentPassword',
    'current_password_required',
  );
});

test('an incorrect current password is refused', async () => {
  const session = await startSession(await addAccount());

  const response = await changePassword(session, {
    currentPassword: 'incorrect',
  });

  assertRejection(response, 'currentPassword', 'current_password_incorrect');
});

test('incorrect current passwords are throttled like sign-ins', async () => {
  const session = await startSession(await addAccount());
  for (let index = 0; index < 5; index++) {
    await changePassword(session, {currentPassword: 'incorrect'});
  }

  const response = await changePassword(session, {currentPassword: PASSWORD});

  assertError(response, 429, 'login_rate_limited');
});

test('the username is refused as a password', async () => {
  const session = await startSession(
    await addUser(admin, {username: 'Priya.Nair.Deliveries'}),
  );

  const response = await changePassword(session, {
    newPassword: 'priya.nair.deliveries',
  });

  assertRejection(response, 'newPassword', 'matches_username');
});

for (const [description, newPassword, reason] of [
  ['14 characters', 'otter plum lan'],
  ['129 characters', NEW_PASSWORD.padEnd(129, 'x')],
  ['a common password', 'Qwerty123456789', 'common_password'],
  ['a repeated common password', 'dragondragondragon', 'common_password'],
  ['a repeated character', 'z'.repeat(17), 'common_password'],
  ['only spaces', ' '.repeat(15), 'common_password'],
]) {
  test(`a new password of ${description} is refused`, async () => {
    const session = await startSession(await addUser(admin));

    assertRejection(
      await changePassword(session, {newPassword}),
      'newPassword',
      reason,
    );
  });
}

for (const newPassword of ['otter plum lant', NEW_PASSWORD.padEnd(128, 'x')]) {
  test(`a new password of ${newPassword.length} characters is accepted`, async () => {
    const session = await startSession(await addUser(admin));

    assert.equal((await changePassword(session, {newPassword})).status, 204);
  });
}
