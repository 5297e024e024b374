import {
  createAccountDisabledError,
  createInvalidAccessTokenError,
} from '../../errors.js';
import {applyEffectivePermissions} from '../users/user-records.js';
import {findSessionUser} from './session-repository.js';

/** Resolves with the user of a valid session. `sessionId` is null for an unreadable token. */
export async function authenticateSession(executor, sessionId) {
  const user = sessionId && (await findSessionUser(executor, sessionId));
  // Disabling also revokes the sessions, so `active` must be checked first.
  if (user && !user.active) {
    throw createAccountDisabledError();
  }
  if (!user || user.isSessionRevoked) {
    throw createInvalidAccessTokenError();
  }
  return applyEffectivePermissions(user);
}
