import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertError} from '../support/assert-error.js';
import {addProduct, addRoute, expectSuccess} from '../support/fixtures.js';
import {
  addRouteWithSharedStop,
  addRouteWithStops,
  completeRoute,
  deliverStop,
  failStop,
  getOrder,
  getOrderStatuses,
  getRoute,
  putRoute,
  startRoutingServer,
  undoStop,
} from './route-fixtures.js';

const {admin, driver} = await startRoutingServer();

/** Adds a completed route whose stops were delivered, failed and not attempted. */
async function addCompletedRoute() {
  const route = await addRouteWithStops(admin, 3, {driverId: driver.user.id});
  await deliverStop(driver, route.stops[0]);
  await failStop(driver, route.stops[1], {
    failureReason: 'refused',
    failureNote: 'Wrong day',
  });
  return expectSuccess(completeRoute(admin, route));
}

function getStopOrder(stop) {
  return getOrder(admin, stop.orderIds[0]);
}

test('completing a route returns only its undelivered orders', async () => {
  const {status, stops} = await addCompletedRoute();

  assert.equal(status, 'completed');
  assert.deepEqual(
    await getOrderStatuses(
      admin,
      stops.flatMap(stop => stop.orderIds),
    ),
    ['delivered', 'unrouted', 'unrouted'],
  );
});

test('undelivered stops stay on the route with their returned orders', async () => {
  const {stops} = await addCompletedRoute();

  assert.deepEqual(
    stops.map(stop => [
      stop.outcome,
      stop.failureReason,
      stop.orders[0].isReturned,
    ]),
    [
      ['delivered', null, false],
      ['failed', 'refused', true],
      ['not_attempted', null, true],
    ],
  );
});

test('a returned order keeps the lines that were loaded', async () => {
  const route = await addRouteWithStops(admin, 1);

  const {body} = await completeRoute(admin, route);

  assert.deepEqual(body.stops[0].orders, [
    {...route.stops[0].orders[0], status: 'unrouted', isReturned: true},
  ]);
});

test('a returned order shows the attempt, with the user and time of the failure', async () => {
  const route = await addCompletedRoute();

  const {deliveryAttempts} = await getStopOrder(route.stops[1]);

  assert.deepEqual(deliveryAttempts, [
    {
      routeId: route.id,
      routeDate: route.date,
      failureReason: 'refused',
      failureNote: 'Wrong day',
      attemptedByName: 'Marco Reyes',
      attemptedAt: route.stops[1].outcomeAt,
    },
  ]);
});

test('a returned order is delivered by another route, and the old route is unchanged', async () => {
  const oldRoute = await addCompletedRoute();
  const newRoute = await addRoute(admin, {
    orders: [await getStopOrder(oldRoute.stops[1])],
  });

  await expectSuccess(deliverStop(admin, newRoute.stops[0]));

  assert.deepEqual(await getRoute(admin, oldRoute), oldRoute);
});

test('editing a returned order does not rewrite the old route', async () => {
  const route = await addCompletedRoute();
  const {id, buyerId, version} = await getStopOrder(route.stops[1]);
  const lines = [{productId: (await addProduct(admin)).id, quantity: 9}];

  await expectSuccess(
    admin.put(`/orders/${id}`, {buyerId, version, lines, notes: 'New'}),
  );

  assert.deepEqual(await getRoute(admin, route), route);
});

test('the old route still shows a returned order that was deleted', async () => {
  const route = await addCompletedRoute();
  const [order] = route.stops[1].orders;

  await expectSuccess(admin.delete(`/orders/${order.id}`));

  const {stops} = await getRoute(admin, route);
  assert.deepEqual(stops[1].orders, [{...order, id: null}]);
});

test('a stop whose orders were returned can be neither delivered nor failed', async () => {
  const {stops} = await addCompletedRoute();

  assertError(await deliverStop(driver, stops[1]), 409, 'route_changed');
  assertError(await failStop(driver, stops[2]), 409, 'route_changed');
});

test('undo at a stop whose orders were returned is refused', async () => {
  const route = await addCompletedRoute();

  assertError(await undoStop(driver, route.stops[1]), 409, 'order_returned');
  assert.deepEqual(await getRoute(admin, route), route);
});

test('undoing a delivery after completion takes back no returned order', async () => {
  const {stops} = await addCompletedRoute();

  await undoStop(driver, stops[0]);

  assert.deepEqual(
    await getOrderStatuses(
      admin,
      stops.flatMap(stop => stop.orderIds),
    ),
    ['routed', 'unrouted', 'unrouted'],
  );
});

test('a reopened route completes again without its returned orders', async () => {
  const {stops} = await addCompletedRoute();
  await undoStop(driver, stops[0]);

  const {body} = await deliverStop(driver, stops[0]);

  assert.deepEqual(
    [body.status, body.stopOutcomes],
    ['completed', ['delivered', 'failed', 'not_attempted']],
  );
});

async function completePartlyDeliveredStop() {
  const route = await addRouteWithSharedStop(admin);
  await admin.post(`/orders/${route.stops[0].orderIds[0]}/deliver`);
  return (await expectSuccess(completeRoute(admin, route))).stops[0];
}

test('a partly delivered stop returns only its undelivered order', async () => {
  const stop = await completePartlyDeliveredStop();

  assert.deepEqual(
    stop.orders.map(order => order.isReturned),
    [false, true],
  );
});

test('a partly delivered stop cannot be delivered once the rest is returned', async () => {
  const stop = await completePartlyDeliveredStop();

  assertError(await deliverStop(admin, stop), 409, 'route_changed');
});

test('repeating the delivery of a reopened stop with a returned order changes nothing', async () => {
  const stop = await completePartlyDeliveredStop();
  await admin.post(`/orders/${stop.orderIds[0]}/undo-delivery`);
  const route = await expectSuccess(deliverStop(admin, stop));

  assert.deepEqual(await expectSuccess(deliverStop(admin, stop)), route);
});

test('a reopened route with a returned order can be neither edited nor cancelled', async () => {
  const stop = await completePartlyDeliveredStop();
  await admin.post(`/orders/${stop.orderIds[0]}/undo-delivery`);
  const route = await getRoute(admin, {id: stop.routeId});

  assertError(
    await admin.delete(`/routes/${route.id}`),
    409,
    'route_not_editable',
  );
  assertError(
    await putRoute(admin, route, {date: '2030-03-05'}),
    409,
    'route_not_editable',
  );
});
