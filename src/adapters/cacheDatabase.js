import {deleteDatabaseAsync, openDatabaseAsync} from 'expo-sqlite';

/** The native projects exclude expo-sqlite's default directory from backups. */
export const cacheDatabase = {
  openDatabase: name => openDatabaseAsync(name),

  /** Rejects if the file is missing or a connection to it is open. */
  deleteDatabase: name => deleteDatabaseAsync(name),
};
