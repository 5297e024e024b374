import {createFakeAppStateMonitor} from '../../../dev/adapters/createFakeAppStateMonitor';
import {createFakePreferenceStorage} from '../../../dev/adapters/createFakePreferenceStorage';
import {createFakeTokenStorage} from '../../../dev/adapters/createFakeTokenStorage';
import {createTokenVault} from './createTokenVault';

const TOKENS = {accessToken: 'access', refreshToken: 'refresh'};

function createAdapters() {
  const storage = new Map();
  return {
    appStateMonitor: createFakeAppStateMonitor(),
    preferenceStorage: createFakePreferenceStorage({storage}),
    tokenStorage: createFakeTokenStorage({storage}),
  };
}

/** The adapters of a phone on which the app was launched and signed in. */
async function createSignedInAdapters() {
  const adapters = createAdapters();
  const vault = createTokenVault(adapters);
  await vault.readTokens();
  await vault.writeTokens(TOKENS);
  return adapters;
}

test('tokens of this install survive a restart', async () => {
  const adapters = await createSignedInAdapters();

  expect(await createTokenVault(adapters).readTokens()).toEqual(TOKENS);
});

test('tokens left by an earlier install are ignored and deleted', async () => {
  const adapters = createAdapters();
  await adapters.tokenStorage.writeTokens(TOKENS);

  expect(await createTokenVault(adapters).readTokens()).toBeNull();
  expect(await adapters.tokenStorage.readTokens()).toBeNull();
});

test('an unreadable install marker keeps the tokens', async () => {
  const adapters = await createSignedInAdapters();
  adapters.preferenceStorage.getItem = () => Promise.reject(new Error('I/O'));

  expect(await createTokenVault(adapters).readTokens()).toEqual(TOKENS);
});

test('a locked keychain is read again in the foreground', async () => {
  const adapters = await createSignedInAdapters();
  adapters.tokenStorage.setReadError({code: 'device_locked'});
  const reading = createTokenVault(adapters).readTokens();
  await new Promise(setImmediate);

  adapters.tokenStorage.setReadError(null);
  adapters.appStateMonitor.setForeground(true);

  expect(await reading).toEqual(TOKENS);
});

test('a deletion waits for a slow write, so no token outlives it', async () => {
  const adapters = await createSignedInAdapters();
  const {writeTokens} = adapters.tokenStorage;
  adapters.tokenStorage.writeTokens = tokens =>
    new Promise(setImmediate).then(() => writeTokens(tokens));
  const vault = createTokenVault(adapters);

  await Promise.all([vault.writeTokens(TOKENS), vault.clearTokens()]);

  expect(await vault.readTokens()).toBeNull();
});
