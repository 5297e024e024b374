import {ApiError} from '../../utils/ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

const HEALTH_TIMEOUT_MS = 5000;

function rethrowWithReasonAsCode(error) {
  const reason = error.details?.reason;
  throw reason ? new ApiError({status: error.status, code: reason}) : error;
}

export function createAuthResource(http) {
  return {
    checkHealth: () => http.get('/health', {}, {timeout: HEALTH_TIMEOUT_MS}),
    /** @returns {Promise<Schemas['TokenPair']>} */
    signIn: credentials => http.post('/auth/login', credentials),
    signOut: () => http.post('/auth/logout'),
    /** A refused password rejects with the rule's code, such as `common_password`. */
    changePassword: passwords =>
      http
        .post('/auth/change-password', passwords)
        .catch(rethrowWithReasonAsCode),
    /** @returns {Promise<Schemas['User']>} */
    getSignedInUser: () => http.get('/me'),
  };
}
