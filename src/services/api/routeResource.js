/** @typedef {import('./schema').components['schemas']} Schemas */

export function createRouteResource(http) {
  /** The server refuses the action if `orderIds` are no longer the stop's orders. */
  function postStopAction({routeId, id, orderIds}, actionName, fields) {
    return http.post(`/routes/${routeId}/stops/${id}/${actionName}`, {
      orderIds,
      ...fields,
    });
  }

  return {
    /** @returns {Promise<{items: Schemas['RouteSummary'][]}>} */
    listRoutes: params => http.get('/routes', params),
    /** @returns {Promise<Schemas['Route']>} */
    getRoute: routeId => http.get(`/routes/${routeId}`),
    /** @returns {Promise<Schemas['Route']>} */
    startRoute: routeId => http.post(`/routes/${routeId}/start`),
    /** @returns {Promise<Schemas['Route']>} */
    completeRoute: routeId => http.post(`/routes/${routeId}/complete`),
    /** @returns {Promise<Schemas['Route']>} */
    reassignRoute: (routeId, driverId) =>
      http.put(`/routes/${routeId}/driver`, {driverId}),
    cancelRoute: routeId => http.delete(`/routes/${routeId}`),

    /** @type {(stop: Schemas['RouteStop']) => Promise<Schemas['Route']>} */
    deliverStop: stop => postStopAction(stop, 'deliver'),
    /** @type {(stop: Schemas['RouteStop'], failure: object) => Promise<Schemas['Route']>} */
    recordStopFailure: (stop, failure) =>
      postStopAction(stop, 'record-failure', failure),
    /** @type {(stop: Schemas['RouteStop']) => Promise<Schemas['Route']>} */
    undoStopOutcome: stop => postStopAction(stop, 'undo-outcome'),
  };
}
