import * as Keychain from 'react-native-keychain';
import {tokenStorage} from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const TOKENS = {accessToken: 'access', refreshToken: 'refresh'};

const buildError = code => Object.assign(new Error('Keychain error'), {code});

beforeEach(() => {
  const items = new Map();
  Keychain.getGenericPassword.mockImplementation(
    async ({service}) => items.get(service) ?? false,
  );
  Keychain.setGenericPassword.mockImplementation(
    async (username, password, {service, storage}) => {
      items.set(service, {username, password});
      return {service, storage};
    },
  );
  Keychain.resetGenericPassword.mockImplementation(async ({service}) =>
    items.delete(service),
  );
});

test('reads null from an empty keychain', async () => {
  expect(await tokenStorage.readTokens()).toBeNull();
});

test('reads back the written tokens', async () => {
  await tokenStorage.writeTokens(TOKENS);

  expect(await tokenStorage.readTokens()).toEqual(TOKENS);
});

test('writes an item that stays on the device and needs no biometrics', async () => {
  await tokenStorage.writeTokens(TOKENS);

  expect(Keychain.setGenericPassword.mock.lastCall[2]).toEqual({
    service: 'com.cratelane.app.tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('reads null after the tokens are cleared', async () => {
  await tokenStorage.writeTokens(TOKENS);
  await tokenStorage.clearTokens();

  expect(await tokenStorage.readTokens()).toBeNull();
});

test('rejects a write that the keychain answers with false', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(tokenStorage.writeTokens(TOKENS)).rejects.toThrow(
    'did not store',
  );
});

test.each([
  ['E_AUTH_INTERACTION_NOT_ALLOWED', 'device_locked'],
  ['E_INTERNAL_ERROR', 'E_INTERNAL_ERROR'],
])('reports the read error %s as %s', async (libraryCode, expectedCode) => {
  Keychain.getGenericPassword.mockRejectedValue(buildError(libraryCode));

  await expect(tokenStorage.readTokens()).rejects.toHaveProperty(
    'code',
    expectedCode,
  );
});
