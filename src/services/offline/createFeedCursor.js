import {upsertRows} from './cacheStatements';

/**
 * Returns `readCursor` and `applyChanges` for a table that a server feed keeps current.
 *
 * @param {(connection: object, page: object) => Promise<void>} storePage
 */
export function createFeedCursor(database, tableName, storePage) {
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
  function applyChanges(cursor, page) {
    return database.runTransaction(async connection => {
      if ((await selectCursor(connection)) !== cursor) {
        return false;
      }
      await storePage(connection, page);
      await upsertRows(connection, 'feed_cursors', [
        {table_name: tableName, cursor: page.nextCursor},
      ]);
      return true;
    });
  }

  return {
    readCursor: () => database.runTransaction(selectCursor),
    applyChanges,
  };
}
