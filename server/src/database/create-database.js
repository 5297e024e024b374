import pg from 'pg';
import parseTimestamp from 'postgres-date';
import {toCamelCase} from './column-names.js';
import {isDatabaseUnavailable, isDeadlock} from './database-errors.js';

const CONNECTION_TIMEOUT_MS = 5000;
// A new connection's first queries are slow, so connections outlast a pause in traffic.
const IDLE_TIMEOUT_MS = 300_000;

const SESSION_SETTINGS = `
  -- Compiling takes longer than any of these queries does without it.
  SET jit = off;
  -- Every search reads the pending list of its index, so a write keeps it short.
  SET gin_pending_list_limit = '128kB';
  -- The default of 4 describes a spinning disk, and prefers reading whole tables.
  SET random_page_cost = 1.1;
  -- Frees the locks of a server process that lost its network in a transaction.
  SET idle_in_transaction_session_timeout = '60s'`;

// FIELD_LIMITS keeps every bigint below 2^53. A date stays a YYYY-MM-DD string,
// because a Date would move it with the time zone of the process.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, text => text);
// The release of this parser that pg bundles takes several times as long.
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);

function toRecord(keys, row) {
  const record = {};
  keys.forEach((key, index) => {
    record[key] = row[index];
  });
  return record;
}

/**
 * Wraps a pool or a transaction's client. Statements are `sql` templates, and
 * rows are returned with camelCase keys.
 */
function createExecutor(client, timeoutMs) {
  function runQuery({name, text, values}) {
    return client.query({
      name,
      text,
      values,
      rowMode: 'array',
      query_timeout: timeoutMs,
    });
  }

  async function queryRows(statement) {
    const result = await runQuery(statement);
    const keys = result.fields.map(field => toCamelCase(field.name));
    // Under load, V8 allocates `result.rows` in its old generation. Unless emptied,
    // it keeps the rows alive until a full collection, which lowers the request rate.
    return result.rows.splice(0).map(row => toRecord(keys, row));
  }

  return {
    queryRows,
    queryRow: async statement => (await queryRows(statement))[0],
    /** Resolves with the number of affected rows. */
    execute: async statement => (await runQuery(statement)).rowCount,
  };
}

// A lost connection rejects the query that uses it, and the pool discards it.
// Without a listener, the accompanying error event would end the process.
function ignoreConnectionError() {}

/** Resolves with whether the connection can be used again after `error`. */
async function rollBack(client, error) {
  // ROLLBACK would queue behind a query that timed out. Disconnecting also rolls back.
  if (isDatabaseUnavailable(error)) {
    return false;
  }
  return client.query('ROLLBACK').then(
    () => true,
    () => false,
  );
}

/**
 * @param {object} [timeouts] Without them, a query waits indefinitely.
 * @param {number} timeouts.queryTimeoutMs For a statement outside a transaction,
 *   and for BEGIN, COMMIT and ROLLBACK.
 * @param {number} timeouts.transactionQueryTimeoutMs For a statement inside one.
 */
export function createDatabase(
  databaseUrl,
  {queryTimeoutMs, transactionQueryTimeoutMs} = {},
) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    types,
    onConnect(client) {
      client.on('error', ignoreConnectionError);
      return client.query(SESSION_SETTINGS);
    },
  });
  pool.on('error', ignoreConnectionError);

  async function attemptTransaction(operation) {
    const client = await pool.connect();
    let isReusable = true;
    try {
      await client.query('BEGIN');
      const result = await operation(
        createExecutor(client, transactionQueryTimeoutMs),
      );
      await client.query('COMMIT');
      return result;
    } catch (error) {
      isReusable = await rollBack(client, error);
      throw error;
    } finally {
      client.release(!isReusable);
    }
  }

  /**
   * Runs `operation(transaction)`; commits when it resolves, else rolls back.
   * After a deadlock it runs once more, so it must have no other side effect.
   * Deleting a user can deadlock with that user's own write, because the
   * foreign key checks lock their rows in the opposite order.
   */
  function runTransaction(operation) {
    return attemptTransaction(operation).catch(error => {
      if (!isDeadlock(error)) {
        throw error;
      }
      return attemptTransaction(operation);
    });
  }

  return {...createExecutor(pool), runTransaction, close: () => pool.end()};
}
