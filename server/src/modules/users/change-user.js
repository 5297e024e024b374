import {revokeUserSessions} from '../auth/session-repository.js';
import {updateUser} from './repository.js';
import {runAccessChange} from './run-access-change.js';
import {toUserColumns} from './user-input.js';
import {getStoredUser, getUser} from './user-records.js';

export function changeUser({database, clock}, id, input) {
  return runAccessChange(database, async transaction => {
    const columns = toUserColumns(input, await getStoredUser(transaction, id));
    await updateUser(transaction, id, columns);
    if (columns.active === false) {
      await revokeUserSessions(transaction, id, clock.now());
    }
    return getUser(transaction, id);
  });
}
