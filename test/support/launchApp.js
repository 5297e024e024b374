import {render, screen, waitFor} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import initSqlJs from 'sql.js';

import {createFakeAdapters} from '../../dev/adapters/createFakeAdapters';
import {createApp} from '../../src/createApp';
import {backend, issueTokens} from './backend';
import {waitForTextToDisappear} from './interactions';

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

const sqlJsLoading = initSqlJs();

function PhoneWindow({children}) {
  return (
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      {children}
    </SafeAreaProvider>
  );
}

// Responses of a real server update the screen at any time, outside `act`.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Returns the stand-in adapters of a phone on which the app was never run. */
export async function createPhone() {
  return createFakeAdapters({sqlJs: await sqlJsLoading});
}

/** Returns a phone that holds a session of `user`, as after signing in. */
export async function createSignedInPhone(user = backend.admin) {
  const phone = await createPhone();
  await phone.preferenceStorage.setItem('installMarker', 'true');
  await phone.tokenStorage.writeTokens(await issueTokens(user));
  return phone;
}

/** Starts the app on `phone` and waits for its first screen. */
export async function launchApp(phone) {
  const App = createApp({apiBaseUrl: backend.network.url, adapters: phone});
  render(<App />, {wrapper: PhoneWindow});
  await waitFor(() =>
    expect(screen.getAllByRole('button')).not.toHaveLength(0),
  );
  return phone;
}

/** Starts the app signed in as `user`, and resolves with the phone. */
export async function launchAppAs(user) {
  return launchApp(await createSignedInPhone(user));
}

export function restartApp(phone) {
  screen.unmount();
  return launchApp(phone);
}

/** Runs `sql` on the phone's cache, and resolves with the rows. */
export async function queryCache(phone, sql) {
  const connection = await phone.cacheDatabase.openDatabase('cache.db');
  return connection.getAllAsync(sql, []);
}

export function waitForFirstSync(phone) {
  return waitFor(async () => {
    const sql = "SELECT 1 FROM cached_values WHERE key = 'lastSyncedAt'";
    expect(await queryCache(phone, sql)).toHaveLength(1);
  });
}

/** Cuts the connection and waits for the banner. Resolves with a function that restores it. */
export async function goOffline(phone) {
  const liftRule = backend.network.disconnect();
  phone.connectivityMonitor.emitChange();
  await screen.findByText(/^You’re offline/);

  return async function goOnline() {
    liftRule();
    phone.connectivityMonitor.emitChange();
    await waitForTextToDisappear(/^You’re offline/);
  };
}
