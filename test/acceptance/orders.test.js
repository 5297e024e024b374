import {act, screen, userEvent} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';

import {
  addCatalogAndOrder,
  deliverOrders,
  findOrderRow,
  openOrder,
} from '../orders/orderSteps';
import {backend} from '../support/backend';
import {addOrdersForBuyers, addRoute} from '../support/fixtures';
import {openTab, pressButton, pressControl} from '../support/interactions';
import {launchAppAs, restartApp, waitForFirstSync} from '../support/launchApp';

test('an order of 3 x 2.50 and 2 x 10.00 shows its lines and a total of 27.50', async () => {
  const {order} = await addCatalogAndOrder();
  await launchAppAs(backend.admin);

  await openOrder(order);

  for (const text of [
    'FL · 3 × $2.50',
    '$7.50',
    'OL · 2 × $10.00',
    '$20.00',
    '$27.50',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('archiving 5 selected orders of which 2 are delivered archives 2 and skips 3', async () => {
  const orders = await addOrdersForBuyers([
    'Alder',
    'Birch',
    'Cedar',
    'Dogwood',
    'Elm',
  ]);
  await addRoute({orders});
  await deliverOrders(orders.slice(0, 2));
  await launchAppAs(backend.admin);
  await openTab('Routed, 5');
  await userEvent.longPress(await screen.findByText('Alder'));
  for (const name of [/^Birch/, /^Cedar/, /^Dogwood/, /^Elm/]) {
    await pressControl('checkbox', name);
  }

  await pressButton('Archive (2)');

  expect(
    await screen.findByText('3 skipped (not delivered)'),
  ).toBeOnTheScreen();
  await screen.findByRole('tab', {name: 'Routed, 3'});
  await openTab('Archived');
  await findOrderRow(orders[0]);
  expect(
    screen
      .getAllByText(/^(Alder|Birch|Cedar|Dogwood|Elm)$/)
      .map(name => name.props.children),
  ).toEqual(['Birch', 'Alder']);
});

test('offline, cached orders show with the banner and New order is disabled', async () => {
  const {order} = await addCatalogAndOrder();
  const phone = await launchAppAs(backend.admin);
  await waitForFirstSync(phone);
  backend.network.disconnect();

  await restartApp(phone);

  expect(await screen.findByText(/^You’re offline/)).toBeOnTheScreen();
  expect(await findOrderRow(order)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'New order'})).toBeDisabled();
});

test('going back leaves the selection and restores the tab bar', async () => {
  const goBack = Platform.select({
    android: () => act(() => DeviceEventEmitter.emit('hardwareBackPress')),
    ios: () => pressButton('Cancel selection'),
  });
  const {order} = await addCatalogAndOrder();
  await launchAppAs(backend.admin);
  await userEvent.longPress(await findOrderRow(order));
  await screen.findByText('1 selected');
  expect(screen.queryByRole('tab', {name: 'Orders'})).not.toBeOnTheScreen();

  await goBack();

  expect(await screen.findByRole('tab', {name: 'Orders'})).toBeOnTheScreen();
  expect(screen.queryByText('1 selected')).not.toBeOnTheScreen();
});
