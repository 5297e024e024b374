import {screen} from '@testing-library/react-native';

import {addUser, backend} from '../support/backend';
import {addRoute} from '../support/fixtures';
import {openTab, pressButton} from '../support/interactions';
import {launchAppAs} from '../support/launchApp';
import {
  addCatalogAndOrder,
  addOrderEditor,
  deliverOrders,
  listStoredQuantities,
  openOrder,
  waitForOrderView,
} from './orderSteps';

function addDriver() {
  return addUser({
    permissions: ['orders.view', 'routes.view'],
    displayName: 'Dee Driver',
  });
}

async function launchRoutedOrder(user, order) {
  await launchAppAs(user);
  await openTab(/^Routed/);
  await openOrder(order);
}

async function readStoredStatus({id}) {
  return (await backend.admin.api.get(`/orders/${id}`)).status;
}

describe('delivery', () => {
  test('the route’s driver marks an order delivered, and the steps say who and when', async () => {
    const {order} = await addCatalogAndOrder();
    const driver = await addDriver();
    await addRoute({orders: [order], driverId: driver.id});
    await launchRoutedOrder(driver, order);

    await pressButton('Mark delivered');

    expect(
      await screen.findByLabelText(/^Delivered today at .+ by Dee Driver$/),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Routed today at .+ by Test Admin$/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Archived: not yet')).toBeOnTheScreen();
  });

  test('another driver sees the route but cannot mark the order delivered', async () => {
    const {order} = await addCatalogAndOrder();
    await addRoute({orders: [order]});

    await launchRoutedOrder(await addDriver(), order);

    expect(
      screen.getByRole('button', {name: /^Stop 1 on Test Admin’s route today/}),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Mark delivered')).not.toBeOnTheScreen();
  });

  test('Undo returns a delivered order to routed', async () => {
    const {order} = await addCatalogAndOrder();
    await addRoute({orders: [order]});
    await deliverOrders([order]);
    await launchRoutedOrder(backend.admin, order);

    await pressButton('Undo delivery');

    await screen.findByText('Mark delivered');
    expect(await readStoredStatus(order)).toBe('routed');
  });

  test('an order that a route returned shows the attempt', async () => {
    const {order} = await addCatalogAndOrder();
    const {
      id,
      stops: [stop],
    } = await addRoute({orders: [order]});
    await backend.admin.api.post(
      `/routes/${id}/stops/${stop.id}/record-failure`,
      {
        orderIds: stop.orderIds,
        failureReason: 'closed',
        failureNote: 'Back on Monday',
      },
    );
    await backend.admin.api.post(`/routes/${id}/complete`);
    await launchAppAs(await addOrderEditor());

    await openOrder(order);

    expect(screen.getByText('Couldn’t deliver: Closed')).toBeOnTheScreen();
    expect(screen.getByText('Back on Monday')).toBeOnTheScreen();
  });
});

test('an order that is archived offers no change', async () => {
  const {order} = await addCatalogAndOrder();
  await addRoute({orders: [order]});
  await deliverOrders([order]);
  await launchRoutedOrder(backend.admin, order);

  await pressButton('Archive');
  await pressButton('Archive order');

  await screen.findByLabelText(/^Archived today at/);
  expect(
    screen.queryByText(
      /^(Edit|Mark delivered|Undo delivery|Archive|Delete order)$/,
    ),
  ).not.toBeOnTheScreen();
});

describe('Delete', () => {
  test('removes an unrouted order after a confirmation', async () => {
    const {order} = await addCatalogAndOrder();
    await launchAppAs(await addOrderEditor());
    await openOrder(order);

    await pressButton('Delete order');
    await pressButton('Delete');

    expect(
      await screen.findByText('No orders in this group.'),
    ).toBeOnTheScreen();
    expect(await listStoredQuantities()).toEqual([]);
  });

  test('is refused with the reason when the order was just routed', async () => {
    const {order} = await addCatalogAndOrder();
    await launchAppAs(await addOrderEditor());
    await openOrder(order);
    await pressButton('Delete order');
    await addRoute({orders: [order]});

    await pressButton('Delete');

    expect(
      await screen.findByText(
        'This order is on a route now, so it can’t be deleted.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('Order again', () => {
  test('repeats an order in three taps, at today’s prices', async () => {
    const {order, flour} = await addCatalogAndOrder();
    await backend.admin.api.patch(`/products/${flour.id}`, {priceCents: 300});
    await launchAppAs(await addOrderEditor());

    await openOrder(order);
    await pressButton('Order again');
    await pressButton('Save order');

    await waitForOrderView({orderNumber: order.orderNumber + 1});
    expect(screen.getByText('$29.00')).toBeOnTheScreen();
    expect(
      screen.queryByText('Prices changed before you saved'),
    ).not.toBeOnTheScreen();
  });

  test('names a product and a buyer that are gone, and leaves them out', async () => {
    const {order, buyer, flour} = await addCatalogAndOrder();
    await addRoute({orders: [order]});
    await deliverOrders([order]);
    await backend.admin.api.post('/orders/archive', {ids: [order.id]});
    await backend.admin.api.delete(`/products/${flour.id}`);
    await backend.admin.api.delete(`/buyers/${buyer.id}`);
    await launchAppAs(await addOrderEditor());
    await openTab('Archived');
    await openOrder(order);

    await pressButton('Order again');

    expect(
      await screen.findByText(
        'Corner Shop is no longer a buyer. No longer sold: Flour.',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText('Choose a buyer')).toBeOnTheScreen();
    expect(screen.getByText('Total · 2 items')).toBeOnTheScreen();
  });
});
