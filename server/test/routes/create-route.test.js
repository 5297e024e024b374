import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {assertError, assertInvalidFields} from '../support/assert-error.js';
import {
  addBuyer,
  addLocatedBuyer,
  addOrder,
  addRoute,
  DEPOT,
} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';
import {
  addOrders,
  buildPlan,
  deliverStop,
  getIds,
  getOrderStatuses,
  startRoutingServer,
} from './route-fixtures.js';

const {admin, signInUser} = await startRoutingServer();

function postRoute(orders, fields, headers) {
  return admin.post('/routes', buildPlan(admin, orders, fields), headers);
}

function buildUnknownOrder() {
  return {id: randomUUID(), buyerId: randomUUID()};
}

test('three orders make three stops with loading positions 3, 2, 1', async () => {
  const {status, body} = await postRoute(await addOrders(admin, 3));

  assert.equal(status, 201);
  assert.deepEqual(
    body.stops.map(stop => [stop.sequence, stop.loadingPosition]),
    [
      [1, 3],
      [2, 2],
      [3, 1],
    ],
  );
});

test('the orders of a new route are routed', async () => {
  const orders = await addOrders(admin, 2);

  await postRoute(orders);

  assert.deepEqual(await getOrderStatuses(admin, getIds(orders)), [
    'routed',
    'routed',
  ]);
});

test('a new route is planned, editable and starts at the depot', async () => {
  const {body} = await postRoute(await addOrders(admin, 1));

  assert.deepEqual(
    [body.status, body.isEditable, body.startLat, body.startLng],
    ['planned', true, DEPOT.lat, DEPOT.lng],
  );
});

test('stops submitted as C, A, B stay in that sequence', async () => {
  const [a, b, c] = await addOrders(admin, 3);

  const {body} = await postRoute([c, a, b]);

  assert.deepEqual(
    body.stops.flatMap(stop => stop.orderIds),
    getIds([c, a, b]),
  );
});

test('two orders of one buyer make one stop', async () => {
  const order = await addOrder(admin);
  const orders = [order, await addOrder(admin, {buyerId: order.buyerId})];

  const {body} = await postRoute(orders);

  assert.deepEqual(
    body.stops.map(stop => stop.orderIds),
    [getIds(orders)],
  );
});

test('two buyers with the same name make two stops', async () => {
  const orders = [];
  for (const name of ['Twin Deli', 'Twin Deli']) {
    const buyer = await addLocatedBuyer(admin, {name});
    orders.push(await addOrder(admin, {buyerId: buyer.id}));
  }

  const {body} = await postRoute(orders);

  assert.equal(body.stopCount, 2);
});

test('an order whose buyer has no location is refused', async () => {
  const buyer = await addBuyer(admin, {name: 'Birchwood Bodega'});
  const order = await addOrder(admin, {buyerId: buyer.id});

  const response = await postRoute([order]);

  assertError(response, 409, 'buyer_location_missing');
  assert.deepEqual(response.body.details, {
    buyerIds: [buyer.id],
    buyerNames: ['Birchwood Bodega'],
  });
});

test('a routed order is named, and the other orders stay unrouted', async () => {
  const [routedOrder, otherOrder] = await addOrders(admin, 2);
  await postRoute([routedOrder]);

  const response = await postRoute([otherOrder, routedOrder]);

  assertError(response, 409, 'order_not_routable');
  assert.deepEqual(response.body.details, {
    orderIds: [routedOrder.id],
    orderNumbers: [routedOrder.orderNumber],
  });
  assert.deepEqual(await getOrderStatuses(admin, [otherOrder.id]), [
    'unrouted',
  ]);
});

test('a delivered order cannot be routed', async () => {
  const orders = await addOrders(admin, 1);
  const route = await addRoute(admin, {orders});
  await deliverStop(admin, route.stops[0]);

  assertError(await postRoute(orders), 409, 'order_not_routable');
});

test("an order cannot be placed at another buyer's stop", async () => {
  const [order, otherOrder] = await addOrders(admin, 2);

  const response = await postRoute([{...order, buyerId: otherOrder.buyerId}]);

  assertError(response, 409, 'order_not_routable');
});

test('a deleted order is named by its id', async () => {
  const order = await addOrder(admin);
  await admin.delete(`/orders/${order.id}`);

  const {body} = await postRoute([order]);

  assert.deepEqual(body.details, {orderIds: [order.id], orderNumbers: []});
});

test('a route cannot be created before the depot is set', async testContext => {
  const {admin: newAdmin} = await startTestServer({testContext});
  const plan = buildPlan(newAdmin, await addOrders(newAdmin, 1));

  assertError(await newAdmin.post('/routes', plan), 409, 'depot_not_set');
});

test('a retry with the same key returns the same route', async () => {
  const orders = await addOrders(admin, 1);
  const headers = {'idempotency-key': randomUUID()};
  const firstResponse = await postRoute(orders, {}, headers);

  const {body} = await postRoute(orders, {}, headers);

  assert.deepEqual(body, firstResponse.body);
});

test('a key reused with another body names the first route', async () => {
  const orders = await addOrders(admin, 1);
  const headers = {'idempotency-key': randomUUID()};
  const {body: route} = await postRoute(orders, {}, headers);

  const response = await postRoute(orders, {date: '2030-03-02'}, headers);

  assertError(response, 409, 'idempotency_key_reused');
  assert.equal(response.body.details.id, route.id);
});

for (const [description, userFields] of [
  ['a disabled user', {permissions: ['routes.view'], active: false}],
  ['a user without routes.view', {permissions: ['orders.view']}],
]) {
  test(`${description} cannot be the driver`, async () => {
    const {user} = await signInUser(userFields);

    const response = await postRoute(await addOrders(admin, 1), {
      driverId: user.id,
    });

    assertInvalidFields(response, ['driverId']);
  });
}

const unknownOrder = buildUnknownOrder();
const stop = {buyerId: unknownOrder.buyerId, orderIds: [unknownOrder.id]};

for (const [description, fields, fieldName] of [
  ['no stops', {stops: []}, 'stops'],
  [
    'a stop without orders',
    {stops: [{...stop, orderIds: []}]},
    'stops.0.orderIds',
  ],
  [
    'a repeated buyer',
    {stops: [stop, {...stop, orderIds: [randomUUID()]}]},
    'stops',
  ],
  [
    'a repeated order',
    {stops: [stop, {...stop, buyerId: randomUUID()}]},
    'stops',
  ],
  ['30 February as its date', {date: '2030-02-30'}, 'date'],
]) {
  test(`a route with ${description} is refused`, async () => {
    assertInvalidFields(await postRoute([unknownOrder], fields), [fieldName]);
  });
}

test('a route with 26 stops is refused', async () => {
  const orders = Array.from({length: 26}, buildUnknownOrder);

  assertInvalidFields(await postRoute(orders), ['stops']);
});
