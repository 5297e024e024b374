import {screen} from '@testing-library/react-native';

import {addUser, backend, resetDatabase} from '../support/backend';
import {
  addBuyer,
  addLocatedBuyer,
  addOrder,
  addOrdersForBuyers,
} from '../support/fixtures';
import {
  fillField,
  openTab,
  pressButton,
  waitForTextToDisappear,
} from '../support/interactions';
import {goOffline, launchAppAs} from '../support/launchApp';
import {
  addOrdersOnLoop,
  chooseDriver,
  openOptimizedRoute,
  openPlanner,
  optimizeAllOrders,
  savePlan,
  toggleCheckbox,
  waitForStopNames,
} from './plannerSteps';

async function addUnlocatedOrder(name) {
  const buyer = await addBuyer({name});
  return addOrder({buyerId: buyer.id});
}

test('an order whose buyer has no location is flagged and cannot be selected', async () => {
  await addOrdersOnLoop(['Ash']);
  await addUnlocatedOrder('Birch');
  await openPlanner();

  await pressButton('Select all');

  expect(screen.getByText('No location')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', {name: /^Birch/})).toBeNull();
  expect(screen.getByText('1 of 25 stops')).toBeOnTheScreen();
});

test('a flagged order leads to its buyer, and is selectable once that has a location', async () => {
  const {buyerId} = await addUnlocatedOrder('Birch');
  await openPlanner(['buyers.view']);

  await pressButton(/^Birch/);
  await screen.findByRole('heading', {name: 'Birch'});
  await backend.admin.api.put(`/buyers/${buyerId}/location`, {
    lat: 37,
    lng: -122,
  });
  await pressButton('Back');
  await toggleCheckbox('Birch');

  expect(screen.getByText('1 of 25 stops')).toBeOnTheScreen();
});

test('selecting 3 orders, searching, and adding 2 leaves 5', async () => {
  await addOrdersForBuyers([
    'Ash',
    'Birch',
    'Cedar',
    'Café Uno',
    'Café Due',
    'Elm',
  ]);
  await openPlanner();
  for (const name of ['Ash', 'Birch', 'Cedar']) {
    await toggleCheckbox(name);
  }

  await fillField('Search buyer or city', 'cafe');
  await waitForTextToDisappear('Elm');
  await pressButton('Select all');

  expect(screen.getByText('5 orders · 5 items')).toBeOnTheScreen();
});

test('a city’s header selects its buyers, however the city is spelled', async () => {
  for (const city of ['San José', 'SAN JOSE', 'Millbrook']) {
    await addOrder({buyerId: (await addLocatedBuyer({city})).id});
  }
  await openPlanner();

  await toggleCheckbox('(San José|SAN JOSE)');

  expect(screen.getByText('2 of 25 stops')).toBeOnTheScreen();
});

test('two orders of one buyer make one stop, and two buyers of one name make two', async () => {
  const [firstOrder] = await addOrdersOnLoop(['Ash', 'Ash']);
  await addOrder({buyerId: firstOrder.buyerId});
  await openOptimizedRoute();

  const [route] = await savePlan();

  expect(route.stops.map(stop => stop.orders.length)).toEqual([2, 1]);
});

test('one of a buyer’s orders can be routed without the other', async () => {
  const [firstOrder] = await addOrdersOnLoop(['Ash']);
  const secondOrder = await addOrder({buyerId: firstOrder.buyerId});
  await openPlanner();
  await chooseDriver();

  await pressButton('Orders of Ash');
  await toggleCheckbox(`#${secondOrder.orderNumber} `);
  await pressButton('Optimize');
  const [route] = await savePlan();

  expect(route.stops[0].orderIds).toEqual([secondOrder.id]);
});

test('26 stops for one driver say how many drivers are missing, and send nothing', async () => {
  await addOrdersForBuyers(
    Array.from({length: 26}, (_, index) => `Shop ${index}`),
  );
  await openPlanner();

  await pressButton('Select all');

  expect(
    screen.getByText('Add 1 more driver, or remove 1 stop.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Optimize'})).toBeDisabled();
});

test('Optimize without a driver asks for one', async () => {
  await addOrdersOnLoop(['Ash']);
  await openPlanner();
  await pressButton('Select all');

  await pressButton('Optimize');

  expect(
    await screen.findByRole('radio', {name: 'Test Admin'}),
  ).toBeOnTheScreen();
});

test('without orders the planner says so', async () => {
  await openPlanner();

  expect(await screen.findByText('No orders to route')).toBeOnTheScreen();
});

test('without a depot the planner takes an admin to the depot screen', async () => {
  await resetDatabase();
  await launchAppAs(await addUser({role: 'admin'}));
  await pressButton('Finish later');
  await openTab('Routes');
  await pressButton('Plan route');

  await pressButton('Set depot');

  expect(await screen.findByRole('heading', {name: 'Depot'})).toBeOnTheScreen();
});

test('going back keeps the selection, and leaving the plan asks first', async () => {
  await addOrdersOnLoop();
  await openOptimizedRoute();

  await pressButton('Back');
  await screen.findByText('3 of 25 stops');
  await pressButton('Back');
  await pressButton('Discard');

  expect(
    await screen.findByRole('heading', {name: 'Routes'}),
  ).toBeOnTheScreen();
});

test('losing the connection disables Create route and keeps the plan', async () => {
  await addOrdersOnLoop();
  const phone = await openPlanner();
  await optimizeAllOrders();
  await screen.findByText('Stop order optimized');

  const goOnline = await goOffline(phone);
  expect(screen.getByRole('button', {name: 'Create route'})).toBeDisabled();
  await goOnline();

  await waitForStopNames(['Ash', 'Birch', 'Cedar']);
  expect(await savePlan()).toHaveLength(1);
});
