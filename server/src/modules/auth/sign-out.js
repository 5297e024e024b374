import {revokeSession} from './session-repository.js';

export async function signOut({database, clock, log}, {id: userId, sessionId}) {
  await revokeSession(database, sessionId, clock.now());
  log.info({userId, sessionId}, 'signed out');
}
