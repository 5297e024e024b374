/** @typedef {import('./schema').components['schemas']} Schemas */

export function createOrderResource(http) {
  return {
    /** @returns {Promise<{items: Schemas['OrderListItem'][], nextCursor: ?string}>} */
    listOrders: query => http.get('/orders', query),
    /** @returns {Promise<{items: Schemas['Order'][], orderNumbers: number[], nextCursor: string}>} */
    listOpenOrders: query => http.get('/orders/open', query),
    /** @returns {Promise<Schemas['OrderSummary']>} */
    getOrderSummary: () => http.get('/orders/summary'),
    /** @returns {Promise<Schemas['Order']>} */
    getOrder: orderId => http.get(`/orders/${orderId}`),

    /** @returns {Promise<{items: Schemas['BuyerOption'][], nextCursor: ?string}>} */
    listBuyerOptions: query => http.get('/orders/buyer-options', query),
    /** @returns {Promise<{items: Schemas['ProductOption'][], recentItems: Schemas['ProductOption'][], nextCursor: ?string}>} */
    listProductOptions: query => http.get('/orders/product-options', query),

    /** @returns {Promise<Schemas['Order']>} */
    saveNewOrder: (input, idempotencyKey) =>
      http.post('/orders', input, {idempotencyKey}),
    /** @returns {Promise<Schemas['Order']>} */
    changeOrder: (orderId, input) => http.put(`/orders/${orderId}`, input),
    deleteUnroutedOrder: orderId => http.delete(`/orders/${orderId}`),
    /** @returns {Promise<Schemas['Order']>} */
    deliverOrder: orderId => http.post(`/orders/${orderId}/deliver`),
    /** @returns {Promise<Schemas['Order']>} */
    undoOrderDelivery: orderId => http.post(`/orders/${orderId}/undo-delivery`),
    /** @returns {Promise<{archivedCount: number, skippedCount: number}>} */
    archiveOrders: ids => http.post('/orders/archive', {ids}),
  };
}
