import {
  findCredentials,
  lockCredentials,
  updateUser,
} from '../users/repository.js';
import {authenticateSession} from './authenticate-session.js';
import {checkNewPassword, createPasswordError} from './password-policy.js';
import {hashPassword, verifyPassword} from './passwords.js';
import {runWithPassword} from './run-with-password.js';
import {revokeOtherSessions} from './session-repository.js';

async function replaceTemporaryPassword(
  {database},
  user,
  newPassword,
  savePassword,
) {
  const credentials = await findCredentials(database, user.username);
  if (await verifyPassword(credentials?.passwordHash, newPassword)) {
    throw createPasswordError('matches_temporary_password');
  }
  await database.runTransaction(async transaction => {
    await lockCredentials(transaction, user.username);
    await savePassword(transaction);
  });
}

async function replaceChosenPassword(server, user, input, savePassword) {
  const {currentPassword, newPassword, clientAddress} = input;
  // The retry of a first change has no currentPassword, and newPassword is by then the stored one.
  const password = currentPassword ?? newPassword;
  const isSaved = await runWithPassword(
    server,
    {username: user.username, password, clientAddress},
    savePassword,
  );
  if (!isSaved) {
    throw createPasswordError(
      currentPassword
        ? 'current_password_incorrect'
        : 'current_password_required',
    );
  }
}

/** Replaces the password of the signed-in `user` and revokes their other sessions. */
export async function changePassword(server, user, input) {
  const {id: userId, sessionId} = user;
  await checkNewPassword(input.newPassword, user.username);
  const passwordHash = await hashPassword(input.newPassword);

  async function savePassword(transaction) {
    // A reset that committed while the password was hashed must not be overwritten.
    await authenticateSession(transaction, sessionId);
    await updateUser(transaction, userId, {
      passwordHash,
      temporaryPasswordExpiresAt: null,
    });
    await revokeOtherSessions(
      transaction,
      {userId, sessionId},
      server.clock.now(),
    );
    return true;
  }

  if (user.mustChangePassword) {
    await replaceTemporaryPassword(
      server,
      user,
      input.newPassword,
      savePassword,
    );
  } else {
    await replaceChosenPassword(server, user, input, savePassword);
  }
  server.log.info({userId, sessionId}, 'password changed');
}
