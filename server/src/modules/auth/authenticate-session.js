import DataLoader from 'dataloader';
import {
  createAccountDisabledError,
  createInvalidAccessTokenError,
} from '../../errors.js';
import {applyEffectivePermissions} from '../users/user-records.js';
import {findSessionUsers} from './session-repository.js';

/** Returns the user of a row of `findSessionUsers`, or throws unless its session is valid. */
function requireValidSession(user) {
  // Disabling also revokes the sessions, so `active` must be checked first.
  if (user && !user.active) {
    throw createAccountDisabledError();
  }
  if (!user || user.isSessionRevoked) {
    throw createInvalidAccessTokenError();
  }
  return applyEffectivePermissions(user);
}

/** Resolves with the user of a valid session, as `transaction` sees it. */
export async function authenticateSession(transaction, sessionId) {
  const [user] = await findSessionUsers(transaction, [sessionId]);
  return requireValidSession(user);
}

/**
 * Returns a function that resolves with the user of a valid session. Its
 * `sessionId` is null for an unreadable token. Requests that arrive in one turn
 * of the event loop share a query. Nothing is cached, so a change to a user or a
 * session applies to the next request.
 */
export function createSessionAuthenticator(database) {
  async function loadUsers(sessionIds) {
    const users = await findSessionUsers(database, sessionIds);
    return sessionIds.map(id => users.find(user => user.sessionId === id));
  }

  const userLoader = new DataLoader(loadUsers, {
    cache: false,
    batchScheduleFn: setImmediate,
  });
  return async sessionId =>
    requireValidSession(sessionId && (await userLoader.load(sessionId)));
}
