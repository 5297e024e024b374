import * as z from 'zod';

import {FIELD_LIMITS} from '../../constants/fieldLimits';
import {strings} from '../../constants/strings';

const text = strings.auth.newPassword;

export const MIN_PASSWORD_LENGTH = 15;

/** Field errors for the rules that only the server can check. */
export const NEW_PASSWORD_ERRORS = {
  common_password: {newPassword: text.tooCommon},
  matches_username: {newPassword: text.matchesUsername},
};

/** Counts code points, as the server does. */
export function countCharacters(password) {
  return [...password].length;
}

export function matchesUsername(password, username) {
  return password.trim().toLowerCase() === username.toLowerCase();
}

/** The password is never trimmed: its spaces are part of it. */
export function createNewPasswordSchema(username) {
  const maxLength = FIELD_LIMITS.passwordLength;
  return z
    .string()
    .refine(
      password => countCharacters(password) >= MIN_PASSWORD_LENGTH,
      text.tooShort(MIN_PASSWORD_LENGTH),
    )
    .refine(
      password => countCharacters(password) <= maxLength,
      strings.common.forms.tooLong(maxLength),
    )
    .refine(
      password => !matchesUsername(password, username),
      text.matchesUsername,
    );
}
