import {ApiError} from '../../errors.js';
import {hasActiveAdmin, lockAccessChanges} from './repository.js';

/**
 * Runs `operation(transaction)`, and rolls it back if it leaves no active admin.
 * Without the lock, two admins could each demote the other and both pass the check.
 */
export function runAccessChange(database, operation) {
  return database.runTransaction(async transaction => {
    await lockAccessChanges(transaction);
    const result = await operation(transaction);
    if (!(await hasActiveAdmin(transaction))) {
      throw new ApiError(
        409,
        'active_admin_required',
        'The last active admin cannot be disabled, demoted or deleted',
      );
    }
    return result;
  });
}
