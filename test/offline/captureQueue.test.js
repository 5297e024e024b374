import {screen, waitFor} from '@testing-library/react-native';

import {
  addBuyerEditor,
  captureLocation,
  openBuyer,
  readFix,
  readStoredBuyer,
} from '../buyers/buyerSteps';
import {submitCredentials} from '../session/sessionSteps';
import {backend} from '../support/backend';
import {addBuyer} from '../support/fixtures';
import {pressButton, waitForTextToDisappear} from '../support/interactions';
import {
  goOffline,
  launchApp,
  launchAppAs,
  queryCache,
  restartApp,
  waitForFirstSync,
} from '../support/launchApp';

const RETRY_DELAY_MS = 30000;
const DAY_MS = 24 * 60 * 60 * 1000;
const DOOR = {lat: 37.7812, lng: -122.4534};

let user;

beforeEach(async () => {
  user = await addBuyerEditor();
});

async function launchSynced() {
  const phone = await launchAppAs(user);
  await waitForFirstSync(phone);
  return phone;
}

/** Captures `DOOR` for each of `buyers` while offline, and ends on the list. */
async function queueCaptures(buyers) {
  const phone = await launchSynced();
  const goOnline = await goOffline(phone);
  for (const buyer of buyers) {
    await openBuyer(buyer);
    await captureLocation(phone, DOOR);
    await pressButton('Back');
  }
  return {phone, goOnline};
}

function waitForStoredLocation(buyer, location) {
  return waitFor(async () =>
    expect(await readStoredBuyer(buyer)).toMatchObject(location),
  );
}

function countSentCaptures() {
  return backend.network.listRequests('PUT /buyers').length;
}

function setUserActive(active) {
  return backend.admin.api.patch(`/users/${user.id}`, {active});
}

test('an offline capture shows as waiting, and is sent on reconnect', async () => {
  const buyer = await addBuyer();
  const {goOnline} = await queueCaptures([buyer]);
  expect(
    await screen.findByRole('button', {
      name: 'Corner Shop, Fernhill, Waiting to send',
    }),
  ).toBeOnTheScreen();
  await openBuyer(buyer);
  expect(screen.getByText(/^±8 m, captured today at/)).toBeOnTheScreen();

  await goOnline();

  expect(await screen.findByText(/^±8 m, captured by User/)).toBeOnTheScreen();
  expect(await readStoredBuyer(buyer)).toMatchObject(DOOR);
});

test('a capture that meets ten 503s and a restart is stored once', async () => {
  const buyer = await addBuyer();
  const phone = await launchSynced();
  backend.network.respondWithStatus('PUT /buyers', 503, 10);
  await openBuyer(buyer);
  await captureLocation(phone, DOOR);
  await restartApp(phone);

  await waitFor(() => {
    phone.clock.advance(RETRY_DELAY_MS);
    expect(screen.getByText('Location set')).toBeOnTheScreen();
  });

  expect(await readStoredBuyer(buyer)).toMatchObject(DOOR);
  expect(countSentCaptures()).toBe(11);
});

test('a capture whose response was lost is repeated without a failure', async () => {
  const buyer = await addBuyer();
  const phone = await launchSynced();
  backend.network.dropResponses('PUT /buyers');
  await openBuyer(buyer);
  await captureLocation(phone, DOOR);
  const storedBuyer = await readStoredBuyer(buyer);

  phone.clock.advance(RETRY_DELAY_MS);

  await waitForTextToDisappear('Waiting to send');
  expect(screen.queryByText(/^Location not saved/)).toBeNull();
  expect(await readStoredBuyer(buyer)).toEqual(storedBuyer);
});

test('on a stalled connection the sheet closes and the capture waits', async () => {
  const buyer = await addBuyer();
  const phone = await launchSynced();
  const releaseResponse = backend.network.holdResponses('PUT /buyers');
  await openBuyer(buyer);
  await readFix(phone, DOOR);
  await pressButton('Save location');
  await waitFor(() => expect(countSentCaptures()).toBe(1));

  phone.clock.advance(3000);

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  releaseResponse();
});

test('of three captures whose first buyer was deleted, two are stored and one failure is shown', async () => {
  const buyers = await Promise.all(
    ['Alder', 'Birch', 'Cedar'].map(name => addBuyer({name})),
  );
  const {goOnline} = await queueCaptures(buyers);
  await backend.admin.api.delete(`/buyers/${buyers[0].id}`);

  await goOnline();

  await waitForStoredLocation(buyers[1], DOOR);
  await waitForStoredLocation(buyers[2], DOOR);
  expect(screen.getByText('Location not saved for Alder')).toBeOnTheScreen();
  expect(screen.getByText('This buyer was deleted.')).toBeOnTheScreen();
});

test('a rejected capture outlasts a restart until it is dismissed', async () => {
  const {phone, goOnline} = await queueCaptures([await addBuyer()]);
  await backend.admin.api.patch(`/users/${user.id}`, {
    permissions: ['products.view'],
  });
  await goOnline();
  await screen.findByText('You no longer have access to change locations.');
  await restartApp(phone);

  await pressButton('Dismiss');

  await waitForTextToDisappear(/^Location not saved/);
  expect(countSentCaptures()).toBe(1);
});

test('an older queued capture does not overwrite a newer location', async () => {
  const buyer = await addBuyer();
  const {goOnline} = await queueCaptures([buyer]);
  await backend.admin.api.put(`/buyers/${buyer.id}/location`, {
    lat: 37.1,
    lng: -122.1,
  });

  await goOnline();

  expect(
    await screen.findByText('A newer one was saved first.'),
  ).toBeOnTheScreen();
  expect(await readStoredBuyer(buyer)).toMatchObject({lat: 37.1, lng: -122.1});
});

test('a second capture of a buyer replaces the queued one', async () => {
  const buyer = await addBuyer();
  const {phone, goOnline} = await queueCaptures([buyer]);
  await openBuyer(buyer);
  await captureLocation(phone, {...DOOR, lat: 37.7813});

  await goOnline();

  await waitForStoredLocation(buyer, {lat: 37.7813});
  expect(countSentCaptures()).toBe(1);
});

test('a phone whose clock is a day slow still wins with the newest capture', async () => {
  const buyer = await addBuyer({lat: 37.781, lng: -122.453});
  const phone = await launchSynced();
  phone.clock.setNow(Date.now() - DAY_MS);
  await openBuyer(buyer);

  await captureLocation(phone, DOOR);

  await waitForStoredLocation(buyer, DOOR);
});

test('a damaged cache is rebuilt without losing queued captures', async () => {
  const buyer = await addBuyer();
  const {phone} = await queueCaptures([buyer]);
  screen.unmount();
  await phone.cacheDatabase.corruptDatabase('cache.db');
  backend.network.reset();

  await launchApp(phone);

  await waitForFirstSync(phone);
  expect(await readStoredBuyer(buyer)).toMatchObject(DOOR);
  expect(await queryCache(phone, 'SELECT id FROM buyers')).toEqual([
    {id: buyer.id},
  ]);
});

describe('after a session ends with a queued capture', () => {
  let buyer;
  let phone;

  beforeEach(async () => {
    buyer = await addBuyer();
    const queue = await queueCaptures([buyer]);
    phone = queue.phone;
    await setUserActive(false);
    await queue.goOnline();
    await screen.findByLabelText('Username');
  });

  test('it is sent when its user signs in again', async () => {
    await setUserActive(true);

    await submitCredentials(user);

    await waitForStoredLocation(buyer, {...DOOR, locationCapturedBy: user.id});
  });

  test('another user neither sees nor sends it', async () => {
    await submitCredentials(await addBuyerEditor());
    await waitForFirstSync(phone);

    expect(await screen.findByText('No location')).toBeOnTheScreen();
    expect(countSentCaptures()).toBe(0);
  });
});
