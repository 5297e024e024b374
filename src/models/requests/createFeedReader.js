/**
 * Returns the `readCache` of a query on a table that a change feed fills. Until
 * the feed has been read, an empty table is a miss, not an empty result.
 *
 * @param {'buyers' | 'products'} tableName
 * @param {(table: object, params: object) => Promise} readTable
 */
export function createFeedReader(tableName, readTable) {
  return async ({cache}, params) => {
    const table = cache[tableName];
    return (await table.readCursor()) ? readTable(table, params) : null;
  };
}
