import noop from 'lodash/noop';

import {createTaskQueue} from '../../utils/createTaskQueue';

const DAMAGED_FILE_MESSAGE = /malformed|not a database|no such table/i;

// 16 MB holds the indexes of 50,000 buyers, whose pages a sync changes at random.
const CONNECTION_SETTINGS =
  'PRAGMA secure_delete = ON; PRAGMA cache_size = -16000';

/**
 * With `isCommitDeferred`, the transaction stays open. Reads see its changes, and
 * the next write commits or rolls them back together with its own.
 */
async function runInTransaction(
  connection,
  operation,
  {isCommitDeferred} = {},
) {
  if (!(await connection.isInTransactionAsync())) {
    await connection.execAsync('BEGIN');
  }
  try {
    const result = await operation(connection);
    if (!isCommitDeferred) {
      await connection.execAsync('COMMIT');
    }
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors; ROLLBACK then fails.
    await connection.execAsync('ROLLBACK').catch(noop);
    throw error;
  }
}

async function applyMigrations(connection, migrations) {
  const {user_version: appliedCount} = await connection.getFirstAsync(
    'PRAGMA user_version',
    [],
  );
  for (let index = appliedCount; index < migrations.length; index += 1) {
    await runInTransaction(connection, () =>
      connection.execAsync(
        `${migrations[index]}; PRAGMA user_version = ${index + 1}`,
      ),
    );
  }
}

/**
 * One SQLite file behind one connection. Operations run one at a time, so their
 * statements never interleave. A damaged file is replaced by an empty one.
 *
 * @param {object} options
 * @param {object} options.cacheDatabase The adapter.
 * @param {string} options.name File name.
 * @param {string[]} options.migrations SQL scripts; `user_version` counts the applied ones.
 */
export function createLocalDatabase({cacheDatabase, name, migrations}) {
  const enqueueTask = createTaskQueue();
  let connection = null;
  let isMigrated = false;
  let onRebuilt = noop;

  async function openConnection() {
    connection ??= await cacheDatabase.openDatabase(name);
    if (!isMigrated) {
      await connection.execAsync(CONNECTION_SETTINGS);
      await applyMigrations(connection, migrations);
      isMigrated = true;
    }
    return connection;
  }

  async function deleteFile() {
    // Opening creates a missing file, which the adapter could not delete.
    connection ??= await cacheDatabase.openDatabase(name);
    // This dummy write removes any journal of a killed process, which holds records too.
    await connection.execAsync('PRAGMA application_id = 0').catch(noop);
    await connection.closeAsync();
    connection = null;
    isMigrated = false;
    await cacheDatabase.deleteDatabase(name);
  }

  function runOperation(operation) {
    return enqueueTask(async () => {
      try {
        return await operation(await openConnection());
      } catch (error) {
        if (!DAMAGED_FILE_MESSAGE.test(error.message)) {
          throw error;
        }
        await deleteFile();
        onRebuilt();
        return operation(await openConnection());
      }
    });
  }

  function runTransaction(operation, options) {
    return runOperation(open => runInTransaction(open, operation, options));
  }

  return {
    queryRows: (sql, params = []) =>
      runOperation(open => open.getAllAsync(sql, params)),
    queryRow: (sql, params = []) =>
      runOperation(open => open.getFirstAsync(sql, params)),
    execute: (sql, params = []) =>
      runTransaction(open => open.runAsync(sql, params)),
    runTransaction,
    commitDeferredChanges: () =>
      enqueueTask(() => connection && runInTransaction(connection, noop)),
    deleteAll: () => enqueueTask(deleteFile),
    setRebuildListener(listener) {
      onRebuilt = listener;
    },
  };
}
