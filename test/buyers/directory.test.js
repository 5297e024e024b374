import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {addUser, backend} from '../support/backend';
import {addBuyer, addLocatedBuyer} from '../support/fixtures';
import {fillField, pressButton, pressControl} from '../support/interactions';
import {
  createSignedInPhone,
  goOffline,
  launchApp,
  launchAppAs,
  restartApp,
  waitForFirstSync,
} from '../support/launchApp';
import {addBuyerEditor, listShownBuyerNames} from './buyerSteps';

const SEARCH_CASES = [
  ['cafe', {name: 'Blue Heron Café'}],
  ['5550142', {name: 'Juniper Market', phone: '(415) 555-0142'}],
  ["o'brien", {name: 'O’Brien’s Fish Bar'}],
  ['2329', {name: 'Mart 2329'}],
  ['strasse', {name: 'Imbiss Straße'}],
  ['%', {name: '100% Juice'}],
];

function waitForBuyerNames(expectedNames) {
  return waitFor(() => expect(listShownBuyerNames()).toEqual(expectedNames));
}

/** Starts with an empty cache that stays empty, so that every row is the server's. */
async function launchWithoutCache() {
  backend.network.respondWithStatus('GET /buyers/changes', 500);
  return launchAppAs(await addBuyerEditor());
}

async function launchOffline() {
  const phone = await launchAppAs(await addBuyerEditor());
  await waitForFirstSync(phone);
  await goOffline(phone);
  return phone;
}

test.each([
  ['online', launchWithoutCache],
  ['offline', launchOffline],
])(
  '%s, search folds accents and punctuation and takes symbols literally',
  async (_, launch) => {
    await Promise.all(SEARCH_CASES.map(([, fields]) => addBuyer(fields)));
    await launch();

    for (const [searchText, {name}] of SEARCH_CASES) {
      await fillField('Search buyers', searchText);
      await waitForBuyerNames([name]);
    }
  },
);

test('online, search tolerates a typo', async () => {
  await addBuyer({name: 'Rodríguez Family Foods'});
  await addBuyer({name: 'Dockside Deli'});
  await launchAppAs(await addBuyerEditor());

  await fillField('Search buyers', 'rodrigez');

  await waitForBuyerNames(['Rodríguez Family Foods']);
});

test('a slow response to an earlier search never replaces a later one', async () => {
  await addBuyer({name: 'Alder Bakery'});
  await addBuyer({name: 'Dockside Deli'});
  await launchWithoutCache();
  const releaseResponse = backend.network.holdResponses('GET /buyers?q=alder');
  await fillField('Search buyers', 'alder');
  await waitFor(() =>
    expect(backend.network.listRequests('GET /buyers?q=alder')).toHaveLength(1),
  );
  await fillField('Search buyers', 'deli');
  await waitForBuyerNames(['Dockside Deli']);

  releaseResponse();
  // A round trip through the same network gives the released response time to arrive.
  await fetch(`${backend.network.url}/health`);

  expect(listShownBuyerNames()).toEqual(['Dockside Deli']);
});

test('a search without a match says so', async () => {
  await addBuyer();
  await launchAppAs(await addBuyerEditor());

  await fillField('Search buyers', 'zucchini');

  expect(
    await screen.findByText(/^Nothing matches “zucchini”/),
  ).toBeOnTheScreen();
});

test('Needs location counts and lists the buyers without one', async () => {
  await addLocatedBuyer({name: 'Alder Bakery'});
  await addBuyer({name: 'Dockside Deli'});
  await launchAppAs(await addBuyerEditor());

  await pressControl('radio', 'Needs location, 1');

  await waitForBuyerNames(['Dockside Deli']);
  expect(screen.getByRole('radio', {name: 'All, 2'})).not.toBeChecked();
});

test('pulling down reloads the rows and the counts', async () => {
  await launchAppAs(await addBuyerEditor());
  await screen.findByText('No buyers yet');
  await screen.findByRole('radio', {name: 'All, 0'});
  await addBuyer({name: 'Dockside Deli'});

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitForBuyerNames(['Dockside Deli']);
  expect(await screen.findByRole('radio', {name: 'All, 1'})).toBeOnTheScreen();
});

test('the list loads one page, and the next one at its end', async () => {
  await Promise.all(
    Array.from({length: 51}, (_, index) =>
      addBuyer({name: `Shop ${100 + index}`}),
    ),
  );
  await launchWithoutCache();
  const firstRow = await screen.findByText('Shop 100');
  expect(backend.network.listRequests('GET /buyers?').join()).not.toContain(
    'cursor',
  );

  fireEvent.scroll(firstRow, {nativeEvent: {contentOffset: {x: 0, y: 4500}}});

  expect(await screen.findByText('Shop 150')).toBeOnTheScreen();
});

test('the list is usable while the first sync is still running', async () => {
  await addBuyer({name: 'Dockside Deli'});
  const releaseResponses = backend.network.holdResponses('GET /buyers/changes');

  await launchAppAs(await addBuyerEditor());

  await waitForBuyerNames(['Dockside Deli']);
  releaseResponses();
});

test('a list that failed to load offers Retry', async () => {
  await addBuyer({name: 'Dockside Deli'});
  backend.network.respondWithStatus('GET /buyers?', 500, 1);
  await launchWithoutCache();

  await pressButton('Retry');

  await waitForBuyerNames(['Dockside Deli']);
});

test('offline before the first sync, the directory is not shown as empty', async () => {
  await addBuyer();
  backend.network.disconnect('GET /buyers');
  const phone = await launchApp(
    await createSignedInPhone(await addBuyerEditor()),
  );
  await waitFor(() =>
    expect(backend.network.listRequests('GET /buyers/changes')).not.toEqual([]),
  );
  backend.network.disconnect();

  await restartApp(phone);

  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
});

test('offline, Add buyer is disabled', async () => {
  await launchOffline();

  expect(screen.getByRole('button', {name: 'Add buyer'})).toBeDisabled();
});

test('a user who only views buyers has no Add buyer', async () => {
  await launchAppAs(await addUser({permissions: ['buyers.view']}));

  await screen.findByText('No buyers yet');

  expect(screen.queryByRole('button', {name: 'Add buyer'})).toBeNull();
});
