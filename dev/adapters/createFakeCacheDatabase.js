const CORRUPT_FILE_BYTES = new Uint8Array(4096).fill(0x2a);

const buildStorageKey = name => `sqlite/${name}`;

/** expo-sqlite binds undefined as NULL, whereas sql.js throws. */
const normalizeParams = (params = []) => params.map(value => value ?? null);

function selectRows(database, sql, params) {
  const statement = database.prepare(sql);
  try {
    statement.bind(normalizeParams(params));
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** sql.js does not expose autocommit, but BEGIN fails inside a transaction. */
function isInTransaction(database) {
  try {
    database.exec('BEGIN; ROLLBACK');
    return false;
  } catch {
    return true;
  }
}

/** `export` reopens the database, which resets `PRAGMA foreign_keys`. */
function exportBytes(database) {
  const [pragma] = selectRows(database, 'PRAGMA foreign_keys');
  const bytes = database.export();
  database.exec(`PRAGMA foreign_keys = ${pragma.foreign_keys}`);
  return bytes;
}

/** Runs the app's SQL on sql.js, and saves each commit to `storage` if one is given. */
export function createFakeCacheDatabase({sqlJs, storage}) {
  // As in expo-sqlite, connections to one name share one handle. It stays open
  // until the database is deleted, because it holds the data.
  const openDatabases = new Map();
  let isAutosaveEnabled = Boolean(storage);

  const saveDatabase = name =>
    storage.set(buildStorageKey(name), exportBytes(openDatabases.get(name)));

  function closeDatabase(name) {
    openDatabases.get(name)?.close();
    openDatabases.delete(name);
  }

  function createConnection(name) {
    let isClosed = false;

    function getDatabase() {
      if (isClosed || !openDatabases.has(name)) {
        throw new Error(`The connection to database "${name}" is closed`);
      }
      return openDatabases.get(name);
    }

    async function saveIfCommitted() {
      if (isAutosaveEnabled && !isInTransaction(getDatabase())) {
        await saveDatabase(name);
      }
    }

    return {
      async execAsync(sql) {
        getDatabase().exec(sql);
        await saveIfCommitted();
      },
      async runAsync(sql, params) {
        getDatabase().run(sql, normalizeParams(params));
        const [result] = selectRows(
          getDatabase(),
          'SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId',
        );
        await saveIfCommitted();
        return result;
      },
      getAllAsync: async (sql, params) =>
        selectRows(getDatabase(), sql, params),
      getFirstAsync: async (sql, params) =>
        selectRows(getDatabase(), sql, params)[0] ?? null,
      isInTransactionAsync: async () => isInTransaction(getDatabase()),
      async closeAsync() {
        isClosed = true;
      },
    };
  }

  return {
    async openDatabase(name) {
      const bytes = await storage?.get(buildStorageKey(name));
      if (!openDatabases.has(name)) {
        openDatabases.set(name, new sqlJs.Database(bytes?.slice()));
      }
      return createConnection(name);
    },
    async deleteDatabase(name) {
      closeDatabase(name);
      await storage?.delete(buildStorageKey(name));
    },

    /** For benchmarks: a phone does not copy the whole file after each commit. */
    disableAutosave() {
      isAutosaveEnabled = false;
    },
    saveDatabase,
    /** The databases opened through this adapter and not deleted since. */
    listDatabaseNames: () => [...openDatabases.keys()],
    /** Every query on `name` then fails with "file is not a database". */
    async corruptDatabase(name) {
      closeDatabase(name);
      openDatabases.set(name, new sqlJs.Database(CORRUPT_FILE_BYTES.slice()));
      await storage?.set(buildStorageKey(name), CORRUPT_FILE_BYTES);
    },
  };
}
