import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  addBuyer,
  addLocatedBuyer,
  addOrder,
  addRoute,
  expectSuccess,
  setDepot,
} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';
import {
  addOrdersWithStatuses,
  addOrderWithStatus,
  readOrder,
} from './order-fixtures.js';

const {admin, signInUser} = await startTestServer();
const driver = await signInUser({
  displayName: 'Driver',
  permissions: ['routes.view'],
});
await setDepot(admin);

test("an order omits its buyer's contact details and notes", async () => {
  const buyer = await addBuyer(admin, {phone: '555-0100', notes: 'Private'});

  const order = await addOrder(admin, {buyerId: buyer.id});

  assert.deepEqual(order.buyer, {
    id: buyer.id,
    name: buyer.name,
    address: buyer.address,
    city: buyer.city,
    hasLocation: false,
    isDeleted: false,
  });
});

test('an archived order keeps showing its deleted buyer', async () => {
  const order = await addOrderWithStatus(admin, 'archived');

  await admin.delete(`/buyers/${order.buyerId}`);

  const {buyer} = await readOrder(admin, order);
  assert.deepEqual(buyer, {...order.buyer, isDeleted: true});
});

test('a routed order carries its route, driver and stop', async () => {
  const orders = [await addOrder(admin), await addOrder(admin)];

  const route = await addRoute(admin, {orders, driverId: driver.user.id});

  assert.deepEqual((await readOrder(admin, orders[1])).route, {
    id: route.id,
    date: route.date,
    driverId: driver.user.id,
    driverName: 'Driver',
    stopSequence: 2,
  });
});

test('each status step names its user', async () => {
  const seller = await signInUser({displayName: 'Seller', role: 'admin'});
  const order = await addOrder(seller);
  const route = await addRoute(admin, {
    orders: [order],
    driverId: driver.user.id,
  });
  await driver.post(`/routes/${route.id}/stops/${route.stops[0].id}/deliver`, {
    orderIds: [order.id],
  });

  const {createdByName, routedByName, deliveredByName, archivedByName} =
    await readOrder(admin, order);

  assert.deepEqual(
    [createdByName, routedByName, deliveredByName, archivedByName],
    ['Seller', 'Test admin', 'Driver', null],
  );
});

test('a returned order shows the failed attempt', async () => {
  const order = await addOrder(admin);
  const route = await addRoute(admin, {
    orders: [order],
    driverId: driver.user.id,
  });
  await expectSuccess(
    driver.post(
      `/routes/${route.id}/stops/${route.stops[0].id}/record-failure`,
      {orderIds: [order.id], failureReason: 'other', failureNote: 'Power cut'},
    ),
  );
  await expectSuccess(driver.post(`/routes/${route.id}/complete`));

  const [{attemptedAt, ...attempt}] = (await readOrder(admin, order))
    .deliveryAttempts;

  assert.equal(attemptedAt, new Date(attemptedAt).toISOString());
  assert.deepEqual(attempt, {
    routeId: route.id,
    routeDate: route.date,
    failureReason: 'other',
    failureNote: 'Power cut',
    attemptedByName: 'Driver',
  });
});

test('a list row is the order without its lines and attempts', async () => {
  const {lines, deliveryAttempts, ...expectedRow} = await addOrderWithStatus(
    admin,
    'archived',
  );

  const {body} = await admin.get('/orders', {buyerId: expectedRow.buyerId});

  assert.deepEqual(body.items, [expectedRow]);
});

test('the open orders are the full orders that are not archived', async testContext => {
  const {admin: client} = await startTestServer({testContext});
  const [, ...openOrders] = await addOrdersWithStatuses(client, [
    'archived',
    'unrouted',
    'routed',
    'delivered',
  ]);

  const {body} = await client.get('/orders/open');

  assert.deepEqual(
    body.items,
    openOrders.sort((a, b) => b.orderNumber - a.orderNumber),
  );
});

test('the summary counts and totals the open orders', async testContext => {
  const {admin: client} = await startTestServer({testContext});
  await addOrdersWithStatuses(
    client,
    ['unrouted', 'unrouted', 'routed', 'routed', 'delivered', 'archived'],
    {buyerId: (await addLocatedBuyer(client)).id},
  );
  const unlocatedBuyer = await addBuyer(client);
  await addOrdersWithStatuses(client, ['unrouted', 'unrouted'], {
    buyerId: unlocatedBuyer.id,
  });

  const {body} = await client.get('/orders/summary');

  assert.deepEqual(body, {
    unroutedCount: 4,
    unroutedTotalCents: '1000',
    routedCount: 3,
    routedTotalCents: '750',
    deliveredCount: 1,
    routableOrderCount: 2,
    routableStopCount: 1,
  });
});
