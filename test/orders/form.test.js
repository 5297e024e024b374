import {fireEvent, screen} from '@testing-library/react-native';
import fc from 'fast-check';

import {FIELD_LIMITS} from '../../src/constants/fieldLimits';
import {
  calculateLineCents,
  calculateOrderTotals,
} from '../../src/utils/orderTotals';
import {backend} from '../support/backend';
import {addLocatedBuyer, addOrder, addProduct} from '../support/fixtures';
import {fillField, pressButton} from '../support/interactions';
import {goOffline, launchAppAs} from '../support/launchApp';
import {
  addCatalog,
  addCatalogAndOrder,
  addOrderEditor,
  addRecords,
  launchNewOrder,
  launchOrderEdit,
  listStoredQuantities,
  pickProducts,
} from './orderSteps';

const SEED = 20270114;

test('a user with only orders.edit completes an order, with no Buyers or Products tab', async () => {
  await addCatalog();
  await launchNewOrder();
  await pickProducts(['Olive oil']);
  await fillField('Quantity of Flour', '12');
  await fillField('Notes', 'Side door');

  await pressButton('Save order');

  await screen.findByText('Taken by Sam Sales');
  expect(screen.getByText('Side door')).toBeOnTheScreen();
  expect(await listStoredQuantities()).toEqual([{Flour: 12, 'Olive oil': 1}]);
  await pressButton('Back');
  await screen.findByRole('tab', {name: 'Orders'});
  expect(
    screen.queryByRole('tab', {name: /^(Buyers|Products)$/}),
  ).not.toBeOnTheScreen();
});

test('saving an empty form names what is missing', async () => {
  await launchAppAs(await addOrderEditor());
  await pressButton('New order');

  await pressButton('Save order');

  expect(
    await screen.findByText('Choose who this order is for'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Add at least one product')).toBeOnTheScreen();
});

test('the picker lists the buyer’s recent products first, and each product once', async () => {
  const {buyer, oil} = await addCatalog();
  await addOrder({
    buyerId: buyer.id,
    lines: [{productId: oil.id, quantity: 1}],
  });
  await launchNewOrder();

  await pressButton('Add product');

  await screen.findByText('Recently ordered');
  const texts = screen.getAllByText(
    /^(Recently ordered|Other products|Flour|Olive oil)$/,
  );
  expect(texts.map(text => text.props.children)).toEqual([
    'Recently ordered',
    'Olive oil',
    'Other products',
    'Flour',
  ]);
});

test('leaving a changed form asks first', async () => {
  const {order} = await addCatalogAndOrder();
  await launchOrderEdit(order);
  await pressButton('Increase Flour');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Quantity of Flour')).toHaveDisplayValue(
    '4',
  );
});

test('losing the connection disables Save and keeps the input', async () => {
  const {order} = await addCatalogAndOrder();
  const phone = await launchOrderEdit(order);
  await pressButton('Increase Flour');

  await goOffline(phone);

  expect(screen.getByRole('button', {name: 'Save order'})).toBeDisabled();
  expect(screen.getByLabelText('Quantity of Flour')).toHaveDisplayValue('4');
});

describe('amounts', () => {
  test('the app and the server agree on every amount, for any lines within the limits', async () => {
    const {priceCents, quantity, orderLineCount} = FIELD_LIMITS;
    const buyer = await addLocatedBuyer();
    const prices = fc.sample(fc.integer({min: 0, max: priceCents}), {
      seed: SEED,
      numRuns: orderLineCount,
    });
    const products = await addRecords(orderLineCount, index =>
      addProduct({priceCents: prices[index]}),
    );
    const anyLines = fc.uniqueArray(
      fc.record({
        product: fc.constantFrom(...products),
        quantity: fc.integer({min: 1, max: quantity}),
      }),
      {
        selector: line => line.product.id,
        minLength: 1,
        maxLength: orderLineCount,
        size: 'max',
      },
    );
    const largestLines = products.map(product => ({product, quantity}));

    await fc.assert(
      fc.asyncProperty(anyLines, async lines => {
        const order = await addOrder({
          buyerId: buyer.id,
          lines: lines.map(line => ({
            productId: line.product.id,
            quantity: line.quantity,
          })),
        });

        const formLines = lines.map(line => ({
          ...line,
          unitPriceCents: line.product.priceCents,
        }));
        expect(order).toMatchObject(calculateOrderTotals(formLines));
        expect(order.lines.map(line => line.lineCents)).toEqual(
          formLines.map(calculateLineCents),
        );
      }),
      {seed: SEED, numRuns: 30, examples: [[largestLines]]},
    );
  });

  test('after an edit the form, the detail and the list show the new total', async () => {
    const {order} = await addCatalogAndOrder();
    await launchOrderEdit(order);

    await fillField('Quantity of Olive oil', '100');
    await screen.findByText('$1,007.50');
    await pressButton('Save order');

    await screen.findByText('OL · 100 × $10.00');
    expect(screen.getByText('$1,007.50')).toBeOnTheScreen();
    await pressButton('Back');
    await screen.findByText(/ · 103 items$/);
    expect(screen.getByText('$1,007.50')).toBeOnTheScreen();
  });

  test('a stored line keeps its price, even when it is removed and added again', async () => {
    const {order, flour} = await addCatalogAndOrder();
    await backend.admin.api.patch(`/products/${flour.id}`, {priceCents: 999});
    await launchOrderEdit(order);

    await fillField('Quantity of Flour', '1');
    await pressButton('Remove Flour');
    await pickProducts(['Flour']);
    await screen.findByText('$22.50');
    await pressButton('Save order');

    expect(await screen.findByText('FL · 1 × $2.50')).toBeOnTheScreen();
  });

  test('an order that holds a deactivated product can be edited', async () => {
    const {order, flour} = await addCatalogAndOrder();
    await backend.admin.api.delete(`/products/${flour.id}`);
    await launchOrderEdit(order);

    await pressButton('Increase Flour');
    await pressButton('Save order');

    expect(await screen.findByText('FL · 4 × $2.50')).toBeOnTheScreen();
  });

  test('a price that changed while the form was open is named after saving', async () => {
    const {flour} = await addCatalog();
    await launchNewOrder();
    await backend.admin.api.patch(`/products/${flour.id}`, {priceCents: 275});

    await pressButton('Save order');

    expect(
      await screen.findByText('Flour is $2.75, not $2.50.'),
    ).toBeOnTheScreen();
  });
});

test('changing one quantity of a 200-line order renders only that line and the total', async () => {
  const products = await addRecords(FIELD_LIMITS.orderLineCount, () =>
    addProduct({priceCents: 100}),
  );
  await launchOrderEdit(
    await addOrder({
      lines: products.map(({id}) => ({productId: id, quantity: 1})),
    }),
  );
  // An input's `onBlur` is a new function each time that its component renders.
  const listInputs = () => screen.getAllByLabelText(/^(Quantity of|Notes$)/);
  const inputs = listInputs();
  // The first change also turns on the question before leaving, which renders the frame.
  fireEvent.changeText(inputs[0], '2');
  await screen.findByText('$201.00');
  const handlersBefore = listInputs().map(input => input.props.onBlur);

  fireEvent.changeText(inputs[100], '50');

  await screen.findByText('$250.00');
  const renderedLabels = listInputs()
    .filter((input, index) => input.props.onBlur !== handlersBefore[index])
    .map(input => input.props.accessibilityLabel);
  expect(renderedLabels).toEqual([`Quantity of ${products[100].name}`]);
});
