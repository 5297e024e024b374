import {revokeUserSessions} from '../auth/session-repository.js';
import {deleteUnreferencedUser, updateUser} from './repository.js';
import {runAccessChange} from './run-access-change.js';

/** Resolves with 'deleted', or with 'disabled' for a user who has history. */
export function removeUser({database, clock}, id) {
  return runAccessChange(database, async transaction => {
    if (await deleteUnreferencedUser(transaction, id)) {
      return 'deleted';
    }
    await updateUser(transaction, id, {active: false});
    await revokeUserSessions(transaction, id, clock.now());
    return 'disabled';
  });
}
