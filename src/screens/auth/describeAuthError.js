import {strings} from '../../constants/strings';
import {describeError} from '../../utils/describeError';

const {errors, signIn} = strings.auth;

const MESSAGES_BY_CODE = {
  account_disabled: errors.accountDisabled,
  invalid_credentials: errors.invalidCredentials,
  invalid_refresh_token: signIn.sessionEnded,
  temporary_password_expired: errors.temporaryPasswordExpired,
  // Text that the server cannot store is no account's username or password.
  validation_failed: errors.invalidCredentials,
};

/** Returns the text for a refused password or an ended session. */
export function describeAuthError(error) {
  return error.code === 'login_rate_limited'
    ? errors.throttled(error.details.retryAfterS)
    : describeError(error, MESSAGES_BY_CODE);
}
