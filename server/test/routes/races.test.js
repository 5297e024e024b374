import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addLocatedBuyer, addOrder, buildStops} from '../support/fixtures.js';
import {
  addOrders,
  addRouteWithStops,
  archiveOrders,
  buildPlan,
  completeRoute,
  deliverStop,
  getOrder,
  getOrderStatuses,
  getRoute,
  putRoute,
  startRoutingServer,
  undoStop,
} from './route-fixtures.js';

const {admin, signInUser} = await startRoutingServer();
const planner = await signInUser({permissions: ['routes.plan']});

const ROUND_COUNT = 8;

/** Repeats a test, because one round may not overlap its requests. */
function testRace(title, runRound) {
  test(title, async () => {
    for (let round = 0; round < ROUND_COUNT; round++) {
      await runRound();
    }
  });
}

/** Returns 'ok' or the error code of each response. */
function getResults(responses) {
  return responses.map(({status, body}) => (status < 300 ? 'ok' : body.code));
}

testRace(
  'of two planners taking one order, one succeeds and the other is told which',
  async () => {
    const [a, sharedOrder, b] = await addOrders(admin, 3);

    const responses = await Promise.all([
      admin.post('/routes', buildPlan(admin, [a, sharedOrder])),
      planner.post('/routes', buildPlan(planner, [sharedOrder, b])),
    ]);

    assert.deepEqual(getResults(responses).sort(), [
      'ok',
      'order_not_routable',
    ]);
    const {body} = responses.find(response => response.status === 409);
    assert.deepEqual(body.details.orderIds, [sharedOrder.id]);
  },
);

testRace(
  'two batches of the same orders in opposite sequence do not deadlock',
  async () => {
    const orders = await addOrders(admin, 4);
    const routes = orders.map(order => buildPlan(admin, [order]));

    const responses = await Promise.all([
      admin.post('/routes/batch', {routes}),
      planner.post('/routes/batch', {routes: routes.toReversed()}),
    ]);

    assert.deepEqual(getResults(responses).sort(), [
      'ok',
      'order_not_routable',
    ]);
  },
);

testRace("two edits that take each other's order do not deadlock", async () => {
  const first = await addRouteWithStops(admin, 1);
  const second = await addRouteWithStops(admin, 1);

  const responses = await Promise.all([
    putRoute(admin, first, {stops: second.stops}),
    putRoute(planner, second, {stops: first.stops}),
  ]);

  assert.deepEqual(getResults(responses), [
    'order_not_routable',
    'order_not_routable',
  ]);
});

testRace('of two edits of one version, one succeeds', async () => {
  const route = await addRouteWithStops(admin, 1);

  const responses = await Promise.all([
    putRoute(admin, route, {date: '2030-03-02'}),
    putRoute(planner, route, {date: '2030-03-03'}),
  ]);

  assert.deepEqual(getResults(responses).sort(), ['ok', 'version_conflict']);
});

testRace(
  "an order's buyer changes or the order is routed, never both",
  async () => {
    const order = await addOrder(admin);
    const otherBuyer = await addLocatedBuyer(admin);

    const responses = await Promise.all([
      planner.post('/routes', buildPlan(planner, [order])),
      admin.put(`/orders/${order.id}`, {
        buyerId: otherBuyer.id,
        version: order.version,
        lines: [{productId: order.lines[0].productId, quantity: 1}],
      }),
    ]);

    const {status} = await getOrder(admin, order.id);
    assert.deepEqual(
      getResults(responses),
      status === 'routed'
        ? ['ok', 'order_not_editable']
        : ['order_not_routable', 'ok'],
    );
  },
);

testRace(
  'the last two stops delivered at the same moment complete the route',
  async () => {
    const route = await addRouteWithStops(admin, 2);

    await Promise.all(route.stops.map(stop => deliverStop(admin, stop)));

    assert.equal((await getRoute(admin, route)).status, 'completed');
  },
);

testRace('a stop is delivered or gets a late order, never both', async () => {
  const route = await addRouteWithStops(admin, 1);
  const [stop] = route.stops;
  const order = await getOrder(admin, stop.orderIds[0]);
  const lateOrder = await addOrder(admin, {buyerId: stop.buyerId});

  const responses = await Promise.all([
    deliverStop(admin, stop),
    putRoute(planner, route, {stops: buildStops([order, lateOrder])}),
  ]);

  const {status} = await getRoute(admin, route);
  assert.deepEqual(
    getResults(responses),
    status === 'completed'
      ? ['ok', 'route_not_editable']
      : ['route_changed', 'ok'],
  );
});

testRace(
  'an order is delivered or returned by the completion, never both',
  async () => {
    const route = await addRouteWithStops(admin, 1);
    const [orderId] = route.stops[0].orderIds;

    const responses = await Promise.all([
      admin.post(`/orders/${orderId}/deliver`),
      completeRoute(planner, route),
    ]);

    const {status, deliveryAttempts} = await getOrder(admin, orderId);
    assert.deepEqual(
      [...getResults(responses), deliveryAttempts.length],
      status === 'delivered' ? ['ok', 'ok', 0] : ['order_not_routed', 'ok', 1],
    );
  },
);

testRace('a delivery is undone or archived, never both', async () => {
  const route = await addRouteWithStops(admin, 1);
  const [stop] = route.stops;
  await deliverStop(admin, stop);

  const responses = await Promise.all([
    undoStop(planner, stop),
    archiveOrders(admin, stop.orderIds),
  ]);

  const [orderStatus] = await getOrderStatuses(admin, stop.orderIds);
  const {status} = await getRoute(admin, route);
  assert.deepEqual(
    [...getResults(responses), status],
    orderStatus === 'archived'
      ? ['order_archived', 'ok', 'completed']
      : ['ok', 'ok', 'in_progress'],
  );
});

testRace('a driver is deleted or gets the route, never both', async () => {
  const driver = await signInUser({permissions: ['routes.view']});
  const plan = buildPlan(driver, await addOrders(admin, 1));

  const responses = await Promise.all([
    planner.post('/routes', plan),
    admin.delete(`/users/${driver.user.id}`),
  ]);

  const {status} = await admin.get(`/users/${driver.user.id}`);
  assert.deepEqual(getResults(responses), [
    status === 404 ? 'validation_failed' : 'ok',
    'ok',
  ]);
});
