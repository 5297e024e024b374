import {screen, waitFor} from '@testing-library/react-native';
import {format} from 'date-fns/format';
import {subDays} from 'date-fns/subDays';
import times from 'lodash/times';
import {Platform} from 'react-native';

import {parseCalendarDate, toCalendarDate} from '../../src/utils/calendarDates';
import {
  addDriverRoute,
  chooseMenuItem,
  deliverOnServer,
  editOnServer,
  addStartedRoute,
  launchOnRoute,
  openRoute,
} from '../routes/routeSteps';
import {getToday} from '../support/fixtures';
import {pressButton, pressControl} from '../support/interactions';
import {
  createSignedInPhone,
  launchApp,
  launchAppAs,
  restartApp,
} from '../support/launchApp';

const DEPOT_POINT = '37.770000,-122.420000';

/** The location that `addOrdersForBuyers` gives to the buyer at `index`. */
const getBuyerPoint = index =>
  `37.780000,${(-122.41 + index / 100).toFixed(6)}`;
const listBuyerNames = count => times(count, index => `Shop ${index + 1}`);

async function waitForOpenedUrl({urlLauncher}) {
  await waitFor(() => expect(urlLauncher.openedUrls).toHaveLength(1));
  return new URL(urlLauncher.openedUrls[0]);
}

async function waitForGoogleDirections(phone) {
  const {host, searchParams} = await waitForOpenedUrl(phone);
  expect(host).toBe('www.google.com');
  const waypoints = searchParams.get('waypoints')?.split('|') ?? [];
  return {
    origin: searchParams.get('origin'),
    stops: [...waypoints, searchParams.get('destination')],
  };
}

test('picking yesterday lists its route with the stop count', async () => {
  const yesterday = subDays(parseCalendarDate(getToday()), 1);
  const {driver, route} = await addDriverRoute(['Alder', 'Birch'], {
    date: toCalendarDate(yesterday),
  });
  await driver.api.post(`/routes/${route.id}/complete`);
  await launchAppAs(driver);
  await screen.findByText('No routes on this day');

  await pressButton('Pick a date');
  if (getToday().endsWith('-01')) {
    await pressButton('Previous month');
  }
  await pressButton(format(yesterday, 'MMMM d, yyyy'));

  expect(
    await screen.findByRole('button', {name: /Marco Reyes/}),
  ).toHaveTextContent(/2 stops/);
});

test('Open in navigation starts at the depot and visits the stops in sequence', async () => {
  const {driver} = await addDriverRoute(['Alder', 'Birch', 'Cedar']);
  const phone = await launchOnRoute(driver);

  await pressButton('Open in navigation');

  expect(await waitForGoogleDirections(phone)).toEqual({
    origin: DEPOT_POINT,
    stops: [0, 1, 2].map(getBuyerPoint),
  });
});

test('the stop order C, A, B stays so in the link', async () => {
  const {driver, route, orders} = await addDriverRoute(['A', 'B', 'C']);
  await editOnServer(route, [[orders[2]], [orders[0]], [orders[1]]]);
  const phone = await launchOnRoute(driver);

  await pressButton('Open in navigation');

  const {stops} = await waitForGoogleDirections(phone);
  expect(stops).toEqual([2, 0, 1].map(getBuyerPoint));
});

test('a route that exceeds one link opens by segment', async () => {
  const {driver} = await addDriverRoute(listBuyerNames(11));
  const phone = await launchOnRoute(driver);

  await pressButton('Open in navigation');
  expect(await screen.findByText('Stops 1–9 from the depot')).toBeOnTheScreen();
  await pressButton(/Stops 10–11/);

  expect(await waitForGoogleDirections(phone)).toEqual({
    origin: null,
    stops: [9, 10].map(getBuyerPoint),
  });
});

test('Remaining stops from here omits the origin and the delivered stops', async () => {
  const {driver, route} = await addDriverRoute(['Alder', 'Birch', 'Cedar']);
  await deliverOnServer(route.stops[1]);
  const phone = await launchOnRoute(driver);

  await chooseMenuItem(/Remaining stops from here/);

  expect(await waitForGoogleDirections(phone)).toEqual({
    origin: null,
    stops: [0, 2].map(getBuyerPoint),
  });
});

describe('with Waze chosen before a restart', () => {
  let phone;

  beforeEach(async () => {
    const {driver} = await addStartedRoute(['Alder', 'Birch']);
    phone = await launchOnRoute(driver);
    await chooseMenuItem(/Map app/);
    await pressControl('radio', /Waze/);
    await restartApp(phone);
    await openRoute();
  });

  test('Navigate opens the stop in Waze', async () => {
    await pressButton('Navigate');

    expect((await waitForOpenedUrl(phone)).href).toBe(
      'https://waze.com/ul?ll=37.780000%2C-122.410000&navigate=yes',
    );
  });

  test('the whole route still opens in Google Maps', async () => {
    await pressButton('Open in navigation');

    expect((await waitForGoogleDirections(phone)).stops).toHaveLength(2);
  });
});

test('without a third-party map app, Navigate opens the default of the platform', async () => {
  const {driver} = await addStartedRoute(['Alder']);
  const phone = await createSignedInPhone(driver);
  phone.urlLauncher.setInstalledSchemes([]);
  await launchApp(phone);
  await openRoute();

  await pressButton('Navigate');

  expect((await waitForOpenedUrl(phone)).host).toBe(
    Platform.select({ios: 'maps.apple.com', android: 'www.google.com'}),
  );
});

test('a link that no app opens shows a message', async () => {
  const {driver} = await addDriverRoute(['Alder']);
  const phone = await launchOnRoute(driver);
  phone.urlLauncher.setRefusing(true);

  await pressButton('Open in navigation');

  expect(
    await screen.findByText('No app could open the directions'),
  ).toBeOnTheScreen();
});
