import {createRecordAccess, insertRows} from './cacheStatements';
import {createFeedCursor} from './createFeedCursor';

/** A cache table that only a change feed fills. `toRow` maps a record to its columns. */
export function createFeedTable(database, tableName, toRow) {
  /** Replaces changed rows, because an upsert would need a statement journal. */
  async function storePage(connection, {items}) {
    await connection.runAsync(
      `DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(items.map(item => item.id))],
    );
    const records = items.filter(item => !item.isDeleted);
    await insertRows(connection, tableName, records.map(toRow));
  }

  return {
    ...createRecordAccess(database, tableName),
    ...createFeedCursor(database, tableName, storePage),
  };
}
