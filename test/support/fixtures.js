import groupBy from 'lodash/groupBy';

import {backend} from './backend';

let productCount = 0;

/** The test organization's time zone is UTC. */
export function getToday() {
  return new Date().toISOString().slice(0, 10);
}

export function addBuyer(fields) {
  const buyer = {name: 'Corner Shop', address: '1 Main St', city: 'Fernhill'};
  return backend.admin.api.post('/buyers', {...buyer, ...fields});
}

export function addLocatedBuyer(fields) {
  return addBuyer({lat: 37.78, lng: -122.41, ...fields});
}

export function addProduct(fields) {
  productCount += 1;
  return backend.admin.api.post('/products', {
    productCode: `P-${productCount}`,
    name: `Product ${productCount}`,
    unit: 'case',
    priceCents: 250,
    ...fields,
  });
}

/** `buyerId` and `lines` default to a new located buyer and a new product. */
export async function addOrder({buyerId, lines, ...fields} = {}) {
  return backend.admin.api.post('/orders', {
    buyerId: buyerId ?? (await addLocatedBuyer()).id,
    lines: lines ?? [{productId: (await addProduct()).id, quantity: 1}],
    ...fields,
  });
}

/** Adds one order for each of `buyerNames`, at locations further and further east. */
export async function addOrdersForBuyers(buyerNames) {
  const orders = [];
  for (const [index, name] of buyerNames.entries()) {
    const buyer = await addLocatedBuyer({name, lng: -122.41 + index / 100});
    orders.push(await addOrder({buyerId: buyer.id}));
  }
  return orders;
}

/** Adds a route with the stops in the order of `orders`: today's, the admin's by default. */
export function addRoute({orders, ...fields}) {
  const stops = Object.entries(groupBy(orders, 'buyerId')).map(
    ([buyerId, buyerOrders]) => ({
      buyerId,
      orderIds: buyerOrders.map(order => order.id),
    }),
  );
  return backend.admin.api.post('/routes', {
    date: getToday(),
    driverId: backend.admin.id,
    stops,
    ...fields,
  });
}
