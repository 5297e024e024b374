/** @typedef {import('./schema').components['schemas']} Schemas */

export function createBuyerResource(http) {
  return {
    listChanges: cursor => http.get('/buyers/changes', {cursor}),
    /** @returns {Promise<Schemas['Buyer']>} */
    saveLocation: (buyerId, location) =>
      http.put(`/buyers/${buyerId}/location`, location),
  };
}
