// PostgreSQL serializes the records of a list, and Fastify a single record.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  addBuyer,
  addOrder,
  addProduct,
  addRoute,
  expectSuccess,
  setDepot,
} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';

const ESCAPED_TEXT = 'Café "Nord" \\ \t\u2028 🍋';

const {admin} = await startTestServer();

async function findListItem(url, id) {
  const {items} = await expectSuccess(admin.get(url));
  return items.find(item => item.id === id);
}

const BUYER_FIELDS = {name: ESCAPED_TEXT, lat: 0.1 + 0.2, lng: -1e-7};

test('a buyer in /buyers equals the single record', async () => {
  const {hasOpenOrders, locationCapturedByName, ...expectedBuyer} =
    await addBuyer(admin, BUYER_FIELDS);

  assert.deepEqual(
    await findListItem('/buyers', expectedBuyer.id),
    expectedBuyer,
  );
});

test('a buyer in /buyers/changes equals the single record', async () => {
  const {hasOpenOrders, ...expectedBuyer} = await addBuyer(admin, BUYER_FIELDS);

  assert.deepEqual(
    await findListItem('/buyers/changes', expectedBuyer.id),
    expectedBuyer,
  );
});

for (const url of ['/products', '/products/changes']) {
  test(`a product in ${url} equals the single record`, async () => {
    const {hasOrderLines, ...expectedProduct} = await addProduct(admin, {
      name: ESCAPED_TEXT,
    });

    assert.deepEqual(
      await findListItem(url, expectedProduct.id),
      expectedProduct,
    );
  });
}

test('a list is sent as JSON in UTF-8', async () => {
  const {headers} = await admin.get('/buyers');

  assert.equal(headers['content-type'], 'application/json; charset=utf-8');
});

test('a list keeps text whose every character takes three bytes', async () => {
  const notes = '東'.repeat(2000);
  const {id} = await addBuyer(admin, {notes});

  assert.equal((await findListItem('/buyers', id)).notes, notes);
});

test('an order in /orders equals the single record', async () => {
  await setDepot(admin);
  const order = await addOrder(admin, {notes: ESCAPED_TEXT});
  await addRoute(admin, {orders: [order]});

  const {lines, deliveryAttempts, ...expectedOrder} = await expectSuccess(
    admin.get(`/orders/${order.id}`),
  );

  assert.deepEqual(await findListItem('/orders', order.id), expectedOrder);
});
