import {ApiError, createAccountDisabledError} from '../../errors.js';
import {deriveSuccessorToken, hashRefreshToken} from './refresh-tokens.js';
import {
  lockSessionByToken,
  revokeSession,
  storeRefreshToken,
} from './session-repository.js';
import {isTemporaryPasswordExpired} from './temporary-passwords.js';

/** Resolves with null instead of throwing, so that a revocation is committed. */
async function issueSuccessor(server, transaction, refreshToken) {
  const {accessTokens, clock, config, log} = server;
  const now = clock.now();
  const tokenHash = hashRefreshToken(refreshToken);
  const session = await lockSessionByToken(transaction, tokenHash, now);
  if (session && !session.active) {
    throw createAccountDisabledError();
  }
  if (!session || session.isEnded || isTemporaryPasswordExpired(session, now)) {
    return null;
  }

  const {userId, sessionId} = session;
  const successorGeneration = session.tokenGeneration + 1;
  if (successorGeneration < session.currentGeneration) {
    await revokeSession(transaction, sessionId, now);
    log.warn({userId, sessionId}, 'session revoked after refresh token reuse');
    return null;
  }

  const successor = deriveSuccessorToken(refreshToken, config.JWT_SECRET);
  await storeRefreshToken(transaction, {
    sessionId,
    tokenHash: hashRefreshToken(successor),
    generation: successorGeneration,
    now,
  });
  return {
    accessToken: accessTokens.signToken(sessionId),
    refreshToken: successor,
  };
}

/**
 * Exchanges `refreshToken` for a new pair. A token stays valid until its
 * successor is used; presenting it after that revokes the session.
 */
export async function rotateTokens(server, refreshToken) {
  const tokens = await server.database.runTransaction(transaction =>
    issueSuccessor(server, transaction, refreshToken),
  );
  if (!tokens) {
    throw new ApiError(
      401,
      'invalid_refresh_token',
      'The refresh token is unknown, expired or revoked',
    );
  }
  return tokens;
}
