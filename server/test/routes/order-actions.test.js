import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {assertError} from '../support/assert-error.js';
import {addOrder, expectSuccess} from '../support/fixtures.js';
import {
  addRouteWithSharedStop,
  addRouteWithStops,
  archiveOrders,
  failStop,
  getOrder,
  getOrderStatuses,
  getRoute,
  startRoutingServer,
} from './route-fixtures.js';

const {admin, clock, signInUser} = await startRoutingServer();

function deliverOrder(orderId, client = admin) {
  return client.post(`/orders/${orderId}/deliver`);
}

function undoDelivery(orderId, client = admin) {
  return client.post(`/orders/${orderId}/undo-delivery`);
}

async function addRoutedOrder() {
  const route = await addRouteWithStops(admin, 1);
  return {route, orderId: route.stops[0].orderIds[0]};
}

test('delivering an order answers that order', async () => {
  const {orderId} = await addRoutedOrder();

  const {body} = await deliverOrder(orderId);

  assert.deepEqual(
    [body.status, body.deliveredByName],
    ['delivered', 'Test admin'],
  );
  assert.deepEqual(body, await getOrder(admin, orderId));
});

test('delivering one order leaves the rest of its stop routed', async () => {
  const {orderIds} = (await addRouteWithSharedStop(admin)).stops[0];

  await deliverOrder(orderIds[0]);

  assert.deepEqual(await getOrderStatuses(admin, orderIds), [
    'delivered',
    'routed',
  ]);
});

test("delivering a route's last order completes it", async () => {
  const {route, orderId} = await addRoutedOrder();

  await deliverOrder(orderId);

  assert.equal((await getRoute(admin, route)).status, 'completed');
});

test('a failed stop keeps its failure while one of its orders is undelivered', async () => {
  const route = await addRouteWithSharedStop(admin);
  await failStop(admin, route.stops[0]);

  await deliverOrder(route.stops[0].orderIds[0]);

  assert.deepEqual((await getRoute(admin, route)).stopOutcomes, ['failed']);
});

test('repeating a delivery changes nothing', async () => {
  const {orderId} = await addRoutedOrder();
  const expectedOrder = await expectSuccess(deliverOrder(orderId));
  clock.advance(1000);

  assert.deepEqual((await deliverOrder(orderId)).body, expectedOrder);
});

test('undo restores the routed order', async () => {
  const {orderId} = await addRoutedOrder();
  const routedOrder = await getOrder(admin, orderId);
  await deliverOrder(orderId);

  assert.deepEqual((await undoDelivery(orderId)).body, routedOrder);
});

test('undo of an order that is not delivered changes nothing', async () => {
  const {route, orderId} = await addRoutedOrder();

  await expectSuccess(undoDelivery(orderId));

  assert.deepEqual(await getRoute(admin, route), route);
});

test('an archived order cannot be undone', async () => {
  const {orderId} = await addRoutedOrder();
  await deliverOrder(orderId);
  await archiveOrders(admin, [orderId]);

  assertError(await undoDelivery(orderId), 409, 'order_archived');
});

for (const [actionName, sendAction] of Object.entries({
  deliver: deliverOrder,
  'undo-delivery': undoDelivery,
})) {
  test(`${actionName} is refused for an unrouted order`, async () => {
    const order = await addOrder(admin);

    assertError(await sendAction(order.id), 409, 'order_not_routed');
  });

  test(`${actionName} does not find an unknown order`, async () => {
    assertError(await sendAction(randomUUID()), 404, 'not_found');
  });

  test(`${actionName} is refused on another driver's route`, async () => {
    const otherDriver = await signInUser({
      permissions: ['orders.view', 'routes.view'],
    });
    const {orderId} = await addRoutedOrder();

    assertError(
      await sendAction(orderId, otherDriver),
      403,
      'not_route_driver',
    );
  });
}
