import {screen, waitFor} from '@testing-library/react-native';
import times from 'lodash/times';

import {backend} from '../support/backend';
import {addLocatedBuyer, addOrder, addRoute} from '../support/fixtures';
import {fillField, pressButton, pressControl} from '../support/interactions';
import {goOffline, restartApp} from '../support/launchApp';
import {
  addDriver,
  addDriverRoute,
  addStartedRoute,
  chooseMenuItem,
  deliverOnServer,
  launchOnRoute,
  openRoute,
  readOrderStatuses,
} from './routeSteps';

const findNextStop = () => screen.findByRole('button', {name: 'Next stop'});

async function addRouteWithPhone() {
  const driver = await addDriver();
  const buyer = await addLocatedBuyer({phone: '(415) 555-0142'});
  const order = await addOrder({buyerId: buyer.id});
  await addRoute({orders: [order], driverId: driver.id});
  return driver;
}

async function openFailureSheet(buyerName) {
  await pressButton(buyerName);
  await pressButton('Couldn’t deliver');
}

test('Start route makes the first stop the next one', async () => {
  const {driver} = await addDriverRoute(['Alder', 'Birch']);
  await launchOnRoute(driver);

  await pressButton('Start route');

  expect(await findNextStop()).toHaveTextContent(/Alder/);
});

test('a stop shows its address, phone, orders and loading position', async () => {
  await launchOnRoute(await addRouteWithPhone());

  expect(screen.getByRole('button', {name: 'Corner Shop'})).toHaveTextContent(
    /1 Main St, FernhillLoad 1st\(415\) 555-0142 · #\d+ · 1 item$/,
  );
});

test('Call dials the buyer', async () => {
  const {urlLauncher} = await launchOnRoute(await addRouteWithPhone());
  await pressButton('Corner Shop');

  await pressButton('Call');

  expect(urlLauncher.openedUrls).toEqual(['tel:4155550142']);
});

test('Delivered marks the stop’s order and moves to the following stop', async () => {
  const {driver, orders} = await addStartedRoute(['Alder', 'Birch']);
  await launchOnRoute(driver);

  await pressButton('Delivered');

  await screen.findByText('1 of 2 delivered');
  expect(await findNextStop()).toHaveTextContent(/Birch/);
  expect(await readOrderStatuses(orders)).toEqual(['delivered', 'routed']);
});

test('Undo after the last delivery reopens the completed route', async () => {
  const {driver, orders} = await addStartedRoute(['Alder']);
  await launchOnRoute(driver);
  await pressButton('Delivered');
  await screen.findByText('Completed');

  await pressButton('Undo');

  expect(await findNextStop()).toHaveTextContent(/Alder/);
  expect(await readOrderStatuses(orders)).toEqual(['routed']);
});

test('a delivery stays on the phone when the connection ends right after it', async () => {
  const {driver} = await addStartedRoute(['Alder', 'Birch']);
  const phone = await launchOnRoute(driver);
  backend.network.respondWithStatus('GET /routes', 500);
  await pressButton('Delivered');
  await screen.findByText('1 of 2 delivered');
  backend.network.disconnect();

  await restartApp(phone);
  await openRoute();

  expect(await findNextStop()).toHaveTextContent(/Birch/);
});

test('the reason Other needs a note', async () => {
  const {driver} = await addStartedRoute(['Alder']);
  await launchOnRoute(driver);
  await openFailureSheet('Alder');

  await pressControl('radio', /Other/);
  await pressButton('Save');

  expect(await screen.findByText('Say what happened')).toBeOnTheScreen();
});

test('closing the failure sheet with a typed note asks first', async () => {
  const {driver} = await addStartedRoute(['Alder']);
  await launchOnRoute(driver);
  await openFailureSheet('Alder');
  await fillField('Note', 'Power cut');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Power cut')).toBeOnTheScreen();
});

test('a failed stop can still be delivered', async () => {
  const {driver, orders} = await addStartedRoute(['Alder', 'Birch']);
  await launchOnRoute(driver);
  await openFailureSheet('Alder');
  await pressControl('radio', /Closed/);
  await pressButton('Save and go to next stop');

  await pressButton('Closed');
  await pressButton('Mark delivered');

  await screen.findByText('1 of 2 delivered');
  expect(await readOrderStatuses(orders)).toEqual(['delivered', 'routed']);
});

test('Finish returns a failed stop’s order and keeps the attempt on the route', async () => {
  const {driver, route, orders} = await addDriverRoute(['Alder', 'Birch']);
  await deliverOnServer(route.stops[0]);
  await launchOnRoute(driver);
  await openFailureSheet('Birch');
  await pressControl('radio', /Other/);
  await fillField('Note', 'Power cut');
  await pressButton('Save');

  await pressButton('Finish route');
  await screen.findByText('1 order returns to Unrouted');
  await pressButton('Finish route');

  expect(
    await screen.findByText(`#${orders[1].orderNumber} returned to Unrouted`),
  ).toBeOnTheScreen();
  expect(screen.getByText('Other: Power cut')).toBeOnTheScreen();
  expect(await readOrderStatuses(orders)).toEqual(['delivered', 'unrouted']);
});

test('Finish names the stops that were not attempted', async () => {
  const {driver, route} = await addDriverRoute(['Alder', 'Birch']);
  await deliverOnServer(route.stops[0]);
  await launchOnRoute(driver);

  await chooseMenuItem(/Undelivered orders return/);

  expect(await screen.findByText('Birch')).toBeOnTheScreen();
  expect(screen.queryByText('Alder')).not.toBeOnTheScreen();
});

test('Undo after Finish takes back no returned order', async () => {
  const {driver, route, orders} = await addDriverRoute(['Alder', 'Birch']);
  await deliverOnServer(route.stops[0]);
  await driver.api.post(`/routes/${route.id}/complete`);
  await launchOnRoute(driver);

  await pressButton(/Alder/);
  await pressButton('Undo delivery');

  await screen.findByRole('button', {name: 'Mark delivered'});
  expect(await readOrderStatuses(orders)).toEqual(['routed', 'unrouted']);
});

test('a viewer who is not the driver sees no driver’s actions', async () => {
  await addStartedRoute(['Alder']);
  await launchOnRoute(await addDriver({displayName: 'Priya Nair'}));
  const countActions = () =>
    screen.queryAllByRole('button', {name: /deliver(ed)?$|Finish route/i})
      .length;

  expect(countActions()).toBe(0);
  await pressButton('Next stop');
  await screen.findByText(/^Order #/);
  expect(countActions()).toBe(0);
});

test('offline, recording a stop is disabled with the reason', async () => {
  const {driver} = await addStartedRoute(['Alder']);
  await goOffline(await launchOnRoute(driver));

  await pressButton('Next stop');

  expect(await screen.findByText(/Record this once/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Mark delivered'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Couldn’t deliver'})).toBeDisabled();
});

test('View buyer opens the buyer', async () => {
  await addDriverRoute(['Alder']);
  await launchOnRoute(backend.admin);
  await pressButton('Alder');

  await pressButton('View buyer');

  expect(
    await screen.findByRole('button', {name: 'New order'}),
  ).toBeOnTheScreen();
});

test('Fix location stores the fix as the buyer’s location', async () => {
  const {orders} = await addDriverRoute(['Alder']);
  const phone = await launchOnRoute(backend.admin);
  const fix = {lat: 37.7801, lng: -122.4101};
  await pressButton(/Alder/);

  await pressButton('Fix location');
  await waitFor(() => {
    phone.locationProvider.emitFix(fix);
    expect(screen.getByText('Good fix')).toBeOnTheScreen();
  });
  await pressButton('Save location');

  await waitFor(async () => {
    const buyer = await backend.admin.api.get(`/buyers/${orders[0].buyerId}`);
    expect(buyer).toMatchObject(fix);
  });
});

test('without the buyer permissions, a stop has no buyer link and no Fix location', async () => {
  const {driver} = await addDriverRoute(['Alder']);
  await launchOnRoute(driver);

  await pressButton(/Alder/);

  await screen.findByText(/^Order #/);
  expect(
    screen.queryByRole('button', {name: /buyer|Fix location/}),
  ).not.toBeOnTheScreen();
});

test('on iOS, the navigation sheet switches the route to Apple Maps', async () => {
  const {driver} = await addDriverRoute(times(10, index => `Shop ${index}`));
  const {urlLauncher} = await launchOnRoute(driver);
  await pressButton('Open in navigation');

  await pressControl('tab', 'Apple Maps');
  await screen.findByRole('tab', {name: 'Apple Maps', selected: true});
  await pressButton(/from the depot/);

  expect(urlLauncher.openedUrls).toEqual([
    expect.stringMatching(
      /^https:\/\/maps\.apple\.com\/.*37\.770000%2C-122\.420000/,
    ),
  ]);
});
