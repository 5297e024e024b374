import {fireEvent, screen} from '@testing-library/react-native';

import {addUser, backend} from '../support/backend';
import {addOrder, addProduct} from '../support/fixtures';
import {
  fillField,
  pressButton,
  pressControl,
  waitForTextToDisappear,
} from '../support/interactions';
import {goOffline, launchAppAs, waitForFirstSync} from '../support/launchApp';

const OLIVE_OIL = {
  productCode: 'PN-312',
  name: 'Olive oil',
  unit: '5 L tin',
  priceCents: 4690,
};

async function launchCatalog(
  permissions = ['products.edit', 'products.delete'],
) {
  return launchAppAs(await addUser({permissions}));
}

async function listProducts() {
  return (await backend.admin.api.get('/products')).items;
}

async function addOrderedProduct() {
  const product = await addProduct(OLIVE_OIL);
  await addOrder({lines: [{productId: product.id, quantity: 1}]});
  return product;
}

async function addInactiveProduct() {
  const product = await addOrderedProduct();
  await backend.admin.api.delete(`/products/${product.id}`);
}

async function fillNewProduct(price) {
  await pressButton('Add product');
  await fillField('Product ID', ' 0042 ');
  await fillField('Name', 'Sea salt');
  await fillField('Unit', 'Box');
  await fillField('Price', price);
}

describe('the list', () => {
  test('shows two decimals in a currency that has none by custom', async () => {
    await backend.admin.api.patch('/settings', {currencyCode: 'JPY'});
    await addProduct(OLIVE_OIL);

    await launchCatalog();

    expect(await screen.findByText('¥46.90')).toBeOnTheScreen();
    expect(screen.getByText('PN-312 · 5 L tin')).toBeOnTheScreen();
  });

  test.each(['online', 'offline'])(
    'finds a product by its ID %s',
    async connection => {
      await addProduct(OLIVE_OIL);
      await addProduct({name: 'Sea salt'});
      const phone = await launchCatalog();
      await waitForFirstSync(phone);
      if (connection === 'offline') {
        await goOffline(phone);
      }
      await screen.findByText('Sea salt');

      await fillField('Search name or ID', 'pn-31');

      await waitForTextToDisappear('Sea salt');
      expect(screen.getByText('Olive oil')).toBeOnTheScreen();
    },
  );

  test('allows no change offline', async () => {
    await addProduct(OLIVE_OIL);
    const phone = await launchCatalog();
    await screen.findByText('Olive oil');

    await goOffline(phone);

    expect(screen.getByRole('button', {name: 'Add product'})).toBeDisabled();
    expect(screen.queryByRole('button', {name: /^Olive oil/})).toBeNull();
  });

  test('reactivates a product under the Inactive filter', async () => {
    await addInactiveProduct();
    await launchCatalog();
    await pressControl('radio', 'Inactive, 1');

    await pressButton('Reactivate Olive oil');

    await pressControl('radio', 'Active, 1');
    expect(await screen.findByText('$46.90')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('saves a decimal comma as cents and keeps the zeros of the ID', async () => {
    await launchCatalog();
    await fillNewProduct('4,35');

    await pressButton('Save product');

    expect(await screen.findByText('$4.35')).toBeOnTheScreen();
    expect(await listProducts()).toMatchObject([
      {productCode: '0042', priceCents: 435},
    ]);
  });

  test.each([
    ['1,250', 'This reads two ways. Write it like 1250 or 1.25'],
    ['-1', 'A price can’t be negative'],
  ])('refuses the price %s with a message', async (price, message) => {
    await launchCatalog();
    await fillNewProduct(price);

    await pressButton('Save product');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await listProducts()).toEqual([]);
  });

  test('sends one request for a double tap on Save', async () => {
    await launchCatalog();
    await fillNewProduct('2');
    const saveButton = screen.getByRole('button', {name: 'Save product'});

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('Product saved');
    expect(backend.network.listRequests('POST /products')).toHaveLength(1);
  });

  test('keeps one product, with the later price, when a lost save is retried', async () => {
    await launchCatalog();
    await fillNewProduct('2');
    backend.network.dropResponses('POST /products');
    await pressButton('Save product');
    await screen.findByText('Not saved');
    await fillField('Price', '3');

    await pressButton('Save product');

    await screen.findByText('Product saved');
    expect(await listProducts()).toMatchObject([{priceCents: 300}]);
  });

  test('keeps a price that another user changed while the name was edited', async () => {
    const product = await addProduct(OLIVE_OIL);
    await launchCatalog();
    await pressButton(/^Olive oil/);
    await fillField('Name', 'Virgin olive oil');
    await backend.admin.api.patch(`/products/${product.id}`, {
      priceCents: 5000,
    });

    await pressButton('Save product');

    expect(
      await screen.findByRole('button', {
        name: 'Virgin olive oil, PN-312, 5 L tin, $50.00',
      }),
    ).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('removes a product that was never ordered, after a confirmation', async () => {
    await addProduct(OLIVE_OIL);
    await launchCatalog();
    await pressButton(/^Olive oil/);
    await pressButton('Delete product');

    await pressButton('Delete');

    expect(await screen.findByText('No products yet')).toBeOnTheScreen();
  });

  test('says beforehand that an ordered product is deactivated instead', async () => {
    await addOrderedProduct();
    await launchCatalog();
    await pressButton(/^Olive oil/);

    await pressButton('Delete product');

    expect(
      await screen.findByText(/deactivated instead of deleted/),
    ).toBeOnTheScreen();
    await pressButton('Deactivate');
    expect(
      await screen.findByRole('radio', {name: 'Inactive, 1'}),
    ).toBeOnTheScreen();
  });

  test('reports a deactivation when the product was ordered during the confirmation', async () => {
    const product = await addProduct(OLIVE_OIL);
    await launchCatalog();
    await pressButton(/^Olive oil/);
    await pressButton('Delete product');
    await addOrder({lines: [{productId: product.id, quantity: 1}]});

    await pressButton('Delete');

    expect(await screen.findByText('Product deactivated')).toBeOnTheScreen();
  });

  test('works with products.delete alone, which shows no form', async () => {
    await addProduct(OLIVE_OIL);
    await launchCatalog(['products.delete']);
    await pressButton(/^Olive oil/);
    await screen.findByRole('button', {name: 'Delete product'});
    expect(screen.queryByLabelText('Price')).toBeNull();

    await pressButton('Delete product');
    await pressButton('Delete');

    expect(await screen.findByText('No products yet')).toBeOnTheScreen();
  });

  test('is not offered with products.edit alone', async () => {
    await addProduct(OLIVE_OIL);
    await launchCatalog(['products.edit']);

    await pressButton(/^Olive oil/);

    expect(await screen.findByLabelText('Price')).toHaveDisplayValue('46.90');
    expect(screen.queryByText('Delete product')).toBeNull();
  });
});
