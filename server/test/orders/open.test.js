import assert from 'node:assert/strict';
import {test} from 'node:test';
import {gunzipSync} from 'node:zlib';
import sql from 'sql-template-tag';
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
import {waitUntil} from '../support/wait-until.js';

const {admin, driver, database, server} = await startRoutingServer();

function readOpenOrders(cursor) {
  return expectSuccess(admin.get('/orders/open', cursor && {cursor}));
}

async function listOpenOrders(cursor) {
  return (await readOpenOrders(cursor)).items;
}

/** Any transaction that is open on the PostgreSQL server holds the cursor back. */
async function readCurrentCursor() {
  let cursor;
  await waitUntil(async () => {
    cursor = (await readOpenOrders(cursor)).nextCursor;
    return (await listOpenOrders(cursor)).length === 0;
  }, 'Unchanged orders are still sent');
  return cursor;
}

/** Adds a route of two orders and an unrouted one. `cursor` is past all three. */
async function addSyncedOrders() {
  const [unroutedOrder, ...orders] = await addOrders(admin, 3);
  const route = await addRoute(admin, {orders, driverId: driver.user.id});
  const cursor = await readCurrentCursor();
  return {route, routedOrder: orders[0], unroutedOrder, cursor};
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
  test(`the changes since a cursor show ${description}`, async () => {
    const records = await addSyncedOrders();
    const {id} = records.routedOrder;

    await expectSuccess(sendChange(records));

    assert.deepEqual(
      (await listOpenOrders(records.cursor)).find(order => order.id === id),
      await getOrder(admin, id),
    );
  });
}

test('the changes since a cursor show edited lines', async () => {
  const {unroutedOrder, cursor} = await addSyncedOrders();
  const {id, buyerId, version, lines} = unroutedOrder;

  const editedOrder = await expectSuccess(
    admin.put(`/orders/${id}`, {
      buyerId,
      version,
      lines: [{productId: lines[0].productId, quantity: 7}],
    }),
  );

  assert.deepEqual(
    (await listOpenOrders(cursor)).find(order => order.id === id),
    editedOrder,
  );
});

test('an archived order leaves the open orders at once', async () => {
  const {route, routedOrder} = await addSyncedOrders();
  await deliverStop(driver, route.stops[0]);
  const earlierOrders = await listOpenOrders();

  await archiveOrders(admin, [routedOrder.id]);

  assert.deepEqual(
    await listOpenOrders(),
    earlierOrders.filter(order => order.id !== routedOrder.id),
  );
});

test('a deleted order leaves orderNumbers', async () => {
  const {unroutedOrder, cursor} = await addSyncedOrders();
  const {orderNumbers} = await readOpenOrders(cursor);

  await admin.delete(`/orders/${unroutedOrder.id}`);

  assert.deepEqual(
    (await readOpenOrders(cursor)).orderNumbers,
    orderNumbers.filter(number => number !== unroutedOrder.orderNumber),
  );
});

test('only the orders that changed since the cursor are sent', async () => {
  const {cursor} = await addSyncedOrders();

  const newOrders = await addOrders(admin, 1);

  assert.deepEqual(await listOpenOrders(cursor), newOrders);
});

test('a write that commits after a later one is not missed', async () => {
  const {unroutedOrder} = await addSyncedOrders();

  const cursor = await database.runTransaction(async transaction => {
    await transaction.execute(
      sql`UPDATE orders SET notes = 'Late' WHERE id = ${unroutedOrder.id}`,
    );
    await addOrders(admin, 1);
    return (await readOpenOrders()).nextCursor;
  });

  const orders = await listOpenOrders(cursor);
  assert.equal(orders.find(({id}) => id === unroutedOrder.id).notes, 'Late');
});

test('a cursor that is ahead of the database gets every order', async () => {
  const {cursor} = await addSyncedOrders();

  const orders = await listOpenOrders(cursor.replace(/^\d+/, '9'.repeat(15)));

  assert.deepEqual(orders, await listOpenOrders());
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
