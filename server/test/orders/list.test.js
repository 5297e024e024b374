import assert from 'node:assert/strict';
import {test} from 'node:test';
import {listOrders} from '../../src/modules/orders/list-repository.js';
import {assertError} from '../support/assert-error.js';
import {
  addLocatedBuyer,
  addOrder,
  addRoute,
  expectSuccess,
} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';
import {addOrdersWithStatuses, addOrderWithStatus} from './order-fixtures.js';

const {admin, database} = await startTestServer();

function getNumbers(orders) {
  return orders.map(order => order.orderNumber);
}

async function listAllPages(query) {
  const {items, nextCursor} = await expectSuccess(admin.get('/orders', query));
  return nextCursor
    ? [...items, ...(await listAllPages({...query, cursor: nextCursor}))]
    : items;
}

async function addOrderForBuyer(name, status = 'unrouted') {
  const buyer = await addLocatedBuyer(admin, {name});
  return addOrderWithStatus(admin, status, {buyerId: buyer.id});
}

for (const [statusGroup, expectedStatuses] of [
  ['unrouted', ['unrouted']],
  ['routed', ['delivered', 'routed']],
  ['archived', ['archived']],
]) {
  test(`the ${statusGroup} group holds ${expectedStatuses.join(' and ')} orders`, async () => {
    const {id: buyerId} = await addLocatedBuyer(admin);
    await addOrdersWithStatuses(
      admin,
      ['unrouted', 'routed', 'delivered', 'archived'],
      {buyerId},
    );

    const orders = await listAllPages({statusGroup, buyerId});

    assert.deepEqual(
      orders.map(order => order.status).sort(),
      expectedStatuses,
    );
  });
}

test("without a group, a buyer's orders are paged newest first", async () => {
  const {id: buyerId} = await addLocatedBuyer(admin);
  const orders = [
    await addOrderWithStatus(admin, 'archived', {buyerId}),
    await addOrderWithStatus(admin, 'unrouted', {buyerId}),
    await addOrderWithStatus(admin, 'routed', {buyerId}),
  ];

  const listedOrders = await listAllPages({buyerId, limit: 2});

  assert.deepEqual(getNumbers(listedOrders), getNumbers(orders).reverse());
});

for (const status of ['unrouted', 'archived']) {
  test(`a search of ${status} orders pages across buyers, newest first`, async () => {
    const buyers = await Promise.all(
      [0, 1, 2, 3].map(() => addLocatedBuyer(admin, {name: `Deli ${status}`})),
    );
    const orders = [];
    for (const index of [0, 1, 2, 3, 1, 0, 0, 0, 2]) {
      const buyerId = buyers[index].id;
      orders.unshift(await addOrderWithStatus(admin, status, {buyerId}));
    }

    const query = {statusGroup: status, q: 'deli', limit: 2};

    assert.deepEqual(getNumbers(await listAllPages(query)), getNumbers(orders));
  });
}

test('a search of the archive finds matches behind newer orders', async () => {
  const oldOrder = await addOrderForBuyer('Harbor Pantry', 'archived');
  await addOrdersWithStatuses(admin, ['archived', 'archived']);
  const newOrder = await addOrderForBuyer('Hill Pantry', 'archived');

  const query = {statusGroup: 'archived', q: 'pantry', limit: 1};

  assert.deepEqual(
    getNumbers(await listAllPages(query)),
    getNumbers([newOrder, oldOrder]),
  );
});

for (const [q, name] of [
  ['cafe', 'Blue Heron Café'],
  ['market JUNIPER', 'Juniper Market'],
  ["o'brien", 'O’Brien Foods'],
  ['2329', 'Mart 2329'],
  ['%', '100% Juice'],
  ['zi', 'Zinc Bar'],
]) {
  test(`"${q}" finds only the order of ${name}`, async () => {
    const order = await addOrderForBuyer(name);
    await addOrder(admin);

    assert.deepEqual(getNumbers(await listAllPages({q})), [order.orderNumber]);
  });
}

for (const prefix of ['', '#']) {
  test(`a number with the prefix "${prefix}" finds its order`, async () => {
    const {orderNumber} = await addOrder(admin);

    const orders = await listAllPages({q: `${prefix}${orderNumber}`});

    assert.deepEqual(getNumbers(orders), [orderNumber]);
  });
}

test('a number finds no order of another group', async () => {
  const {orderNumber} = await addOrder(admin);

  assert.deepEqual(
    await listAllPages({q: String(orderNumber), statusGroup: 'archived'}),
    [],
  );
});

test('an order that matches by number and by name is listed once', async () => {
  const {orderNumber, buyerId} = await addOrder(admin);
  await admin.patch(`/buyers/${buyerId}`, {name: `Store ${orderNumber}`});

  const orders = await listAllPages({q: String(orderNumber)});

  assert.deepEqual(getNumbers(orders), [orderNumber]);
});

test("a deleted buyer's archived order is found by name", async () => {
  const order = await addOrderForBuyer('Former Kiosk', 'archived');
  await admin.delete(`/buyers/${order.buyerId}`);

  const orders = await listAllPages({q: 'kiosk', statusGroup: 'archived'});

  assert.deepEqual(getNumbers(orders), [order.orderNumber]);
});

test('a number beyond the integer range finds nothing', async () => {
  assert.deepEqual(await listAllPages({q: '4155550142'}), []);
});

test('a cursor that holds no order number is refused', async () => {
  const cursor = Buffer.from('text').toString('base64url');

  assertError(await admin.get('/orders', {cursor}), 400, 'validation_failed');
});

test('an order that leaves the group while a page is read is omitted, and paging continues', async testContext => {
  const {id: buyerId} = await addLocatedBuyer(admin);
  const olderOrder = await addOrder(admin, {buyerId});
  const newerOrder = await addOrder(admin, {buyerId});
  const query = {statusGroup: 'unrouted', buyerId, limit: 1};
  const queryRows = testContext.mock.fn(database.queryRows);
  queryRows.mock.mockImplementationOnce(async statement => {
    const rows = await database.queryRows(statement);
    await addRoute(admin, {orders: [newerOrder]});
    return rows;
  });

  const {items, nextCursor} = await listOrders({queryRows}, query);

  assert.deepEqual(items, []);
  const laterOrders = await listAllPages({...query, cursor: nextCursor});
  assert.deepEqual(getNumbers(laterOrders), [olderOrder.orderNumber]);
});
