import assert from 'node:assert/strict';
import {test} from 'node:test';
import {gunzipSync} from 'node:zlib';
import {
  addOrders,
  archiveOrders,
  completeRoute,
  deliverStop,
  getOrder,
  putRoute,
  startRoutingServer,
} from '../routes/route-fixtures.js';
import {addRoute, expectSuccess} from '../support/fixtures.js';

const {admin, driver, server} = await startRoutingServer();

async function listOpenOrders() {
  return (await expectSuccess(admin.get('/orders/open'))).items;
}

/** Adds a route of two orders and an unrouted one, and has the server cache all three. */
async function addCachedOrders() {
  const [unroutedOrder, ...orders] = await addOrders(admin, 3);
  const route = await addRoute(admin, {orders, driverId: driver.user.id});
  await listOpenOrders();
  return {route, routedOrder: orders[0], unroutedOrder};
}

for (const [description, sendChange] of Object.entries({
  'a delivery': ({route}) => deliverStop(driver, route.stops[0]),
  'a completed route': ({route}) => completeRoute(driver, route),
  'reordered stops': ({route}) =>
    putRoute(admin, route, {stops: route.stops.toReversed()}),
  'another driver': ({route}) =>
    admin.put(`/routes/${route.id}/driver`, {driverId: admin.user.id}),
  'a renamed driver': () =>
    admin.patch(`/users/${driver.user.id}`, {displayName: 'Marco Ruiz'}),
  'a renamed buyer': ({routedOrder}) =>
    admin.patch(`/buyers/${routedOrder.buyerId}`, {name: 'Quay Deli'}),
})) {
  test(`the open orders show ${description} at once`, async () => {
    const records = await addCachedOrders();
    const {id} = records.routedOrder;

    await expectSuccess(sendChange(records));

    assert.deepEqual(
      (await listOpenOrders()).find(order => order.id === id),
      await getOrder(admin, id),
    );
  });
}

test('the open orders show edited lines at once', async () => {
  const {id, buyerId, version, lines} = (await addCachedOrders()).unroutedOrder;

  const editedOrder = await expectSuccess(
    admin.put(`/orders/${id}`, {
      buyerId,
      version,
      lines: [{productId: lines[0].productId, quantity: 7}],
    }),
  );

  assert.deepEqual(
    (await listOpenOrders()).find(order => order.id === id),
    editedOrder,
  );
});

test('an archived order leaves the open orders at once', async () => {
  const {route, routedOrder} = await addCachedOrders();
  await deliverStop(driver, route.stops[0]);
  const earlierOrders = await listOpenOrders();

  await archiveOrders(admin, [routedOrder.id]);

  assert.deepEqual(
    await listOpenOrders(),
    earlierOrders.filter(order => order.id !== routedOrder.id),
  );
});

test('each of several concurrent writers finds its own order', async () => {
  const results = await Promise.all(
    Array.from({length: 8}, async () => {
      const [{id}] = await addOrders(admin, 1);
      return (await listOpenOrders()).some(order => order.id === id);
    }),
  );

  assert.deepEqual(results, Array(8).fill(true));
});

test('a client that accepts gzip receives the same orders compressed', async () => {
  const {headers, rawPayload} = await server.inject({
    url: '/orders/open',
    headers: {
      authorization: `Bearer ${admin.getAccessToken()}`,
      'accept-encoding': 'br, gzip',
    },
  });

  assert.equal(headers['content-encoding'], 'gzip');
  assert.deepEqual(
    JSON.parse(gunzipSync(rawPayload)).items,
    await listOpenOrders(),
  );
});
