/** @typedef {import('./schema').components['schemas']} Schemas */

export function createBuyerResource(http) {
  return {
    /** @returns {Promise<{items: Schemas['BuyerListItem'][], nextCursor: ?string}>} */
    listBuyers: query => http.get('/buyers', query),
    /** @returns {Promise<Schemas['BuyerCounts']>} */
    countBuyers: () => http.get('/buyers/counts'),
    /** @returns {Promise<{items: Schemas['SimilarBuyer'][]}>} */
    listSimilarBuyers: query => http.get('/buyers/similar', query),
    listChanges: query => http.get('/buyers/changes', query),
    /** @returns {Promise<Schemas['BuyerDetail']>} */
    getBuyer: buyerId => http.get(`/buyers/${buyerId}`),
    /** @returns {Promise<Schemas['BuyerDetail']>} */
    createBuyer: (fields, idempotencyKey) =>
      http.post('/buyers', fields, {idempotencyKey}),
    /** @returns {Promise<Schemas['BuyerDetail']>} */
    changeBuyer: (buyerId, changes) =>
      http.patch(`/buyers/${buyerId}`, changes),
    /** @returns {Promise<Schemas['BuyerDetail']>} */
    saveLocation: (buyerId, location) =>
      http.put(`/buyers/${buyerId}/location`, location),
    deleteBuyer: buyerId => http.delete(`/buyers/${buyerId}`),
  };
}
