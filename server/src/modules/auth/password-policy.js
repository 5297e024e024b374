import {createValidationError} from '../../errors.js';
import {loadWordLists} from './word-lists.js';

export const MIN_PASSWORD_LENGTH = 15;

const REJECTED_FIELDS = {
  current_password_required: {currentPassword: 'is required'},
  current_password_incorrect: {currentPassword: 'is incorrect'},
  matches_username: {newPassword: 'must differ from the username'},
  matches_temporary_password: {
    newPassword: 'must differ from the temporary password',
  },
  common_password: {newPassword: 'must not be a common password'},
};

/** A validation error whose `details.reason` lets a client choose its own wording. */
export function createPasswordError(reason) {
  const error = createValidationError(REJECTED_FIELDS[reason]);
  error.details.reason = reason;
  return error;
}

/** Returns the shortest string that yields `text` when it is repeated. */
function findRepeatedUnit(text) {
  return text.slice(0, (text + text).indexOf(text, 1));
}

/** Throws when `newPassword` is easy to guess. The request schema checks its length. */
export async function checkNewPassword(newPassword, username) {
  const foldedPassword = newPassword.trim().toLowerCase();
  if (foldedPassword === username.toLowerCase()) {
    throw createPasswordError('matches_username');
  }

  // Few listed passwords reach the minimum length unless they are repeated.
  const {commonPasswords} = await loadWordLists();
  const repeatedUnit = findRepeatedUnit(foldedPassword);
  if (
    repeatedUnit.length <= 1 ||
    commonPasswords.includes(repeatedUnit) ||
    commonPasswords.includes(foldedPassword)
  ) {
    throw createPasswordError('common_password');
  }
}
