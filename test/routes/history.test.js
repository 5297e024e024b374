import {screen, waitFor} from '@testing-library/react-native';

import {addCalendarDays} from '../../src/utils/calendarDates';
import {formatCalendarDate} from '../../src/utils/formatDates';
import {addUser, backend} from '../support/backend';
import {addOrder, addRoute, getToday} from '../support/fixtures';
import {pressButton} from '../support/interactions';
import {
  createSignedInPhone,
  goOffline,
  launchApp,
  launchAppAs,
  queryCache,
  restartApp,
  waitForFirstSync,
} from '../support/launchApp';
import {addDriver, addDriverRoute, openRoute} from './routeSteps';

const findRouteCard = () => screen.findByRole('button', {name: /Marco Reyes/});

test('a route card shows the stop count, distance, status and progress', async () => {
  const {driver, route} = await addDriverRoute(['Alder', 'Birch']);
  const distanceKm = (route.totalDistanceM / 1000).toFixed(1);

  await launchAppAs(driver);

  expect(await findRouteCard()).toHaveTextContent(
    new RegExp(`Planned.*2 stops≈ ${distanceKm} km0 of 2 delivered`),
  );
});

test('a route whose optimization failed shows a dash for its distance', async () => {
  const {driver} = await addDriverRoute(['Alder'], {optimizationFailed: true});

  await launchAppAs(driver);

  expect(await findRouteCard()).toHaveTextContent(/1 stop–0 of 1/);
});

test('an unfinished route of an earlier date is pointed to and opens', async () => {
  const date = addCalendarDays(getToday(), -20);
  const {driver} = await addDriverRoute(['Alder'], {date});
  await launchAppAs(driver);

  await screen.findByText(
    `Your route of ${formatCalendarDate(date)} isn’t finished`,
  );
  await pressButton('Open');

  expect(await screen.findByText('Alder')).toBeOnTheScreen();
});

test('Next week lists the routes of the same weekday a week later', async () => {
  const date = addCalendarDays(getToday(), 7);
  const {driver} = await addDriverRoute(['Alder'], {date});
  await launchAppAs(driver);

  await pressButton('Next week');

  expect(await findRouteCard()).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: `${formatCalendarDate(date)}, 1 route`}),
  ).toBeSelected();
});

test.each([
  ['Pacific/Auckland', '2027-03-01T00:30+13:00'],
  ['America/Los_Angeles', '2027-03-01T23:30-08:00'],
])('in %s at %s, today is 1 March', async (timeZone, instant) => {
  await backend.admin.api.patch('/settings', {timeZone});
  const {driver} = await addDriverRoute(['Alder'], {date: '2027-03-01'});
  const phone = await createSignedInPhone(driver);
  phone.clock.setNow(new Date(instant));

  await launchApp(phone);

  expect(
    await screen.findByRole('button', {name: 'Mon, Mar 1, 1 route'}),
  ).toBeSelected();
});

test('a driver has no Plan route button', async () => {
  await launchAppAs(await addDriver());

  await screen.findByText('No routes on this day');

  expect(
    screen.queryByRole('button', {name: 'Plan route'}),
  ).not.toBeOnTheScreen();
});

test('Plan route is disabled offline', async () => {
  const phone = await launchAppAs(
    await addUser({permissions: ['routes.plan']}),
  );

  await goOffline(phone);

  expect(screen.getByRole('button', {name: 'Plan route'})).toBeDisabled();
});

test('a route that was never opened is readable after an offline cold start', async () => {
  const {driver, orders} = await addDriverRoute(['Alder']);
  const phone = await launchAppAs(driver);
  await waitForFirstSync(phone);
  backend.network.disconnect();
  await restartApp(phone);

  await openRoute();
  await pressButton(/Alder/);

  expect(
    await screen.findByText(orders[0].lines[0].productName),
  ).toBeOnTheScreen();
});

test('a route that appears after the sync is cached with its stops once listed', async () => {
  const driver = await addDriver();
  const phone = await launchAppAs(driver);
  await waitForFirstSync(phone);
  await addRoute({orders: [await addOrder()], driverId: driver.id});

  phone.appStateMonitor.setForeground(true);

  await waitFor(async () => {
    const sql = 'SELECT id FROM routes WHERE record IS NOT NULL';
    expect(await queryCache(phone, sql)).toHaveLength(1);
  });
});

test('a failed load offers Retry instead of claiming an empty day', async () => {
  const driver = await addDriver();
  const liftRule = backend.network.respondWithStatus('GET /routes', 500);
  await launchAppAs(driver);
  await screen.findByText('Couldn’t load this');
  liftRule();

  await pressButton('Retry');

  expect(await screen.findByText('No routes on this day')).toBeOnTheScreen();
});
