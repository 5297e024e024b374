/** @typedef {import('./schema').components['schemas']} Schemas */

export function createSettingsResource(http) {
  return {
    /** @returns {Promise<Schemas['OrgSettings']>} */
    getSettings: () => http.get('/settings'),
    /** @returns {Promise<Schemas['OrgSettings']>} */
    changeSettings: changes => http.patch('/settings', changes),
    /** @returns {Promise<Schemas['SetupProgress']>} */
    getSetupProgress: () => http.get('/settings/setup-progress'),
  };
}
