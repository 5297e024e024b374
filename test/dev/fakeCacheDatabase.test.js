import initSqlJs from 'sql.js';
import {createFakeAdapters} from '../../dev/adapters/createFakeAdapters';

const NAME = 'cache.db';

async function openCache(storage) {
  const sqlJs = await initSqlJs();
  const {cacheDatabase} = createFakeAdapters({sqlJs, storage});
  const connection = await cacheDatabase.openDatabase(NAME);
  await connection.execAsync('CREATE TABLE IF NOT EXISTS notes (text)');
  return {cacheDatabase, connection};
}

const insertNote = (connection, text) =>
  connection.runAsync('INSERT INTO notes VALUES (?)', [text]);

const listNotes = connection => connection.getAllAsync('SELECT * FROM notes');

test('persists committed writes and not those of an open transaction', async () => {
  const storage = new Map();
  const {connection} = await openCache(storage);
  await connection.execAsync('BEGIN');
  await insertNote(connection, 'committed');
  await connection.execAsync('COMMIT');
  await connection.execAsync('BEGIN');
  await insertNote(connection, 'uncommitted');

  const reloaded = await openCache(storage);

  expect(await listNotes(reloaded.connection)).toEqual([{text: 'committed'}]);
});

test('keeps the rows of a database that is closed and reopened', async () => {
  const {cacheDatabase, connection} = await openCache();
  await insertNote(connection, 'kept');
  await connection.closeAsync();

  const reopened = await cacheDatabase.openDatabase(NAME);

  expect(await listNotes(reopened)).toEqual([{text: 'kept'}]);
});

test('fails queries on a corrupt database as SQLite does', async () => {
  const {cacheDatabase, connection} = await openCache();

  await cacheDatabase.corruptDatabase(NAME);

  await expect(listNotes(connection)).rejects.toThrow('file is not a database');
});
