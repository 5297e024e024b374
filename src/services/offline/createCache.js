import {createBuyerCache} from './createBuyerCache';
import {createLocalDatabase} from './createLocalDatabase';
import {createOrderCache} from './createOrderCache';
import {createProductCache} from './createProductCache';
import {createRouteCache} from './createRouteCache';
import {CACHE_MIGRATIONS} from './migrations';

/** The signed-in user's copy of server data. It is deleted when the session ends. */
export function createCache(cacheDatabase) {
  const database = createLocalDatabase({
    cacheDatabase,
    name: 'cache.db',
    migrations: CACHE_MIGRATIONS,
  });

  return {
    buyers: createBuyerCache(database),
    orders: createOrderCache(database),
    products: createProductCache(database),
    routes: createRouteCache(database),

    async readValue(key) {
      const row = await database.queryRow(
        'SELECT value FROM cached_values WHERE key = ?',
        [key],
      );
      return row ? JSON.parse(row.value) : null;
    },

    writeValue: (key, value) =>
      database.execute('INSERT OR REPLACE INTO cached_values VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]),

    /** Deletes everything that a permission guards, and the feed cursors with it. */
    deleteRecords: () =>
      database.runTransaction(connection =>
        connection.execAsync(`
          DELETE FROM buyers; DELETE FROM products; DELETE FROM orders;
          DELETE FROM routes; DELETE FROM feed_cursors`),
      ),

    deleteAll: database.deleteAll,
    setRebuildListener: database.setRebuildListener,
  };
}
