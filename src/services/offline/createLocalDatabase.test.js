import initSqlJs from 'sql.js';

import {createFakeCacheDatabase} from '../../../dev/adapters/createFakeCacheDatabase';
import {createLocalDatabase} from './createLocalDatabase';

const FIRST_MIGRATION = 'CREATE TABLE notes (text TEXT)';
const SECOND_MIGRATION = 'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1';

const sqlJsLoading = initSqlJs();
let cacheDatabase;

beforeEach(async () => {
  cacheDatabase = createFakeCacheDatabase({sqlJs: await sqlJsLoading});
});

function openDatabase(migrations = [FIRST_MIGRATION]) {
  return createLocalDatabase({cacheDatabase, name: 'test.db', migrations});
}

const insertNote = database =>
  database.execute("INSERT INTO notes (text) VALUES ('kept')");
const listNotes = database => database.queryRows('SELECT * FROM notes');

test('a new version applies only its own migrations and keeps the rows', async () => {
  await insertNote(openDatabase());

  const database = openDatabase([FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await listNotes(database)).toEqual([{text: 'kept', rank: 1}]);
});

test('a migration that fails leaves no partial change', async () => {
  await insertNote(openDatabase());
  const database = openDatabase([
    FIRST_MIGRATION,
    `${SECOND_MIGRATION}; INVALID`,
  ]);

  await expect(listNotes(database)).rejects.toThrow('syntax error');

  expect(await listNotes(openDatabase())).toEqual([{text: 'kept'}]);
});

test('a failed transaction does not roll back a concurrent write', async () => {
  const database = openDatabase();

  await Promise.allSettled([
    database.runTransaction(async connection => {
      await connection.runAsync("INSERT INTO notes VALUES ('discarded')", []);
      throw new Error('Transaction failed');
    }),
    insertNote(database),
  ]);

  expect(await listNotes(database)).toEqual([{text: 'kept'}]);
});

describe('a deferred commit', () => {
  let storage;
  let database;

  async function listNotesAfterRestart() {
    cacheDatabase = createFakeCacheDatabase({
      sqlJs: await sqlJsLoading,
      storage,
    });
    return listNotes(openDatabase());
  }

  beforeEach(async () => {
    storage = new Map();
    cacheDatabase = createFakeCacheDatabase({
      sqlJs: await sqlJsLoading,
      storage,
    });
    database = openDatabase();
    await database.runTransaction(
      connection =>
        connection.runAsync("INSERT INTO notes VALUES ('deferred')", []),
      {isCommitDeferred: true},
    );
  });

  test('shows its changes to a read, which does not commit them', async () => {
    expect(await listNotes(database)).toEqual([{text: 'deferred'}]);
    expect(await listNotesAfterRestart()).toEqual([]);
  });

  test('does not delay the commit of the next write', async () => {
    await insertNote(database);

    expect(await listNotesAfterRestart()).toEqual([
      {text: 'deferred'},
      {text: 'kept'},
    ]);
  });
});

test('a damaged file is replaced by an empty one, and the listener is told', async () => {
  const database = openDatabase();
  const onRebuilt = jest.fn();
  database.setRebuildListener(onRebuilt);
  await insertNote(database);

  await cacheDatabase.corruptDatabase('test.db');

  expect(await listNotes(database)).toEqual([]);
  expect(onRebuilt).toHaveBeenCalledTimes(1);
});
