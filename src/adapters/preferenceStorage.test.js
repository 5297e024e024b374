import {preferenceStorage} from './preferenceStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('reads back a stored item', async () => {
  await preferenceStorage.setItem('theme', 'dark');

  expect(await preferenceStorage.getItem('theme')).toBe('dark');
});

test('reads null after an item is removed', async () => {
  await preferenceStorage.setItem('theme', 'dark');
  await preferenceStorage.removeItem('theme');

  expect(await preferenceStorage.getItem('theme')).toBeNull();
});
