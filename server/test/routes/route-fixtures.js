import {
  addLocatedBuyer,
  addOrder,
  addRoute,
  buildStops,
  expectSuccess,
  setDepot,
} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';

/** Starts a server that has a depot, and adds a client signed in as a driver. */
export async function startRoutingServer(options) {
  const context = await startTestServer(options);
  await setDepot(context.admin);
  const driver = await context.signInUser({
    displayName: 'Marco Reyes',
    permissions: ['routes.view'],
  });
  return {...context, driver};
}

/** Adds one order for each of `orderCount` new buyers at different locations. */
export async function addOrders(client, orderCount) {
  const orders = [];
  for (let index = 0; index < orderCount; index++) {
    const buyer = await addLocatedBuyer(client, {lat: 37.78 + index / 100});
    orders.push(await addOrder(client, {buyerId: buyer.id}));
  }
  return orders;
}

/** Adds a route of `stopCount` stops, each with one order. */
export async function addRouteWithStops(client, stopCount, fields) {
  const orders = await addOrders(client, stopCount);
  return addRoute(client, {orders, ...fields});
}

/** Adds a route whose only stop has two orders. */
export async function addRouteWithSharedStop(client) {
  const order = await addOrder(client);
  const secondOrder = await addOrder(client, {buyerId: order.buyerId});
  return addRoute(client, {orders: [order, secondOrder]});
}

export function buildPlan(client, orders, fields) {
  return {
    date: '2030-03-01',
    driverId: client.user.id,
    stops: buildStops(orders),
    ...fields,
  };
}

export function getRoute(client, route) {
  return expectSuccess(client.get(`/routes/${route.id}`));
}

export function getOrder(client, orderId) {
  return expectSuccess(client.get(`/orders/${orderId}`));
}

export async function getOrderStatuses(client, orderIds) {
  const orders = await Promise.all(orderIds.map(id => getOrder(client, id)));
  return orders.map(order => order.status);
}

export function getIds(records) {
  return records.map(record => record.id);
}

/** Sends `route` back as it was read, with `changes` applied. */
export function putRoute(client, route, changes) {
  const {date, driverId, version, stops} = {...route, ...changes};
  return client.put(`/routes/${route.id}`, {
    ...changes,
    date,
    driverId,
    version,
    stops: stops.map(({buyerId, orderIds}) => ({buyerId, orderIds})),
  });
}

export function completeRoute(client, route) {
  return client.post(`/routes/${route.id}/complete`);
}

export function archiveOrders(client, ids) {
  return client.post('/orders/archive', {ids});
}

function postStopAction(client, stop, action, fields) {
  return client.post(`/routes/${stop.routeId}/stops/${stop.id}/${action}`, {
    orderIds: stop.orderIds,
    ...fields,
  });
}

export function deliverStop(client, stop) {
  return postStopAction(client, stop, 'deliver');
}

export function failStop(client, stop, failure = {failureReason: 'closed'}) {
  return postStopAction(client, stop, 'record-failure', failure);
}

export function undoStop(client, stop) {
  return postStopAction(client, stop, 'undo-outcome');
}
