/** @typedef {import('./schema').components['schemas']} Schemas */

const HEALTH_TIMEOUT_MS = 5000;

export function createAuthResource(http) {
  return {
    checkHealth: () => http.get('/health', {}, {timeout: HEALTH_TIMEOUT_MS}),
    signIn: credentials => http.post('/auth/login', credentials),
    signOut: () => http.post('/auth/logout'),
    changePassword: passwords => http.post('/auth/change-password', passwords),
    /** @returns {Promise<Schemas['User']>} */
    getSignedInUser: () => http.get('/me'),
  };
}
