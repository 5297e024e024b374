/** @typedef {import('./schema').components['schemas']} Schemas */

export function createOrderResource(http) {
  return {
    /** @returns {Promise<{items: Schemas['Order'][]}>} */
    listOpenOrders: () => http.get('/orders/open'),
  };
}
