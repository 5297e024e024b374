import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';

export const DEPOT = {lat: 37.77, lng: -122.42};

/** Returns the body of a response that must have succeeded. */
export async function expectSuccess(responsePromise) {
  const {status, body} = await responsePromise;
  assert.ok(status < 300, `Status ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function setDepot(client, {lat, lng} = DEPOT) {
  return expectSuccess(
    client.patch('/settings', {
      depotLat: lat,
      depotLng: lng,
      depotLabel: 'Depot',
    }),
  );
}

export function addBuyer(client, fields) {
  const buyer = {name: 'Corner Shop', address: '1 Main St', city: 'Fernhill'};
  return expectSuccess(client.post('/buyers', {...buyer, ...fields}));
}

export function addLocatedBuyer(client, fields) {
  return addBuyer(client, {lat: 37.78, lng: -122.41, ...fields});
}

export function addProduct(client, fields) {
  const product = {
    productCode: randomUUID().slice(0, 13),
    name: 'Olive oil',
    unit: 'tin',
    priceCents: 250,
  };
  return expectSuccess(client.post('/products', {...product, ...fields}));
}

/** Adds an order; `buyerId` and `lines` default to a new located buyer and product. */
export async function addOrder(client, {buyerId, lines, ...fields} = {}) {
  return expectSuccess(
    client.post('/orders', {
      buyerId: buyerId ?? (await addLocatedBuyer(client)).id,
      lines: lines ?? [{productId: (await addProduct(client)).id, quantity: 1}],
      ...fields,
    }),
  );
}

/** Returns the `stops` of a route request: one per buyer, in the order given. */
export function buildStops(orders) {
  const buyerIds = [...new Set(orders.map(order => order.buyerId))];
  return buyerIds.map(buyerId => ({
    buyerId,
    orderIds: orders
      .filter(order => order.buyerId === buyerId)
      .map(order => order.id),
  }));
}

/** Adds a route for `orders`. The depot must be set; the driver defaults to the client's user. */
export function addRoute(client, {orders, ...fields}) {
  return expectSuccess(
    client.post('/routes', {
      date: '2030-03-01',
      driverId: client.user.id,
      stops: buildStops(orders),
      ...fields,
    }),
  );
}
