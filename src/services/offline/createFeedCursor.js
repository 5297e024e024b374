import {upsertRows} from './cacheStatements';

/**
 * Tracks how far a server feed has been stored in `tableName`.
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

  /** Runs `operation` in a transaction if `cursor` is still the stored one, and resolves with whether it was. */
  function runAtCursor(cursor, operation) {
    return database.runTransaction(async connection => {
      const isCurrent = (await selectCursor(connection)) === cursor;
      if (isCurrent) {
        await operation(connection);
      }
      return isCurrent;
    });
  }

  /**
   * Stores a page that was requested with `cursor`, together with its next
   * cursor. Resolves with false, storing nothing, if the table was cleared since.
   */
  function applyChanges(cursor, page) {
    return runAtCursor(cursor, async connection => {
      await storePage(connection, page);
      await upsertRows(connection, 'feed_cursors', [
        {table_name: tableName, cursor: page.nextCursor},
      ]);
    });
  }

  return {
    readCursor: () => database.runTransaction(selectCursor),
    runAtCursor,
    applyChanges,
  };
}
