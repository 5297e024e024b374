import {fireEvent, screen} from '@testing-library/react-native';

import {addOrder, addProduct, addRoute} from '../support/fixtures';
import {openTab, pressButton, pressControl} from '../support/interactions';
import {goOffline, restartApp} from '../support/launchApp';
import {
  addDriver,
  addDriverRoute,
  launchOnRoute,
  openRoute,
} from './routeSteps';

async function launchOnLoadingTab(user) {
  const phone = await launchOnRoute(user);
  await openTab('Loading');
  return phone;
}

/** Two stops that take rice: 7 bags at the first, and 2 + 3 at the last. */
async function addRiceRoute() {
  const driver = await addDriver();
  const {id: productId} = await addProduct({name: 'Rice'});
  const addRiceOrder = (quantity, buyerId) =>
    addOrder({buyerId, lines: [{productId, quantity}]});
  const orders = [await addRiceOrder(7), await addRiceOrder(2)];
  orders.push(await addRiceOrder(3, orders[1].buyerId));
  await addRoute({orders, driverId: driver.id});
  return driver;
}

test('the stops are listed in reverse sequence', async () => {
  const {driver} = await addDriverRoute(['Alder', 'Birch', 'Cedar']);

  await launchOnLoadingTab(driver);

  const names = await screen.findAllByText(/^(Alder|Birch|Cedar)$/);
  expect(names.map(name => name.props.children)).toEqual([
    'Cedar',
    'Birch',
    'Alder',
  ]);
});

test('a stop sums a product over its orders', async () => {
  await launchOnLoadingTab(await addRiceRoute());

  expect(await screen.findByRole('checkbox', {name: /Rice/})).toHaveTextContent(
    /^5 ×/,
  );
});

test('Whole vehicle sums a product over all stops', async () => {
  await launchOnLoadingTab(await addRiceRoute());

  await pressButton(/Whole vehicle/);

  expect(await screen.findByText('12 ×')).toBeOnTheScreen();
});

test('a line checked offline is still checked after a restart', async () => {
  const phone = await launchOnLoadingTab(await addRiceRoute());
  await goOffline(phone);
  await pressControl('checkbox', /Rice/);
  await screen.findByText('5 of 12 items');

  await restartApp(phone);
  await openRoute();
  await openTab('Loading');

  expect(await screen.findByText('5 of 12 items')).toBeOnTheScreen();
});

test('a double tap on Mark stop loaded loads one stop', async () => {
  const {driver} = await addDriverRoute(['Alder', 'Birch']);
  await launchOnLoadingTab(driver);
  const button = await screen.findByRole('button', {name: 'Mark stop loaded'});

  fireEvent.press(button);
  fireEvent.press(button);

  expect(await screen.findByText('1 of 2 loaded')).toBeOnTheScreen();
});

test('a loaded stop can be unchecked', async () => {
  const {driver} = await addDriverRoute(['Alder', 'Birch']);
  await launchOnLoadingTab(driver);
  await pressButton('Mark stop loaded');
  await screen.findByText('1 of 2 loaded');

  await pressControl('checkbox', 'Birch loaded');

  expect(await screen.findByText('0 of 2 loaded')).toBeOnTheScreen();
});

test('once all is loaded, Start route leads to the next stop', async () => {
  const {driver} = await addDriverRoute(['Alder']);
  await launchOnLoadingTab(driver);
  await pressButton('Mark stop loaded');

  await pressButton('Start route');

  expect(await screen.findByText('Next stop')).toBeOnTheScreen();
});

test('a completed route shows its loading order without checkboxes', async () => {
  const {driver, route} = await addDriverRoute(['Alder']);
  await driver.api.post(`/routes/${route.id}/complete`);

  await launchOnLoadingTab(driver);

  expect(await screen.findByText('Loading order')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});
