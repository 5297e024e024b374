import {createUuid} from './createUuid';

jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));

test('returns a new UUID from expo-crypto on each call', () => {
  const uuid = createUuid();

  expect(uuid).toMatch(/^[\da-f-]{36}$/);
  expect(createUuid()).not.toBe(uuid);
});
