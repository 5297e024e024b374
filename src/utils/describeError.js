import {strings} from '../constants/strings';

const {errors} = strings.common;

const COMMON_MESSAGES = {
  forbidden: errors.forbidden,
  not_found: errors.notFound,
  rate_limited: errors.rateLimited,
};

/**
 * Returns the text that tells the user about `error`.
 *
 * @param {Record<string, string>} [messagesByCode] Text for a feature's own error codes.
 */
export function describeError(error, messagesByCode = {}) {
  return (
    messagesByCode[error.code] ??
    COMMON_MESSAGES[error.code] ??
    (error.isUnreachable ? errors.unreachable : errors.unexpected)
  );
}
