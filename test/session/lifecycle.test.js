import {screen, waitFor} from '@testing-library/react-native';

import {createApiClient} from '../../dev/testing/createApiClient';
import {addUser, advanceServerClock, backend} from '../support/backend';
import {addBuyer} from '../support/fixtures';
import {pressButton} from '../support/interactions';
import {
  goOffline,
  launchAppAs,
  queryCache,
  waitForFirstSync,
} from '../support/launchApp';
import {
  findSignInButton,
  reloadScreen,
  signOut,
  submitCredentials,
} from './sessionSteps';

const MINUTE_MS = 60000;
const BUYER_NAME = 'Juniper Market';

/** Starts the app on the Buyers tab, with no request in flight. */
async function launchSyncedApp(permissions = ['buyers.view']) {
  await addBuyer({name: BUYER_NAME});
  const user = await addUser({permissions});
  const phone = await launchAppAs(user);
  await screen.findByText(BUYER_NAME);
  await waitForFirstSync(phone);
  return {user, phone, tokens: await phone.tokenStorage.readTokens()};
}

function expireAccessTokens() {
  return advanceServerClock(16 * MINUTE_MS);
}

function waitForRotation(phone, previousTokens) {
  return waitFor(async () => {
    const {refreshToken} = await phone.tokenStorage.readTokens();
    expect(refreshToken).not.toBe(previousTokens.refreshToken);
  });
}

function waitForEmptyKeychain(phone) {
  return waitFor(async () =>
    expect(await phone.tokenStorage.readTokens()).toBeNull(),
  );
}

describe('token refresh', () => {
  test('an expired access token is refreshed silently', async () => {
    const {phone, tokens} = await launchSyncedApp();
    await addBuyer({name: 'Casa Limón'});
    await expireAccessTokens();

    reloadScreen(phone);

    expect(await screen.findByText('Casa Limón')).toBeOnTheScreen();
    await waitForRotation(phone, tokens);
  });

  test('a refresh whose response is lost, retried ten minutes later, keeps the session', async () => {
    const {phone, tokens} = await launchSyncedApp();
    await addBuyer({name: 'Casa Limón'});
    await expireAccessTokens();
    const liftRule = backend.network.dropResponses(
      'POST /auth/refresh',
      Infinity,
    );
    reloadScreen(phone);
    await screen.findByText('Couldn’t refresh');
    await advanceServerClock(10 * MINUTE_MS);
    liftRule();

    await pressButton('Retry');

    expect(await screen.findByText('Casa Limón')).toBeOnTheScreen();
    await waitForRotation(phone, tokens);
  });

  test('a 503 during a refresh keeps the tokens and the screen', async () => {
    const {phone, tokens} = await launchSyncedApp();
    await expireAccessTokens();
    backend.network.respondWithStatus('POST /auth/refresh', 503);

    reloadScreen(phone);

    await screen.findByText('Couldn’t refresh');
    expect(screen.getByText(BUYER_NAME)).toBeOnTheScreen();
    expect(await phone.tokenStorage.readTokens()).toEqual(tokens);
  });

  test('a rejected refresh returns to Login and deletes the tokens', async () => {
    const {user, phone} = await launchSyncedApp();
    await backend.admin.api.post(`/users/${user.id}/revoke-sessions`, {});

    reloadScreen(phone);

    expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
    await waitForEmptyKeychain(phone);
  });
});

describe('a change by an admin', () => {
  test("a disabled user's next request ends the session with its message", async () => {
    const {user, phone} = await launchSyncedApp();
    await backend.admin.api.patch(`/users/${user.id}`, {active: false});

    await pressButton(/^Juniper Market/);

    expect(
      await screen.findByText('Account disabled, contact your administrator'),
    ).toBeOnTheScreen();
    await waitForEmptyKeychain(phone);
  });

  test('a 403 shows its message, and the tabs and the open screen follow', async () => {
    const {user, phone} = await launchSyncedApp();
    await pressButton(/^Juniper Market/);
    await screen.findByRole('button', {name: 'Back'});
    await backend.admin.api.patch(`/users/${user.id}`, {
      permissions: ['products.view'],
    });

    reloadScreen(phone);

    await screen.findByRole('heading', {name: 'Products'});
    expect(screen.getByText("You don't have access to this")).toBeOnTheScreen();
    expect(screen.queryByRole('tab', {name: 'Buyers'})).toBeNull();
    expect(screen.queryByText(BUYER_NAME, {hidden: true})).toBeNull();
  });

  test('a lost permission takes effect while a sync is still running', async () => {
    const user = await addUser({permissions: ['buyers.view', 'products.view']});
    backend.network.holdResponses('GET /products/changes');
    const phone = await launchAppAs(user);
    await backend.admin.api.patch(`/users/${user.id}`, {permissions: []});

    reloadScreen(phone);

    // The held request would end the sync only at its 15 s timeout.
    expect(
      await screen.findByText('Nothing here for you yet', {}, {timeout: 10000}),
    ).toBeOnTheScreen();
  });

  test('Check again shows a newly granted tab', async () => {
    const user = await addUser();
    await launchAppAs(user);
    await backend.admin.api.patch(`/users/${user.id}`, {
      permissions: ['buyers.view'],
    });

    await pressButton('Check again');

    expect(await screen.findByRole('tab', {name: 'Buyers'})).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  test('revokes the session on the server', async () => {
    const {tokens} = await launchSyncedApp();

    await signOut();

    const api = createApiClient(backend.network.url, tokens.accessToken);
    await waitFor(() => expect(api.get('/me')).rejects.toThrow('401'));
  });

  test('works offline, and deletes the tokens and the cache', async () => {
    const {phone} = await launchSyncedApp();
    await goOffline(phone);

    await signOut();

    await waitForEmptyKeychain(phone);
    expect(await findSignInButton()).toBeOnTheScreen();
    expect(await queryCache(phone, 'SELECT name FROM sqlite_master')).toEqual(
      [],
    );
  });

  test("a response still in flight never reaches the next user's screens or cache", async () => {
    const buyer = await addBuyer({name: BUYER_NAME});
    const releaseResponses = backend.network.holdResponses('GET /buyers', 3);
    const phone = await launchAppAs(
      await addUser({permissions: ['buyers.view']}),
    );
    // The list, its counts and the change feed.
    await waitFor(() =>
      expect(backend.network.listRequests('GET /buyers')).toHaveLength(3),
    );
    await signOut();
    await backend.admin.api.patch(`/buyers/${buyer.id}`, {name: 'Casa Limón'});
    await submitCredentials(await addUser({permissions: ['buyers.view']}));
    await screen.findByText('Casa Limón');
    await waitForFirstSync(phone);

    releaseResponses();
    await backend.admin.api.get('/me');

    expect(screen.queryByText(BUYER_NAME)).toBeNull();
    const cachedRows = await queryCache(phone, 'SELECT * FROM buyers');
    expect(cachedRows).toHaveLength(1);
    expect(JSON.stringify(cachedRows)).not.toContain(BUYER_NAME);
  });
});
