import {screen} from '@testing-library/react-native';

import {addUser, backend} from '../support/backend';
import {addOrder} from '../support/fixtures';
import {pressButton, pressControl} from '../support/interactions';
import {restartApp} from '../support/launchApp';
import {
  addDriver,
  addDriverRoute,
  addStartedRoute,
  chooseMenuItem,
  deliverOnServer,
  editOnServer,
  launchOnRoute,
  openRoute,
  readOrderStatuses,
} from './routeSteps';

const CHANGE_NOTICE = 'The office changed this route';

const addPlanner = () => addUser({permissions: ['routes.plan']});

test('a driver who has not seen a late order cannot deliver it, and is shown it', async () => {
  const {driver, route, orders} = await addStartedRoute(['Alder']);
  await launchOnRoute(driver);
  const lateOrder = await addOrder({buyerId: orders[0].buyerId});
  await editOnServer(route, [[orders[0], lateOrder]]);

  await pressButton('Delivered');

  await screen.findByText(`Added #${lateOrder.orderNumber} for Alder`);
  expect(screen.getByText(/^The office changed this stop/)).toBeOnTheScreen();
  expect(await readOrderStatuses([orders[0], lateOrder])).toEqual([
    'routed',
    'routed',
  ]);
});

test('an open stop sheet names an order that the office adds', async () => {
  const {driver, route, orders} = await addDriverRoute(['Alder']);
  const phone = await launchOnRoute(driver);
  await pressButton('Alder');
  const lateOrder = await addOrder({buyerId: orders[0].buyerId});
  await editOnServer(route, [[orders[0], lateOrder]]);

  phone.appStateMonitor.setForeground(true);

  expect(
    await screen.findByText(`The office added #${lateOrder.orderNumber}`),
  ).toBeOnTheScreen();
});

test('a change made while the app was closed is shown on the next opening', async () => {
  const {driver, route, orders} = await addDriverRoute(['Alder', 'Birch']);
  const phone = await launchOnRoute(driver);
  await editOnServer(route, [[orders[1]], [orders[0]]]);

  await restartApp(phone);
  await openRoute();

  expect(
    await screen.findByText('The stops are in a new order'),
  ).toBeOnTheScreen();
});

test('Got it dismisses the notice', async () => {
  const {driver, route, orders} = await addDriverRoute(['Alder', 'Birch']);
  const phone = await launchOnRoute(driver);
  await editOnServer(route, [[orders[0]]]);
  phone.appStateMonitor.setForeground(true);
  await screen.findByText(CHANGE_NOTICE);

  await pressButton('Got it');

  expect(screen.queryByText(CHANGE_NOTICE)).not.toBeOnTheScreen();
});

test('a driver whose route was reassigned is refused and loses the actions', async () => {
  const {driver, route} = await addStartedRoute(['Alder']);
  await launchOnRoute(driver);
  await backend.admin.api.put(`/routes/${route.id}/driver`, {
    driverId: backend.admin.id,
  });

  await pressButton('Delivered');

  await screen.findByText('The driver is now Test Admin');
  expect(
    screen.queryByRole('button', {name: 'Delivered'}),
  ).not.toBeOnTheScreen();
});

test('a route that the office cancelled says so', async () => {
  const {driver, route} = await addDriverRoute(['Alder']);
  const phone = await launchOnRoute(driver);
  await backend.admin.api.delete(`/routes/${route.id}`);

  phone.appStateMonitor.setForeground(true);

  expect(await screen.findByText('This route was cancelled')).toBeOnTheScreen();
});

test('Cancel route returns the orders and goes back to the list', async () => {
  const {orders} = await addDriverRoute(['Alder']);
  await launchOnRoute(await addPlanner());

  await chooseMenuItem(/Cancel route/);
  await screen.findByText('Cancel this route?');
  await pressButton('Cancel route');

  expect(await screen.findByText('No routes on this day')).toBeOnTheScreen();
  expect(await readOrderStatuses(orders)).toEqual(['unrouted']);
});

test('the route of a disabled driver needs a driver until one is chosen', async () => {
  const {driver} = await addDriverRoute(['Alder']);
  await addDriver({displayName: 'Priya Nair'});
  await backend.admin.api.patch(`/users/${driver.id}`, {active: false});
  await launchOnRoute(await addPlanner());

  await pressButton('Choose');
  await pressControl('radio', /Priya Nair/);

  await screen.findByText(/^Priya Nair · /);
  expect(screen.queryByText(/needs a driver/i)).not.toBeOnTheScreen();
});

test('after an outcome, only the driver can be changed', async () => {
  const {route} = await addDriverRoute(['Alder', 'Birch']);
  await deliverOnServer(route.stops[0]);
  await launchOnRoute(await addPlanner());

  await pressButton('Route options');

  expect(
    await screen.findByRole('button', {name: /Edit route/}),
  ).toBeDisabled();
  expect(screen.getByRole('button', {name: /Cancel route/})).toBeDisabled();
  expect(screen.getByRole('button', {name: /Change driver/})).toBeEnabled();
});

test('Edit route opens the planner with the route’s stop', async () => {
  await addDriverRoute(['Alder']);
  await launchOnRoute(await addPlanner());

  await chooseMenuItem('Edit route');

  expect(await screen.findByRole('checkbox', {name: /Alder/})).toBeChecked();
});

test('a driver’s menu has no planning actions', async () => {
  const {driver} = await addDriverRoute(['Alder']);
  await launchOnRoute(driver);

  await pressButton('Route options');

  await screen.findByText('Map app');
  expect(
    screen.queryByText(/Edit route|Change driver|Cancel route/),
  ).not.toBeOnTheScreen();
});
