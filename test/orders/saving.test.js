import {fireEvent, screen} from '@testing-library/react-native';

import {backend} from '../support/backend';
import {addRoute} from '../support/fixtures';
import {
  fillField,
  pressButton,
  waitForTextToDisappear,
} from '../support/interactions';
import {
  addCatalog,
  addCatalogAndOrder,
  launchNewOrder,
  launchOrderEdit,
  listStoredQuantities,
  pickProducts,
} from './orderSteps';

async function saveOrder() {
  await pressButton('Save order');
  await screen.findByText(/^Taken by/);
}

async function saveAndLoseResponse(requestPattern) {
  const requestCount = backend.network.listRequests(requestPattern).length;
  backend.network.dropResponses(requestPattern);
  await pressButton('Save order');
  await screen.findByText(/^Can’t reach the server/);
  expect(backend.network.listRequests(requestPattern)).toHaveLength(
    requestCount + 1,
  );
}

test('a double tap on Save makes one order', async () => {
  await addCatalog();
  await launchNewOrder();
  const saveButton = screen.getByRole('button', {name: 'Save order'});

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText(/^Taken by/);
  expect(await listStoredQuantities()).toEqual([{Flour: 1}]);
});

describe('after a lost response', () => {
  beforeEach(async () => {
    await addCatalog();
    await launchNewOrder();
    await saveAndLoseResponse('POST /orders');
  });

  test('saving again makes one order', async () => {
    await saveOrder();

    expect(await listStoredQuantities()).toEqual([{Flour: 1}]);
  });

  test('a change made in between is kept', async () => {
    await fillField('Quantity of Flour', '5');

    await saveOrder();

    expect(await listStoredQuantities()).toEqual([{Flour: 5}]);
  });

  test.each([7, 1])(
    'and a second one for the change, the last quantity (%i) is kept',
    async quantity => {
      await fillField('Quantity of Flour', '5');
      await saveAndLoseResponse('PUT /orders');
      await fillField('Quantity of Flour', String(quantity));

      await saveOrder();

      expect(await listStoredQuantities()).toEqual([{Flour: quantity}]);
    },
  );
});

describe('when someone else changed the order', () => {
  beforeEach(async () => {
    const {order, oil} = await addCatalogAndOrder();
    await launchOrderEdit(order);
    await fillField('Quantity of Flour', '5');
    await backend.admin.api.put(`/orders/${order.id}`, {
      buyerId: order.buyerId,
      version: order.version,
      lines: [{productId: oil.id, quantity: 9}],
    });
    await pressButton('Save order');
    await screen.findByText(
      'Someone else changed this order while you were editing.',
    );
  });

  test('the input and their change are both kept', async () => {
    expect(screen.getByLabelText('Quantity of Flour')).toHaveDisplayValue('5');
    expect(await listStoredQuantities()).toEqual([{'Olive oil': 9}]);
  });

  test('their version can be reviewed and replaced', async () => {
    await pressButton('Review');
    await screen.findByText('OL · 9 × $10.00');

    await pressButton('Replace with my version');

    await screen.findByText('FL · 5 × $2.50');
    expect(await listStoredQuantities()).toEqual([{Flour: 5, 'Olive oil': 2}]);
  });

  test('their version can be kept', async () => {
    await pressButton('Review');

    await pressButton('Keep this version');

    await screen.findByText(/^Taken by/);
    expect(await screen.findByText('OL · 9 × $10.00')).toBeOnTheScreen();
  });
});

test('when the order was just routed, the input is kept and the additions can be a new order', async () => {
  const {order} = await addCatalogAndOrder();
  await launchOrderEdit(order);
  await fillField('Quantity of Flour', '5');
  await addRoute({orders: [order]});

  await pressButton('Save order');

  await screen.findByText(
    /^This order is on a route now, so it can’t be changed\./,
  );
  expect(screen.getByLabelText('Quantity of Flour')).toHaveDisplayValue('5');
  await pressButton('New order');
  await screen.findByText('Total · 2 items');
  await saveOrder();
  expect(await listStoredQuantities()).toEqual([
    {Flour: 3, 'Olive oil': 2},
    {Flour: 2},
  ]);
});

test('when the order was deleted, the input can be a new order', async () => {
  const {order} = await addCatalogAndOrder();
  await launchOrderEdit(order);
  await fillField('Quantity of Flour', '5');
  await backend.admin.api.delete(`/orders/${order.id}`);

  await pressButton('Save order');
  await pressButton('New order');
  await waitForTextToDisappear(`Edit order #${order.orderNumber}`);
  await saveOrder();

  expect(await listStoredQuantities()).toEqual([{Flour: 5, 'Olive oil': 2}]);
});

test('a product that was just withdrawn is named and can be removed', async () => {
  const {flour} = await addCatalog();
  await launchNewOrder();
  await pickProducts(['Olive oil']);
  await backend.admin.api.delete(`/products/${flour.id}`);

  await pressButton('Save order');
  await screen.findByText('No longer sold: Flour.');
  await pressButton('Remove');
  await saveOrder();

  expect(await listStoredQuantities()).toEqual([{'Olive oil': 1}]);
});

test('a buyer that was just deleted is named at its field', async () => {
  const {buyer} = await addCatalog();
  await launchNewOrder();
  await backend.admin.api.delete(`/buyers/${buyer.id}`);

  await pressButton('Save order');

  expect(
    await screen.findByText('This buyer was deleted. Choose another one.'),
  ).toBeOnTheScreen();
});
