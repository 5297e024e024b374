const GATEWAY_STATUSES = [502, 503, 504];

/**
 * A failed request. `code` is the server's, or 'aborted' or 'no_response' when
 * there is no `status`.
 */
export class ApiError extends Error {
  constructor({status = null, code, message, details = {}}) {
    super(message ?? code);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  get isAborted() {
    return this.code === 'aborted';
  }

  get isUnreachable() {
    return (
      this.code === 'no_response' || GATEWAY_STATUSES.includes(this.status)
    );
  }
}
