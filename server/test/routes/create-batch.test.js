import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {assertError, assertInvalidFields} from '../support/assert-error.js';
import {addRoute} from '../support/fixtures.js';
import {
  addOrders,
  buildPlan,
  getIds,
  getOrderStatuses,
  startRoutingServer,
} from './route-fixtures.js';

const {admin, driver} = await startRoutingServer();

function postBatch(routes, headers) {
  return admin.post('/routes/batch', {routes}, headers);
}

function buildPlanPerOrder(orders, fields) {
  return orders.map(order => buildPlan(admin, [order], fields));
}

test('a batch answers its routes in the order submitted', async () => {
  const [a, b, c] = await addOrders(admin, 3);

  const {status, body} = await postBatch([
    buildPlan(driver, [c, a]),
    buildPlan(admin, [b]),
  ]);

  assert.equal(status, 201);
  assert.deepEqual(
    body.items.map(route => [
      route.driverId,
      route.stops.flatMap(stop => stop.orderIds),
    ]),
    [
      [driver.user.id, [c.id, a.id]],
      [admin.user.id, [b.id]],
    ],
  );
});

test('a batch names the routed orders of all its routes', async () => {
  const [a, b, c] = await addOrders(admin, 3);
  await addRoute(admin, {orders: [a, c]});

  const response = await postBatch(buildPlanPerOrder([a, b, c]));

  assertError(response, 409, 'order_not_routable');
  assert.deepEqual(response.body.details.orderIds, [a.id, c.id]);
});

test('an invalid last route leaves the first uncreated', async () => {
  const orders = await addOrders(admin, 2);
  const date = '2030-04-01';
  const [firstPlan, lastPlan] = buildPlanPerOrder(orders, {date});

  const response = await postBatch([
    firstPlan,
    {...lastPlan, driverId: randomUUID()},
  ]);

  assertInvalidFields(response, ['driverId']);
  assert.deepEqual((await admin.get('/routes', {date})).body.items, []);
  assert.deepEqual(await getOrderStatuses(admin, getIds(orders)), [
    'unrouted',
    'unrouted',
  ]);
});

test('an order cannot be on two routes of a batch', async () => {
  const [order] = await addOrders(admin, 1);

  assertInvalidFields(await postBatch(buildPlanPerOrder([order, order])), [
    'stops',
  ]);
});

test('concurrent repeats of a batch all answer the same routes', async () => {
  const plans = buildPlanPerOrder(await addOrders(admin, 3));
  const headers = {'idempotency-key': randomUUID()};

  const [first, second] = await Promise.all([
    postBatch(plans, headers),
    postBatch(plans, headers),
  ]);

  assert.equal(first.body.items.length, 3);
  assert.deepEqual(second.body, first.body);
});

test('a batch of more than 500 stops is refused', async () => {
  const buildUnknownOrders = () =>
    Array.from({length: 25}, () => ({id: randomUUID(), buyerId: randomUUID()}));
  const plans = Array.from({length: 21}, () =>
    buildPlan(admin, buildUnknownOrders()),
  );

  assertInvalidFields(await postBatch(plans), ['routes']);
});
