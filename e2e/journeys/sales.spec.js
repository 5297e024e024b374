import {expect, test} from '../support/fixtures';
import {fillField, pressButton, waitForText} from '../support/interactions';
import {openOrder, pickProducts} from '../support/orderSteps';

const QUANTITIES = {
  'Sparkling water': 10,
  'Cold brew coffee': 6,
  'Espresso beans': 2,
};

test('a salesperson adds a buyer mid-order, takes the order, then repeats it', async ({
  page,
  signIn,
  signInToApi,
}) => {
  await signIn('sam.okafor');
  await pressButton(page, 'New order');
  await pressButton(page, 'Add product');
  await pickProducts(page, QUANTITIES);
  await pressButton(page, 'Done');

  await pressButton(page, 'Choose a buyer');
  await pressButton(page, 'Add buyer');
  await fillField(page, 'Name', 'Quince Canteen');
  await fillField(page, 'Address', '7 Quarry Rd');
  await fillField(page, 'City', 'Fernhill');
  await pressButton(page, 'Save buyer');
  await expect(
    page.getByRole('button', {name: 'Buyer, Quince Canteen'}),
  ).toBeVisible();

  await pressButton(page, 'Save order');
  await waitForText(page, 'Taken by Sam Okafor');
  await pressButton(page, 'Back');

  await openOrder(page, 'Quince Canteen');
  await pressButton(page, 'Order again');
  await pressButton(page, 'Save order');
  await waitForText(page, 'Taken by Sam Okafor');

  const api = await signInToApi('sam.okafor');
  const {items} = await api.get('/orders?q=Quince');
  const expectedOrder = {itemCount: 18, totalCents: 42740};
  expect(items).toMatchObject([expectedOrder, expectedOrder]);
});
