import {screen, userEvent} from '@testing-library/react-native';

import {addUser, backend} from '../support/backend';
import {
  addBuyer,
  addOrder,
  addOrdersForBuyers,
  addRoute,
} from '../support/fixtures';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  waitForTextToDisappear,
} from '../support/interactions';
import {launchAppAs, restartApp, waitForFirstSync} from '../support/launchApp';
import {
  addCatalogAndOrder,
  addOrderEditor,
  addRecords,
  deliverOrders,
  findOrderRow,
  openOrder,
} from './orderSteps';

const SEARCH_LABEL = 'Search buyer or order number';

async function restartOffline(phone) {
  await waitForFirstSync(phone);
  backend.network.disconnect();
  await restartApp(phone);
  await screen.findByText(/^You’re offline/);
}

test('an empty group says so', async () => {
  await launchAppAs(await addOrderEditor());

  expect(await screen.findByText('No orders in this group.')).toBeOnTheScreen();
});

test('a search finds an order by its number', async () => {
  const [order] = await addOrdersForBuyers(['Alder', 'Birch']);
  await launchAppAs(await addOrderEditor());
  await screen.findByText('Birch');

  await fillField(SEARCH_LABEL, `#${order.orderNumber}`);

  await waitForTextToDisappear('Birch');
  expect(screen.getByText('Alder')).toBeOnTheScreen();
});

test('Plan route counts the orders whose buyer has a location, and opens the planner', async () => {
  const {buyer} = await addCatalogAndOrder();
  await addOrder({buyerId: buyer.id});
  await addOrder({buyerId: (await addBuyer({name: 'Unlocated'})).id});
  await launchAppAs(backend.admin);

  await pressButton(/2 orders ready for 1 stop/);

  expect(await screen.findByText(/^Step 1 of 2/)).toBeOnTheScreen();
});

test('a user who may only view orders gets no action', async () => {
  const {order} = await addCatalogAndOrder();
  await launchAppAs(await addUser({permissions: ['orders.view']}));
  await screen.findByRole('tab', {name: 'Unrouted, 1'});
  expect(screen.queryByText(/^(New order|Plan route)$/)).not.toBeOnTheScreen();

  await openOrder(order);

  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', {name: 'Back'}),
  ]);
});

test('amounts have two decimals in a currency that usually has none', async () => {
  await backend.admin.api.patch('/settings', {currencyCode: 'JPY'});
  await addCatalogAndOrder();

  await launchAppAs(await addOrderEditor());

  expect(await screen.findByText('¥27.50')).toBeOnTheScreen();
  expect(await screen.findByText('Total ¥27.50')).toBeOnTheScreen();
});

describe('selection', () => {
  test('Archive appears only once a delivered order is selected', async () => {
    const orders = await addOrdersForBuyers(['Alder', 'Birch']);
    await addRoute({orders});
    await deliverOrders([orders[1]]);
    await launchAppAs(backend.admin);
    await openTab('Routed, 2');
    await pressButton('Select');

    await pressControl('checkbox', /^Alder/);
    expect(screen.queryByText(/^Archive \(/)).not.toBeOnTheScreen();
    await pressControl('checkbox', /^Birch/);

    expect(await screen.findByText('Archive (1)')).toBeOnTheScreen();
  });

  test('a user who may not archive is never offered it', async () => {
    const {order} = await addCatalogAndOrder();
    await addRoute({orders: [order]});
    await deliverOrders([order]);
    await launchAppAs(await addOrderEditor());
    await openTab('Routed, 1');

    await userEvent.longPress(await findOrderRow(order));

    await screen.findByText('1 selected');
    expect(
      screen.queryByText(/^(Archive \(|Select delivered)/),
    ).not.toBeOnTheScreen();
  });

  test('Select delivered includes the orders beyond the loaded page', async () => {
    const {buyer, flour} = await addCatalogAndOrder();
    const lines = [{productId: flour.id, quantity: 1}];
    const orders = await addRecords(205, () =>
      addOrder({buyerId: buyer.id, lines}),
    );
    const {
      id,
      stops: [stop],
    } = await addRoute({orders});
    await backend.admin.api.post(`/routes/${id}/stops/${stop.id}/deliver`, {
      orderIds: stop.orderIds,
    });
    await launchAppAs(backend.admin);
    await openTab('Routed, 205');
    await pressButton('Select');

    await pressButton('Select delivered');
    await pressButton('Archive (205)');

    expect(await screen.findByText('205 orders archived')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('the counts and the total come from the cache', async () => {
    await addCatalogAndOrder();
    await addRoute({orders: await addOrdersForBuyers(['Alder', 'Birch'])});

    await restartOffline(await launchAppAs(backend.admin));

    expect(await screen.findByText('Total $27.50')).toBeOnTheScreen();
    expect(screen.getByRole('tab', {name: 'Unrouted, 1'})).toBeOnTheScreen();
    expect(screen.getByRole('tab', {name: 'Routed, 2'})).toBeOnTheScreen();
    expect(screen.queryByText('Plan route')).not.toBeOnTheScreen();
  });

  test('an archived order that was viewed opens with its lines and no action', async () => {
    const {order} = await addCatalogAndOrder();
    await addRoute({orders: [order]});
    await deliverOrders([order]);
    await backend.admin.api.post('/orders/archive', {ids: [order.id]});
    const phone = await launchAppAs(await addOrderEditor());
    await openTab('Archived');
    await openOrder(order);

    await restartOffline(phone);
    await openTab('Archived');
    await openOrder(order);

    expect(screen.getByText('FL · 3 × $2.50')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Order again'})).toBeDisabled();
  });
});
