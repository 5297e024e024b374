import {deleteDatabaseAsync, openDatabaseAsync} from 'expo-sqlite';

/** The native projects exclude expo-sqlite's default directory from backups. */
export const cacheDatabase = {
  openDatabase: name => openDatabaseAsync(name),

  /** Rejects while a connection to `name` is open. A missing file is not an error. */
  async deleteDatabase(name) {
    try {
      await deleteDatabaseAsync(name);
    } catch (error) {
      // On iOS every failed deletion has the same code; only the message differs.
      if (!error.message.includes('not found')) {
        throw error;
      }
    }
  },
};
