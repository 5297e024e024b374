import {screen} from '@testing-library/react-native';

import {addUser, backend} from '../support/backend';
import {addLocatedBuyer, addOrder, addProduct} from '../support/fixtures';
import {pressButton} from '../support/interactions';
import {launchAppAs} from '../support/launchApp';

/** Adds a user whose only tab is Orders. */
export function addOrderEditor() {
  return addUser({permissions: ['orders.edit'], displayName: 'Sam Sales'});
}

/** Adds "Corner Shop", "Flour" at 2.50 and "Olive oil" at 10.00. */
export async function addCatalog() {
  return {
    buyer: await addLocatedBuyer(),
    flour: await addProduct({
      name: 'Flour',
      productCode: 'FL',
      priceCents: 250,
    }),
    oil: await addProduct({
      name: 'Olive oil',
      productCode: 'OL',
      priceCents: 1000,
    }),
  };
}

/** Adds the catalog and an order of 3 Flour and 2 Olive oil. */
export async function addCatalogAndOrder(fields) {
  const {buyer, flour, oil} = await addCatalog();
  const order = await addOrder({
    buyerId: buyer.id,
    lines: [
      {productId: flour.id, quantity: 3},
      {productId: oil.id, quantity: 2},
    ],
    ...fields,
  });
  return {buyer, flour, oil, order};
}

/** Adds `count` records one at a time, so that none times out waiting for a database connection. */
export async function addRecords(count, addRecord) {
  const records = [];
  for (let index = 0; index < count; index += 1) {
    records.push(await addRecord(index));
  }
  return records;
}

export async function deliverOrders(orders) {
  for (const {id} of orders) {
    await backend.admin.api.post(`/orders/${id}/deliver`);
  }
}

/** Resolves with the open orders on the server, each as its quantities by product name. */
export async function listStoredQuantities() {
  const {items} = await backend.admin.api.get('/orders/open');
  return items
    .sort((first, second) => first.orderNumber - second.orderNumber)
    .map(({lines}) =>
      Object.fromEntries(lines.map(line => [line.productName, line.quantity])),
    );
}

export function findOrderRow({orderNumber}) {
  return screen.findByText(new RegExp(`^#${orderNumber} · `));
}

export function waitForOrderView({orderNumber}) {
  return screen.findByText(`Order #${orderNumber}`);
}

export async function openOrder(order) {
  await pressButton(new RegExp(`#${order.orderNumber} · `));
  await waitForOrderView(order);
}

/** Starts the app as an order editor, and resolves with the phone once `order` is in the form. */
export async function launchOrderEdit(order) {
  const phone = await launchAppAs(await addOrderEditor());
  await openOrder(order);
  await pressButton('Edit');
  await screen.findByText(`Edit order #${order.orderNumber}`);
  return phone;
}

async function addProductsInPicker(productNames) {
  for (const name of productNames) {
    await pressButton(`Add ${name}`);
  }
  await pressButton('Done');
}

export async function pickProducts(productNames) {
  await pressButton('Add product');
  await addProductsInPicker(productNames);
}

/** Fills an empty form with one Corner Shop order of `productNames`. */
export async function fillNewOrder(productNames) {
  await pressButton('Choose a buyer');
  await pressButton(/^Corner Shop/);
  await addProductsInPicker(productNames);
}

/** Starts the app as an order editor, and enters one Flour for Corner Shop without saving. */
export async function launchNewOrder() {
  const phone = await launchAppAs(await addOrderEditor());
  await pressButton('New order');
  await fillNewOrder(['Flour']);
  return phone;
}
