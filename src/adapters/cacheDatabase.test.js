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

test.each([
  ['iOS', 'Database /SQLite/cache.db not found'],
  ['Android', "Database '/SQLite/cache.db' not found"],
])('ignores the deletion of a missing database on %s', async (_, message) => {
  deleteDatabaseAsync.mockRejectedValue(new Error(message));

  await expect(
    cacheDatabase.deleteDatabase('cache.db'),
  ).resolves.toBeUndefined();
});

test('rejects when the database cannot be deleted', async () => {
  const error = new Error('Unable to delete database that is currently open');
  deleteDatabaseAsync.mockRejectedValue(error);

  await expect(cacheDatabase.deleteDatabase('cache.db')).rejects.toBe(error);
});
