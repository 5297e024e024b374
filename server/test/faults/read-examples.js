import {buildStops, DEPOT, expectSuccess} from '../support/fixtures.js';

/** A route with the fields that the requests under /routes take. */
function buildRouteExample(route, stops) {
  return {
    ...route,
    stops,
    routes: [{...route, stops}],
    stopId: route.stops[0].id,
    orderIds: route.stops[0].orderIds,
    startDate: route.date,
    endDate: route.date,
    startLocation: DEPOT,
    driverCount: 2,
  };
}

async function readRouteExamples(listItems) {
  const orders = await listItems('/orders', {statusGroup: 'unrouted'});
  const routes = await listItems('/routes', {includeStops: true});
  return routes.flatMap((route, index) => [
    buildRouteExample(route, route.stops.slice(0, 2)),
    buildRouteExample(route, buildStops(orders.slice(index, index + 1))),
  ]);
}

/** Resolves with real records for the endpoints under `path`. */
export async function readExamples(client, path) {
  const listItems = async (url, query) =>
    (await expectSuccess(client.get(url, query))).items;
  const [, resourceName] = path.split('/');
  switch (resourceName) {
    case 'buyers':
    case 'products':
    case 'users':
      return listItems(`/${resourceName}`);
    case 'orders':
      return (await listItems('/orders/open')).map(order => ({
        ...order,
        ids: [order.id],
      }));
    case 'routes':
      return readRouteExamples(listItems);
    default:
      return [{}];
  }
}
