import {findCredentials, lockCredentials} from '../users/repository.js';
import {checkThrottle} from './check-throttle.js';
import {verifyPassword} from './passwords.js';
import {
  deleteFailureCounters,
  incrementFailureCounters,
  lockFailureCounters,
} from './throttle-repository.js';

/**
 * Runs `operation(transaction, user)` with the user's row locked if the password
 * is correct. Otherwise counts the failure and resolves with null.
 *
 * The hash is verified before the transaction, so that it holds no connection.
 * The result is released only after a second throttle check under the lock, so
 * concurrent guesses learn no more than sequential ones.
 *
 * @param {{username: string, password: string, clientAddress: string}} attempt
 */
export async function runWithPassword(
  {database, clock, log},
  attempt,
  operation,
) {
  await checkThrottle(database, attempt, clock);
  const candidate = await findCredentials(database, attempt.username);
  const isMatch = await verifyPassword(
    candidate?.passwordHash,
    attempt.password,
  );

  return database.runTransaction(async transaction => {
    await lockFailureCounters(transaction, attempt.username);
    await checkThrottle(transaction, attempt, clock);
    const user = await lockCredentials(transaction, attempt.username);

    // The hashes differ when the password was replaced during the verification.
    if (!isMatch || user?.passwordHash !== candidate.passwordHash) {
      await incrementFailureCounters(transaction, attempt, clock.now());
      log.info({userId: user?.id}, 'password rejected');
      return null;
    }
    await deleteFailureCounters(transaction, attempt);
    return operation(transaction, user);
  });
}
