import {expect, test} from '../support/fixtures';

const LONG_NAME =
  'Abruzzo extra virgin olive oil from the hillside groves of the upper valley, early harvest, cold-pressed and unfiltered.';

const getButton = (page, name) => page.getByRole('button', {name});

async function openCatalog({page, signIn}) {
  await signIn('dana.whitlock');
  await page.getByRole('tab', {name: 'Products'}).click();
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

  await page.getByRole('radio', {name: /^Inactive/}).click();
  await getButton(page, /^Reactivate/)
    .first()
    .waitFor();
  await captureScreenshot('products-inactive');

  const api = await signInToApi('dana.whitlock');
  const {items} = await api.get('/products?active=false');
  await getButton(page, `${items[0].name}, ${items[0].productCode}`).click();
  await page.getByText('It can’t be ordered.').waitFor();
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
  await getButton(page, 'Back').click();
  await page.getByText('No inactive products').waitFor();
  await captureScreenshot('products-inactive-empty');

  await page.getByRole('radio', {name: /^Active/}).click();
  await page.getByText('Price per unit').waitFor();
  await captureScreenshot('products-long-content');

  await page.getByLabel('Search name or ID').fill('zzzz');
  await page.getByText('No matches').waitFor();
  await captureScreenshot('products-no-results');

  await getButton(page, 'Clear search').click();
  await device.updateSettings({isOnline: false});
  await expect(getButton(page, 'Add product')).toBeDisabled();
  await captureScreenshot('products-offline');
});

test('form', async ({page, signIn, signInToApi, captureScreenshot}) => {
  const api = await signInToApi('dana.whitlock');
  const [first, second] = (await api.get('/products')).items;
  await openCatalog({page, signIn});
  await getButton(page, `${first.name}, ${first.productCode}`).click();
  await page.getByLabel('Product ID').fill(second.productCode);
  await getButton(page, 'Save product').click();
  await page.getByText('ID already in use').waitFor();
  await captureScreenshot('products-edit-duplicate');

  await getButton(page, 'Delete product').click();
  await captureScreenshot('products-deactivate-dialog');
  await getButton(page, 'Deactivate').click();

  await getButton(page, 'Add product').click();
  await captureScreenshot('products-new');
  await page.getByLabel('Price', {exact: true}).fill('1,250');
  await getButton(page, 'Save product').click();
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
  await getButton(page, /^Almond paste/).click();
  await getButton(page, 'Delete product').waitFor();
  await captureScreenshot('products-read-only');

  await getButton(page, 'Delete product').click();
  await captureScreenshot('products-delete-dialog');
});

test('loading, failed and empty', async ({
  page,
  signIn,
  server,
  captureScreenshot,
}) => {
  const productRequests = `${server.url}/products**`;
  const pendingRoutes = [];
  await page.route(productRequests, route => pendingRoutes.push(route));
  await openCatalog({page, signIn});
  await captureScreenshot('products-loading');

  const headers = {'access-control-allow-origin': '*'};
  await Promise.all(
    pendingRoutes.map(route => route.fulfill({status: 500, headers})),
  );
  await page.getByText('Couldn’t load this').waitFor();
  await captureScreenshot('products-failed');

  const json = {items: [], nextCursor: null, activeCount: 0, inactiveCount: 0};
  await page.route(productRequests, route => route.fulfill({json, headers}));
  await getButton(page, 'Retry').click();
  await page.getByText('No products yet').waitFor();
  await captureScreenshot('products-empty');
});
