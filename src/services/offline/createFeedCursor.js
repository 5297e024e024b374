import {upsertRows} from './cacheStatements';

const SELECT_CURSOR = 'SELECT cursor FROM feed_cursors WHERE table_name = ?';

/**
 * Tracks how far a server feed has been stored in `tableName`.
 *
 * @param {(connection: object, page: object) => Promise<void>} storePage
 */
export function createFeedCursor(database, tableName, storePage) {
  async function readCursor() {
    const row = await database.queryRow(SELECT_CURSOR, [tableName]);
    return row?.cursor;
  }

  /** Runs `operation` in a transaction if `cursor` is still the stored one, and resolves with whether it was. */
  function runAtCursor(cursor, operation, transactionOptions) {
    return database.runTransaction(async connection => {
      const row = await connection.getFirstAsync(SELECT_CURSOR, [tableName]);
      const isCurrent = row?.cursor === cursor;
      if (isCurrent) {
        await operation(connection);
      }
      return isCurrent;
    }, transactionOptions);
  }

  /**
   * Stores a page that was requested with `cursor`, together with its next
   * cursor. Resolves with false, storing nothing, if the cursor has changed since.
   */
  function applyChanges(cursor, page, transactionOptions) {
    async function storePageAndCursor(connection) {
      await storePage(connection, page);
      await upsertRows(connection, 'feed_cursors', [
        {table_name: tableName, cursor: page.nextCursor},
      ]);
    }
    return runAtCursor(cursor, storePageAndCursor, transactionOptions);
  }

  return {
    readCursor,
    runAtCursor,
    applyChanges,
    commitDeferredChanges: database.commitDeferredChanges,
  };
}
