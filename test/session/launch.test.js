import {screen} from '@testing-library/react-native';

import {addUser, backend, issueTokens} from '../support/backend';
import {pressButton} from '../support/interactions';
import {
  createPhone,
  createSignedInPhone,
  launchApp,
  launchAppAs,
  restartApp,
  waitForFirstSync,
} from '../support/launchApp';
import {
  findSettingsButton,
  findSignInButton,
  submitCredentials,
} from './sessionSteps';

const TAB_NAMES = ['Orders', 'Routes', 'Buyers', 'Products'];

function listSubsets(items) {
  return items.reduce(
    (subsets, item) => subsets.flatMap(subset => [subset, [...subset, item]]),
    [[]],
  );
}

test.each(
  listSubsets(TAB_NAMES)
    .filter(tabNames => tabNames.length > 0)
    .map(tabNames => [tabNames]),
)('signing in with the view keys of %j opens the first', async tabNames => {
  const permissions = tabNames.map(name => `${name.toLowerCase()}.view`);
  const user = await addUser({permissions});
  await launchApp(await createPhone());

  await submitCredentials(user);

  await screen.findByRole('heading', {name: tabNames[0]});
  expect(TAB_NAMES.filter(name => screen.queryByRole('tab', {name}))).toEqual(
    tabNames,
  );
});

test('a user with no view permission sees an explanation and Settings', async () => {
  await launchAppAs(await addUser({permissions: []}));

  expect(screen.getByText('Nothing here for you yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Settings'})).toBeOnTheScreen();
});

test('a cold start with no connection opens signed in, with the last sync time', async () => {
  const phone = await launchAppAs(backend.admin);
  await waitForFirstSync(phone);
  backend.network.disconnect();

  await restartApp(phone);

  expect(await screen.findByText(/^Last synced today at/)).toBeOnTheScreen();
});

test('tokens left in the keychain by an earlier install lead to Login', async () => {
  const phone = await createPhone();
  await phone.tokenStorage.writeTokens(await issueTokens(backend.admin));

  await launchApp(phone);

  expect(await findSignInButton()).toBeOnTheScreen();
  expect(backend.network.listRequests()).toEqual([]);
});

test('an unreadable keychain leads to Login and is emptied', async () => {
  const phone = await createSignedInPhone();
  phone.tokenStorage.setReadError(new Error('E_INTERNAL_ERROR'));

  await launchApp(phone);

  expect(await findSignInButton()).toBeOnTheScreen();
  phone.tokenStorage.setReadError(null);
  expect(await phone.tokenStorage.readTokens()).toBeNull();
});

test('a cache that cannot be opened does not block the launch', async () => {
  const phone = await createSignedInPhone(await addUser());
  phone.cacheDatabase.openDatabase = () =>
    Promise.reject(new Error('disk I/O error'));

  await launchApp(phone);

  expect(await findSettingsButton()).toBeOnTheScreen();
});

test('a profile that failed to load can be retried', async () => {
  backend.network.respondWithStatus('GET /me', 500, 1);
  await launchAppAs(await addUser());
  await screen.findByText('Couldn’t load your account');

  await pressButton('Retry');

  expect(await findSettingsButton()).toBeOnTheScreen();
});

test('a render error shows the recovery screen, which reloads still signed in', async () => {
  // React reports the caught error on the console.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const phone = await launchAppAs(await addUser());
  phone.createUuid = () => {
    throw new Error('failure during render');
  };
  await pressButton('Settings');
  await pressButton('Change password');

  await pressButton('Reload the app');

  expect(await findSettingsButton()).toBeOnTheScreen();
  consoleError.mockRestore();
});
