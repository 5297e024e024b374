import {
  addOrder,
  addProduct,
  addRoute,
  expectSuccess,
  setDepot,
} from '../support/fixtures.js';

/** Returns a request line for a new product. */
export async function buildLine(client, {quantity = 1, ...product} = {}) {
  return {productId: (await addProduct(client, product)).id, quantity};
}

/** Sends `order` back as it was read, with `changes` applied. */
export function putOrder(client, order, changes) {
  return client.put(`/orders/${order.id}`, {
    buyerId: order.buyerId,
    notes: order.notes,
    lines: order.lines.map(({productId, quantity}) => ({productId, quantity})),
    version: order.version,
    ...changes,
  });
}

export function readOrder(client, {id}) {
  return expectSuccess(client.get(`/orders/${id}`));
}

/** Adds an order and moves it to `status`, on a route of its own. */
export async function addOrderWithStatus(client, status, fields) {
  const order = await addOrder(client, fields);
  if (status !== 'unrouted') {
    await setDepot(client);
    await addRoute(client, {orders: [order]});
  }
  if (status === 'delivered' || status === 'archived') {
    await expectSuccess(client.post(`/orders/${order.id}/deliver`));
  }
  if (status === 'archived') {
    await expectSuccess(client.post('/orders/archive', {ids: [order.id]}));
  }
  return readOrder(client, order);
}

export function addOrdersWithStatuses(client, statuses, fields) {
  return Promise.all(
    statuses.map(status => addOrderWithStatus(client, status, fields)),
  );
}
