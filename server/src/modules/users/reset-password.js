import {revokeUserSessions} from '../auth/session-repository.js';
import {generateTemporaryPassword} from '../auth/temporary-passwords.js';
import {deleteAllFailureCounters} from '../auth/throttle-repository.js';
import {updateUser} from './repository.js';
import {getUser} from './user-records.js';

/** Issues a temporary password, and resolves with the `user` and that `credential`. */
export async function resetPassword({database, clock}, userId) {
  const {temporaryPassword, columns} = await generateTemporaryPassword(
    clock.now(),
  );

  return database.runTransaction(async transaction => {
    await updateUser(transaction, userId, columns);
    const user = await getUser(transaction, userId);
    await revokeUserSessions(transaction, userId, clock.now());
    await deleteAllFailureCounters(transaction, user.username);
    const {temporaryPasswordExpiresAt} = columns;
    return {user, credential: {temporaryPassword, temporaryPasswordExpiresAt}};
  });
}
