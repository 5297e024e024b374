import {test} from '../support/fixtures';
import {
  fillField,
  fillSearch,
  openTab,
  pressButton,
  waitForText,
} from '../support/interactions';
import {openOrder, pickProducts} from '../support/orderSteps';
import {stubResponses} from '../support/stubResponses';

const LONG_NAME =
  'The Original Fernhill and District Cooperative Wholesale Bakery, Delicatessen and Fine Cheese Emporium on Orchard Avenue';

const openGroup = (page, name) => openTab(page, new RegExp(`^${name}`));

async function readNewestOrder(api, q) {
  const {items} = await api.get(
    `/orders?${new URLSearchParams({statusGroup: 'unrouted', q})}`,
  );
  return api.get(`/orders/${items[0].id}`);
}

test('groups', async ({page, signIn, captureScreenshot}) => {
  await signIn('dana.whitlock');
  await waitForText(page, 'ready for');
  await captureScreenshot('orders-unrouted');
  await openGroup(page, 'Routed');
  await waitForText(page, 'Delivered');
  await captureScreenshot('orders-routed');

  await pressButton(page, 'Select');
  await page.getByRole('checkbox', {name: 'Routed'}).first().click();
  await captureScreenshot('orders-selection-undelivered');
  await pressButton(page, 'Select delivered');
  await page
    .getByRole('checkbox', {name: 'Delivered'})
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreenshot('orders-selection');
  await pressButton(page, /^Archive \(/);
  await openGroup(page, 'Archived');
  await captureScreenshot('orders-archived');

  await fillSearch(page, 'zucchini');
  await waitForText(page, 'No matches');
  await captureScreenshot('orders-no-results');
});

test('offline', async ({page, device, signIn, captureScreenshot}) => {
  await signIn('dana.whitlock');
  await device.waitForFirstSync();
  await device.updateSettings({isOnline: false});
  await waitForText(page, 'You’re offline');
  await captureScreenshot('orders-offline');
  await openOrder(page, 'Juniper Market');
  await captureScreenshot('orders-detail-offline');
  await pressButton(page, 'Back');
  await openGroup(page, 'Archived');
  await waitForText(page, 'Not available offline');
  await captureScreenshot('orders-archived-offline');
});

test('groups without rows', async ({
  page,
  server,
  signIn,
  captureScreenshot,
}) => {
  const setResponse = await stubResponses(page, `${server.url}/orders**`);
  await signIn('sam.okafor');
  await captureScreenshot('orders-loading');

  await setResponse({status: 500});
  await waitForText(page, 'Couldn’t load this');
  await captureScreenshot('orders-load-failed');

  await setResponse({json: {items: [], nextCursor: null}});
  await pressButton(page, 'Retry');
  await waitForText(page, 'No orders in this group.');
  await captureScreenshot('orders-empty');
});

test('detail', async ({page, signIn, captureScreenshot}) => {
  await signIn('dana.whitlock');
  await fillSearch(page, 'Wild Thyme');
  await openOrder(page, 'Wild Thyme Kitchen');
  await captureScreenshot('orders-detail-returned');
  await pressButton(page, 'Delete order');
  await captureScreenshot('orders-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, 'Clear search');
  await openGroup(page, 'Routed');
  await openOrder(page, /Routed$/);
  await captureScreenshot('orders-detail-routed');
  await pressButton(page, 'Mark delivered');
  await waitForText(page, 'Undo delivery');
  await captureScreenshot('orders-detail-delivered');
  await pressButton(page, 'Archive');
  await captureScreenshot('orders-archive');
  await pressButton(page, 'Archive order');
  await waitForText(page, /^Order #\d+ archived/);
  await captureScreenshot('orders-detail-archived');
});

test('form', async ({page, signIn, signInToApi, captureScreenshot}) => {
  await signIn('sam.okafor');
  await pressButton(page, 'New order');
  await captureScreenshot('orders-form-new');
  await pressButton(page, 'Save order');
  await captureScreenshot('orders-form-errors');

  await pressButton(page, 'Choose a buyer');
  await waitForText(page, 'Alder & Rye');
  await captureScreenshot('orders-buyer-picker');
  await fillSearch(page, 'Tin Roof');
  await pressButton(page, /^Tin Roof Coffee/);
  await waitForText(page, 'Recently ordered');
  await pickProducts(page, {
    'Cold brew coffee': 6,
    'Oat milk, 1 L': 12,
    'Salted butter': 1,
  });
  await pressButton(page, 'Clear search');
  await pressButton(page, 'Add Coconut milk');
  await captureScreenshot('orders-product-picker');
  await pressButton(page, 'Remove Coconut milk');
  await pressButton(page, 'Done');
  await fillField(
    page,
    'Notes',
    'Deliver before 10 AM. Collect the empty crates from last week.',
  );
  await captureScreenshot('orders-form');
  await pressButton(page, 'Back');
  await captureScreenshot('orders-form-discard');
  await pressButton(page, 'Keep editing');

  const api = await signInToApi('dana.whitlock');
  const [product] = (await api.get('/products?q=BV-118')).items;
  await api.patch(`/products/${product.id}`, {priceCents: 3390});
  await pressButton(page, 'Save order');
  await waitForText(page, 'Prices changed');
  await captureScreenshot('orders-price-changed');

  await api.delete(`/products/${product.id}`);
  await pressButton(page, 'Order again');
  await waitForText(page, 'Left out of this order');
  await captureScreenshot('orders-form-again');
});

test('refused save', async ({page, signIn, signInToApi, captureScreenshot}) => {
  const api = await signInToApi('dana.whitlock');
  const {id, buyerId, version, lines} = await readNewestOrder(
    api,
    'Juniper Market',
  );
  await signIn('sam.okafor');
  await openOrder(page, 'Juniper Market');
  await pressButton(page, 'Edit');
  await pressButton(page, `Increase ${lines[0].productName}`);

  await api.put(`/orders/${id}`, {
    buyerId,
    version,
    notes: 'They called to halve the order.',
    lines: lines.map(({productId, quantity}) => ({
      productId,
      quantity: Math.ceil(quantity / 2),
    })),
  });
  await pressButton(page, 'Save order');
  await waitForText(page, 'Someone else changed');
  await captureScreenshot('orders-form-changed');
  await pressButton(page, 'Review');
  await captureScreenshot('orders-form-review');

  const driver = await api.get('/me');
  await api.post('/routes', {
    date: new Date().toISOString().slice(0, 10),
    driverId: driver.id,
    stops: [{buyerId, orderIds: [id]}],
  });
  await pressButton(page, 'Replace with my version');
  await waitForText(page, 'on a route now');
  await captureScreenshot('orders-form-routed');
});

test('long content', async ({page, signIn, signInToApi, captureScreenshot}) => {
  const api = await signInToApi('dana.whitlock');
  const buyer = await api.post('/buyers', {
    name: LONG_NAME,
    address: 'Unit 14, The Old Granary, 1180 Upper Orchard Avenue',
    city: 'Fernhill',
  });
  const product = await api.post('/products', {
    productCode: 'CHEESE-CAVE-AGED-RESERVE-0042',
    name: 'Cave-aged reserve cheddar, cloth-bound, matured for thirty-six months',
    unit: 'Pallet of 48 wheels',
    priceCents: 32463,
  });
  await api.post('/orders', {
    buyerId: buyer.id,
    lines: [{productId: product.id, quantity: 3803}],
  });
  await signIn('sam.okafor');
  await waitForText(page, '$1,234,567.89');
  await captureScreenshot('orders-long-list');
  await openOrder(page, LONG_NAME);
  await captureScreenshot('orders-long-detail');
  await pressButton(page, 'Edit');
  await waitForText(page, 'Save order');
  await captureScreenshot('orders-long-form');
});
