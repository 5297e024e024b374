import {deleteDatabaseAsync, openDatabaseAsync} from 'expo-sqlite';
import {cacheDatabase} from './cacheDatabase';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(),
  deleteDatabaseAsync: jest.fn(),
}));

test('opens a database in the default directory, which backups exclude', async () => {
  await cacheDatabase.openDatabase('cache.db');

  expect(openDatabaseAsync.mock.calls).toEqual([['cache.db']]);
});

test('deletes a database from the default directory', async () => {
  await cacheDatabase.deleteDatabase('cache.db');

  expect(deleteDatabaseAsync.mock.calls).toEqual([['cache.db']]);
});

test('rejects when the database cannot be deleted', async () => {
  const error = new Error('Unable to delete database that is currently open');
  deleteDatabaseAsync.mockRejectedValueOnce(error);

  await expect(cacheDatabase.deleteDatabase('cache.db')).rejects.toBe(error);
});
