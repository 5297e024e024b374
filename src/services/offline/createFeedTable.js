import partition from 'lodash/partition';

import {createRecordAccess, upsertRows} from './cacheStatements';
import {createFeedCursor} from './createFeedCursor';

/** A cache table that only a change feed fills. `toRow` maps a record to its columns. */
export function createFeedTable(database, tableName, toRow) {
  async function storePage(connection, {items}) {
    const [deletedItems, records] = partition(items, 'isDeleted');
    await connection.runAsync(
      `DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(deletedItems.map(item => item.id))],
    );
    await upsertRows(connection, tableName, records.map(toRow));
  }

  return {
    ...createRecordAccess(database, tableName),
    ...createFeedCursor(database, tableName, storePage),
  };
}
