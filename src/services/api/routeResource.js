/** @typedef {import('./schema').components['schemas']} Schemas */

export function createRouteResource(http) {
  return {
    /** @returns {Promise<{items: Schemas['Route'][]}>} */
    listRoutes: params => http.get('/routes', params),
    /** @returns {Promise<Schemas['Route']>} */
    getRoute: routeId => http.get(`/routes/${routeId}`),
  };
}
