import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  addLocatedBuyer,
  addOrder,
  addRoute,
  expectSuccess,
  setDepot,
} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';

const PRICE_FIELD = /Cents"/;
const CONTACT_DETAILS = /555-0142|Ring twice|Nora Castillo/;

const {admin, signInUser} = await startTestServer();
await setDepot(admin);
const buyer = await addLocatedBuyer(admin, {
  contactName: 'Nora Castillo',
  phone: '555-0142',
  notes: 'Ring twice',
});
const order = await addOrder(admin, {buyerId: buyer.id});
const driver = await signInUser({permissions: ['routes.view']});
const route = await addRoute(admin, {
  orders: [order],
  driverId: driver.user.id,
});

async function readJsonText(responsePromise) {
  return JSON.stringify(await expectSuccess(responsePromise));
}

for (const [description, sendRequest] of Object.entries({
  'a route': () => driver.get(`/routes/${route.id}`),
  'the list of routes': () =>
    driver.get('/routes', {date: route.date, includeStops: true}),
  'the response to a driver action': () =>
    driver.post(`/routes/${route.id}/start`),
})) {
  test(`${description} shows a routes.view user the order without amounts`, async () => {
    const jsonText = await readJsonText(sendRequest());

    assert.match(jsonText, /Olive oil/);
    assert.doesNotMatch(jsonText, PRICE_FIELD);
  });
}

test('the planner shows a routes.plan user no amounts', async () => {
  const planner = await signInUser({permissions: ['routes.plan']});
  const {id} = await addOrder(admin);

  const jsonText = await readJsonText(planner.get('/routes/routable-orders'));

  assert.ok(jsonText.includes(id));
  assert.doesNotMatch(jsonText, PRICE_FIELD);
});

for (const [description, path] of Object.entries({
  'the buyer picker': '/orders/buyer-options',
  'an order': `/orders/${order.id}`,
})) {
  test(`${description} names the buyer without contact, phone or notes`, async () => {
    const client = await signInUser({permissions: ['orders.edit']});

    const jsonText = await readJsonText(client.get(path));

    assert.ok(jsonText.includes(buyer.id));
    assert.doesNotMatch(jsonText, CONTACT_DETAILS);
  });
}
