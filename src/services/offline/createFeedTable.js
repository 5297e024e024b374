import partition from 'lodash/partition';

import {createRecordAccess, upsertRows} from './cacheStatements';

/** A cache table that only a change feed fills. `toRow` maps a record to its columns. */
export function createFeedTable(database, tableName, toRow) {
  async function selectCursor(connection) {
    const row = await connection.getFirstAsync(
      'SELECT cursor FROM feed_cursors WHERE table_name = ?',
      [tableName],
    );
    return row?.cursor;
  }

  /**
   * Stores a page that was requested with `cursor`, together with its next
   * cursor. Resolves with false, storing nothing, if the table was cleared since.
   */
  function applyChanges(cursor, {items, nextCursor}) {
    const [deletedItems, records] = partition(items, 'isDeleted');
    return database.runTransaction(async connection => {
      if ((await selectCursor(connection)) !== cursor) {
        return false;
      }
      await connection.runAsync(
        `DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(deletedItems.map(item => item.id))],
      );
      await upsertRows(connection, tableName, records.map(toRow));
      await upsertRows(connection, 'feed_cursors', [
        {table_name: tableName, cursor: nextCursor},
      ]);
      return true;
    });
  }

  return {
    ...createRecordAccess(database, tableName),
    readCursor: () => database.runTransaction(selectCursor),
    applyChanges,
  };
}
