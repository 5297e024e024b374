/** One route with its stops. Parameters: `{routeId}`. */
export const routeQuery = {
  readCache: ({cache}, {routeId}) => cache.routes.findRecord(routeId),
  async readServer({api, cache}, {routeId}) {
    const route = await api.routes.getRoute(routeId);
    await cache.routes.saveRoute(route);
    return route;
  },
  deleteCached: ({cache}, {routeId}) => cache.routes.deleteRecord(routeId),
};

/**
 * The routes of a date range and the user's unfinished ones, without stops.
 * Parameters: `{startDate, endDate, userId}`.
 */
export const routeRangeQuery = {
  readCache: ({cache}, range) => cache.routes.listRange(range),
  async readServer({api, cache}, range) {
    const {startDate, endDate} = range;
    const {items} = await api.routes.listRoutes({startDate, endDate});
    await cache.routes.replaceRange(range, items);
    return items;
  },
};
