import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {assertError, assertInvalidFields} from '../support/assert-error.js';
import {
  addOrder,
  addRoute,
  buildStops,
  expectSuccess,
} from '../support/fixtures.js';
import {
  addOrders,
  addRouteWithSharedStop,
  addRouteWithStops,
  completeRoute,
  deliverStop,
  failStop,
  getIds,
  getOrder,
  getOrderStatuses,
  putRoute,
  startRoutingServer,
} from './route-fixtures.js';

const {admin, driver, signInUser} = await startRoutingServer();

function reassignRoute(route, driverId) {
  return admin.put(`/routes/${route.id}/driver`, {driverId});
}

test('adding a late order keeps the dragged sequence', async () => {
  const [a, b, c, lateOrder] = await addOrders(admin, 4);
  const route = await addRoute(admin, {orders: [c, a, b]});
  const orders = [c, a, b, lateOrder];

  const {body} = await putRoute(admin, route, {stops: buildStops(orders)});

  assert.deepEqual(
    body.stops.flatMap(stop => stop.orderIds),
    getIds(orders),
  );
});

test('reordered stops keep their ids', async () => {
  const route = await addRouteWithStops(admin, 3);
  const stops = route.stops.toReversed();

  const {body} = await putRoute(admin, route, {stops});

  assert.deepEqual(getIds(body.stops), getIds(stops));
});

test("removing a stop's last order removes the stop and renumbers the rest", async () => {
  const route = await addRouteWithStops(admin, 3);
  const [first, , last] = route.stops;

  const {body} = await putRoute(admin, route, {stops: [first, last]});

  assert.deepEqual(
    body.stops.map(stop => [stop.id, stop.sequence, stop.loadingPosition]),
    [
      [first.id, 1, 2],
      [last.id, 2, 1],
    ],
  );
});

test('a removed order returns to unrouted', async () => {
  const route = await addRouteWithSharedStop(admin);
  const [stop] = route.stops;

  await putRoute(admin, route, {
    stops: [{...stop, orderIds: [stop.orderIds[0]]}],
  });

  assert.deepEqual(await getOrderStatuses(admin, stop.orderIds), [
    'routed',
    'unrouted',
  ]);
});

test('an edit changes the date and the driver, and increments the version', async () => {
  const route = await addRouteWithStops(admin, 1);

  const {body} = await putRoute(admin, route, {
    date: '2030-03-05',
    driverId: driver.user.id,
  });

  assert.deepEqual(
    [body.date, body.driverName, body.version],
    ['2030-03-05', 'Marco Reyes', 2],
  );
});

test("an edit cannot take another route's order", async () => {
  const route = await addRouteWithStops(admin, 1);
  const otherRoute = await addRouteWithStops(admin, 1);

  const response = await putRoute(admin, route, {stops: otherRoute.stops});

  assertError(response, 409, 'order_not_routable');
});

test('an edit with a stale version is refused', async () => {
  const route = await addRouteWithStops(admin, 1);
  await putRoute(admin, route, {date: '2030-03-05'});

  const response = await putRoute(admin, route, {date: '2030-03-06'});

  assertError(response, 409, 'version_conflict');
});

test('repeating an edit changes nothing', async () => {
  const route = await addRouteWithStops(admin, 1);
  const editedRoute = await expectSuccess(
    putRoute(admin, route, {date: '2030-03-05'}),
  );

  const {body} = await putRoute(admin, route, {date: '2030-03-05'});

  assert.deepEqual(body, editedRoute);
});

test('a started route can be edited with the version read before', async () => {
  const route = await addRouteWithStops(admin, 1);
  await admin.post(`/routes/${route.id}/start`);

  const {body} = await putRoute(admin, route, {date: '2030-03-05'});

  assert.deepEqual([body.status, body.date], ['in_progress', '2030-03-05']);
});

test('a route whose driver is disabled can still be edited', async () => {
  const {user} = await signInUser({permissions: ['routes.view']});
  const route = await addRouteWithStops(admin, 1, {driverId: user.id});
  await admin.patch(`/users/${user.id}`, {active: false});

  const {body} = await putRoute(admin, route, {date: '2030-03-05'});

  assert.deepEqual([body.date, body.needsDriver], ['2030-03-05', true]);
});

for (const [description, recordOutcome] of [
  ['a delivered stop', stop => deliverStop(admin, stop)],
  ['a failed stop', stop => failStop(admin, stop)],
  [
    'one delivered order',
    stop => admin.post(`/orders/${stop.orderIds[0]}/deliver`),
  ],
]) {
  test(`a route with ${description} can be neither edited nor cancelled`, async () => {
    const route = await addRouteWithSharedStop(admin);
    await recordOutcome(route.stops[0]);

    assertError(
      await putRoute(admin, route, {date: '2030-03-05'}),
      409,
      'route_not_editable',
    );
    assertError(
      await admin.delete(`/routes/${route.id}`),
      409,
      'route_not_editable',
    );
  });
}

test('cancelling a route returns its orders intact', async () => {
  const order = await addOrder(admin, {notes: 'Keep cold'});
  const route = await addRoute(admin, {orders: [order]});

  await admin.delete(`/routes/${route.id}`);

  assert.deepEqual(await getOrder(admin, order.id), order);
});

test('a cancelled route is not found', async () => {
  const route = await addRouteWithStops(admin, 1);

  await admin.delete(`/routes/${route.id}`);

  assertError(await admin.get(`/routes/${route.id}`), 404, 'not_found');
});

test('repeating a cancellation succeeds', async () => {
  const route = await addRouteWithStops(admin, 1);
  await admin.delete(`/routes/${route.id}`);

  assert.equal((await admin.delete(`/routes/${route.id}`)).status, 204);
});

test('the driver can change after a stop is delivered', async () => {
  const route = await addRouteWithStops(admin, 2);
  await deliverStop(admin, route.stops[0]);

  const {body} = await reassignRoute(route, driver.user.id);

  assert.deepEqual([body.driverId, body.version], [driver.user.id, 2]);
});

test('reassigning a route to its own driver changes nothing', async () => {
  const route = await addRouteWithStops(admin, 1);

  assert.deepEqual((await reassignRoute(route, route.driverId)).body, route);
});

test('the driver of a completed route cannot change', async () => {
  const route = await addRouteWithStops(admin, 1);
  await completeRoute(admin, route);

  assertError(
    await reassignRoute(route, driver.user.id),
    409,
    'route_not_editable',
  );
});

test('neither an edit nor a reassignment accepts an unknown driver', async () => {
  const route = await addRouteWithStops(admin, 1);
  const driverId = randomUUID();

  assertInvalidFields(await putRoute(admin, route, {driverId}), ['driverId']);
  assertInvalidFields(await reassignRoute(route, driverId), ['driverId']);
});
