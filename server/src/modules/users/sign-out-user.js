import {revokeUserSessions} from '../auth/session-repository.js';
import {getStoredUser} from './user-records.js';

export async function signOutUser({database, clock}, id) {
  const user = await getStoredUser(database, id);
  await revokeUserSessions(database, user.id, clock.now());
}
