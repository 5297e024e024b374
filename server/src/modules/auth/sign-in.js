import {ApiError, createAccountDisabledError} from '../../errors.js';
import {updateUser} from '../users/repository.js';
import {generateRefreshToken, hashRefreshToken} from './refresh-tokens.js';
import {runWithPassword} from './run-with-password.js';
import {insertSession, storeRefreshToken} from './session-repository.js';
import {isTemporaryPasswordExpired} from './temporary-passwords.js';

function checkAccountState(user, now) {
  if (!user.active) {
    throw createAccountDisabledError();
  }
  if (isTemporaryPasswordExpired(user, now)) {
    throw new ApiError(
      401,
      'temporary_password_expired',
      'The temporary password has expired',
    );
  }
}

async function startSession(transaction, user, now) {
  checkAccountState(user, now);
  const userId = user.id;
  const sessionId = await insertSession(transaction, {userId, createdAt: now});
  const refreshToken = generateRefreshToken();
  await storeRefreshToken(transaction, {
    sessionId,
    tokenHash: hashRefreshToken(refreshToken),
    generation: 0,
    now,
  });
  await updateUser(transaction, userId, {lastSignInAt: now});
  return {userId, sessionId, refreshToken};
}

export async function signIn(server, {username, password}, clientAddress) {
  const {accessTokens, clock, log} = server;
  const session = await runWithPassword(
    server,
    {username: username.trim(), password, clientAddress},
    (transaction, user) => startSession(transaction, user, clock.now()),
  );
  if (!session) {
    throw new ApiError(
      401,
      'invalid_credentials',
      'The username or password is incorrect',
    );
  }

  const {userId, sessionId, refreshToken} = session;
  log.info({userId, sessionId}, 'signed in');
  return {accessToken: accessTokens.signToken(sessionId), refreshToken};
}
