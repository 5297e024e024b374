import keyBy from 'lodash/keyBy';
import uniqBy from 'lodash/uniqBy';

export const driverListQuery = {
  readServer: ({api}) => api.planning.listDrivers(),
};

/** Adds the orders of `route` to the routable ones, marked with `isOnRoute`. */
function addRouteOrders(routableBuyers, route) {
  const buyersById = keyBy(routableBuyers, 'buyerId');
  for (const {buyerId, buyer, orders} of route.stops) {
    const {name, address, city, lat, lng} = buyer;
    const routeOrders = orders.map(({id, orderNumber, itemCount}) => ({
      id,
      orderNumber,
      itemCount,
      isOnRoute: true,
    }));
    buyersById[buyerId] = {
      buyerId,
      name,
      address,
      city,
      lat,
      lng,
      hasLocation: true,
      orders: uniqBy(
        [...routeOrders, ...(buyersById[buyerId]?.orders ?? [])],
        'id',
      ),
    };
  }
  return Object.values(buyersById);
}

async function readNewPlanInput(api) {
  const [{items: buyers}, {depotLat, depotLng}] = await Promise.all([
    api.planning.listRoutableOrders(),
    api.settings.getSettings(),
  ]);
  const depot = depotLat === null ? null : {lat: depotLat, lng: depotLng};
  return {buyers, depot, route: null};
}

async function readEditInput(api, routeId) {
  const [{items: buyers}, route] = await Promise.all([
    api.planning.listRoutableOrders(),
    api.routes.getRoute(routeId),
  ]);
  const depot = {lat: route.startLat, lng: route.startLng};
  return {buyers: addRouteOrders(buyers, route), depot, route};
}

/**
 * Resolves with `{buyers, depot, route}`. It has no cache reader: a plan that
 * starts from stale orders or a stale route version could only be refused.
 */
export const planInputQuery = {
  readServer: ({api}, {routeId}) =>
    routeId ? readEditInput(api, routeId) : readNewPlanInput(api),
};
