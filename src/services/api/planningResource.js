/** @typedef {import('./schema').components['schemas']} Schemas */

/** A fleet optimization may wait in the server's queue before it starts. */
const FLEET_TIMEOUT_MS = 60000;

export function createPlanningResource(http) {
  return {
    /** @returns {Promise<{items: Schemas['RoutableBuyer'][]}>} */
    listRoutableOrders: () => http.get('/routes/routable-orders'),
    /** @returns {Promise<{items: Schemas['Driver'][]}>} */
    listDrivers: () => http.get('/routes/drivers'),
    /** @returns {Promise<Schemas['RouteEstimate']>} */
    optimizeRoute: request => http.post('/routes/optimize', request),
    /** @returns {Promise<Schemas['RouteEstimate']>} */
    calculateDistance: request =>
      http.post('/routes/calculate-distance', request),
    /** @returns {Promise<{routes: Schemas['RouteEstimate'][]}>} */
    optimizeFleet: request =>
      http.post('/routes/optimize-fleet', request, {timeout: FLEET_TIMEOUT_MS}),
    /** @returns {Promise<Schemas['Route']>} */
    createRoute: (plan, idempotencyKey) =>
      http.post('/routes', plan, {idempotencyKey}),
    /** @returns {Promise<{items: Schemas['Route'][]}>} */
    createRoutes: (plans, idempotencyKey) =>
      http.post('/routes/batch', {routes: plans}, {idempotencyKey}),
    /** @returns {Promise<Schemas['Route']>} */
    editRoute: ({id, version}, plan) =>
      http.put(`/routes/${id}`, {...plan, version}),
  };
}
