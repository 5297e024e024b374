/** @typedef {import('./schema').components['schemas']} Schemas */

export function createProductResource(http) {
  return {
    /** @returns {Promise<{items: Schemas['Product'][], nextCursor: ?string}>} */
    listProducts: query => http.get('/products', query),
    /** @returns {Promise<Schemas['ProductCounts']>} */
    countProducts: () => http.get('/products/counts'),
    listChanges: query => http.get('/products/changes', query),
    /** @returns {Promise<Schemas['ProductDetail']>} */
    getProduct: productId => http.get(`/products/${productId}`),
    /** @returns {Promise<Schemas['ProductDetail']>} */
    createProduct: (fields, idempotencyKey) =>
      http.post('/products', fields, {idempotencyKey}),
    /** @returns {Promise<Schemas['ProductDetail']>} */
    changeProduct: (productId, changes) =>
      http.patch(`/products/${productId}`, changes),
    /** @returns {Promise<{outcome: 'deleted' | 'deactivated'}>} */
    deleteProduct: productId => http.delete(`/products/${productId}`),
  };
}
