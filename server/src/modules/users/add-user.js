import {insertOnce} from '../../database/insert-once.js';
import {generateTemporaryPassword} from '../auth/temporary-passwords.js';
import {deleteAllFailureCounters} from '../auth/throttle-repository.js';
import {insertUser} from './repository.js';
import {toUserColumns} from './user-input.js';
import {getUser} from './user-records.js';

/**
 * Resolves with the `user` and their `credential`. The credential is null for
 * a replayed request, because only the hash of the first one was kept.
 */
export async function addUser({database, clock}, input, origin = {}) {
  const userColumns = toUserColumns(input);
  const createdAt = clock.now();
  const {temporaryPassword, columns} =
    await generateTemporaryPassword(createdAt);

  return database.runTransaction(async transaction => {
    const {id, isReplay} = await insertOnce(transaction, 'users', origin, () =>
      insertUser(transaction, {
        ...userColumns,
        ...columns,
        ...origin,
        createdAt,
      }),
    );
    const user = await getUser(transaction, id);
    if (isReplay) {
      return {user, credential: null};
    }
    // Attempts made before the account existed must not delay its first sign-in.
    await deleteAllFailureCounters(transaction, user.username);
    const {temporaryPasswordExpiresAt} = columns;
    return {user, credential: {temporaryPassword, temporaryPasswordExpiresAt}};
  });
}
