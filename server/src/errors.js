/** An expected failure, sent to the client as `{code, message, details}`. */
export class ApiError extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

/** @param {Record<string, string>} fields The message for each invalid field. */
export function createValidationError(fields) {
  const message = Object.entries(fields)
    .map(([field, fieldMessage]) => `${field} ${fieldMessage}`)
    .join('; ');
  return new ApiError(400, 'validation_failed', message, {fields});
}

/** Returns `record`, the result of looking up `id`, or throws `not_found` if it is falsy. */
export function requireRecord(record, resourceName, id) {
  if (!record) {
    throw new ApiError(404, 'not_found', `No ${resourceName} has id ${id}`);
  }
  return record;
}

export function createInvalidAccessTokenError() {
  return new ApiError(
    401,
    'invalid_access_token',
    'The access token is missing, expired or revoked',
  );
}

export function createAccountDisabledError() {
  return new ApiError(403, 'account_disabled', 'The account is disabled');
}
