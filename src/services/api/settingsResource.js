/** @typedef {import('./schema').components['schemas']} Schemas */

export function createSettingsResource(http) {
  return {
    /** @returns {Promise<Schemas['OrgSettings']>} */
    getSettings: () => http.get('/settings'),
  };
}
