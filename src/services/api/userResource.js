/** @typedef {import('./schema').components['schemas']} Schemas */

export function createUserResource(http) {
  return {
    /** @returns {Promise<{items: Schemas['ManagedUser'][], nextCursor: ?string, activeCount: number, disabledCount: number}>} */
    listUsers: query => http.get('/users', query),
    /** @returns {Promise<Schemas['ManagedUser']>} */
    getUser: userId => http.get(`/users/${userId}`),
    /** @returns {Promise<Schemas['CreatedUser']>} */
    addUser: (fields, idempotencyKey) =>
      http.post('/users', fields, {idempotencyKey}),
    /** @returns {Promise<Schemas['ManagedUser']>} */
    changeUser: (userId, changes) => http.patch(`/users/${userId}`, changes),
    /** @returns {Promise<{outcome: 'deleted' | 'disabled'}>} */
    removeUser: userId => http.delete(`/users/${userId}`),
    /** @returns {Promise<Schemas['Credential']>} */
    resetPassword: userId => http.post(`/users/${userId}/reset-password`),
    revokeSessions: userId => http.post(`/users/${userId}/revoke-sessions`),
  };
}
