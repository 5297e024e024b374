import {expect, test} from '../support/fixtures';
import {
  fillField,
  fillSearch,
  getButton,
  openTab,
  pressButton,
  selectRadio,
  waitForText,
} from '../support/interactions';
import {stubResponses} from '../support/stubResponses';

const LONG_NAME =
  'Abruzzo extra virgin olive oil from the hillside groves of the upper valley, early harvest, cold-pressed and unfiltered.';

async function openCatalog({page, signIn}) {
  await signIn('dana.whitlock');
  await openTab(page, 'Products');
}

test('catalog', async ({
  page,
  signIn,
  signInToApi,
  device,
  captureScreenshot,
}) => {
  await openCatalog({page, signIn});
  await page.getByRole('radio', {name: /^Inactive, \d/}).waitFor();
  await captureScreenshot('products-list');

  await selectRadio(page, /^Inactive/);
  await getButton(page, /^Reactivate/)
    .first()
    .waitFor();
  await captureScreenshot('products-inactive');

  const api = await signInToApi('dana.whitlock');
  const {items} = await api.get('/products?active=false');
  await pressButton(page, new RegExp(`^${items[0].name}, `));
  await waitForText(page, 'It can’t be ordered.');
  await captureScreenshot('products-edit-inactive');

  for (const {id} of items) {
    await api.patch(`/products/${id}`, {active: true});
  }
  await api.post('/products', {
    productCode: 'PN-0000000000-0000000000-00001',
    name: LONG_NAME,
    unit: 'Pallet of 12 drums',
    priceCents: 99999999,
  });
  await pressButton(page, 'Back');
  await waitForText(page, 'No inactive products');
  await captureScreenshot('products-inactive-empty');

  await selectRadio(page, /^Active/);
  await waitForText(page, 'Price per unit');
  await captureScreenshot('products-long-content');

  await fillSearch(page, 'zzzz');
  await waitForText(page, 'No matches');
  await captureScreenshot('products-no-results');

  await pressButton(page, 'Clear search');
  await device.updateSettings({isOnline: false});
  await expect(getButton(page, 'Add product')).toBeDisabled();
  await captureScreenshot('products-offline');
});

test('form', async ({page, signIn, signInToApi, captureScreenshot}) => {
  const api = await signInToApi('dana.whitlock');
  const [first, second] = (await api.get('/products')).items;
  await openCatalog({page, signIn});
  await pressButton(page, new RegExp(`^${first.name}, `));
  await fillField(page, 'Product ID', second.productCode);
  await pressButton(page, 'Save product');
  await waitForText(page, 'ID already in use');
  await captureScreenshot('products-edit-duplicate');

  await pressButton(page, 'Delete product');
  await captureScreenshot('products-deactivate-dialog');
  await pressButton(page, 'Deactivate');

  await pressButton(page, 'Add product');
  await captureScreenshot('products-new');
  await fillField(page, 'Price', '1,250');
  await pressButton(page, 'Save product');
  await captureScreenshot('products-new-errors');
});

test('delete without edit', async ({
  page,
  signIn,
  signInToApi,
  captureScreenshot,
}) => {
  const api = await signInToApi('dana.whitlock');
  const [user] = (await api.get('/users?q=marco')).items;
  await api.patch(`/users/${user.id}`, {permissions: ['products.delete']});
  await api.post('/products', {
    productCode: 'PN-900',
    name: 'Almond paste',
    unit: '1 kg tub',
    priceCents: 1450,
  });
  await signIn(user.username);
  await pressButton(page, /^Almond paste/);
  await getButton(page, 'Delete product').waitFor();
  await captureScreenshot('products-read-only');

  await pressButton(page, 'Delete product');
  await captureScreenshot('products-delete-dialog');
});

test('loading, failed and empty', async ({
  page,
  signIn,
  server,
  captureScreenshot,
}) => {
  const setResponse = await stubResponses(page, `${server.url}/products**`);
  await openCatalog({page, signIn});
  await captureScreenshot('products-loading');

  await setResponse({status: 500});
  await waitForText(page, 'Couldn’t load this');
  await captureScreenshot('products-failed');

  const json = {items: [], nextCursor: null, activeCount: 0, inactiveCount: 0};
  await setResponse({json});
  await pressButton(page, 'Retry');
  await waitForText(page, 'No products yet');
  await captureScreenshot('products-empty');
});
