import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

// FIELD_LIMITS keeps every bigint below 2^53. A date stays a YYYY-MM-DD string,
// because a Date would move it with the time zone of the process.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, text => text);

function toCamelCase(columnName) {
  return columnName.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());
}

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
function createExecutor(client) {
  async function queryRows({text, values}) {
    const result = await client.query({text, values, rowMode: 'array'});
    const keys = result.fields.map(field => toCamelCase(field.name));
    return result.rows.map(row => toRecord(keys, row));
  }

  return {
    queryRows,
    queryRow: async statement => (await queryRows(statement))[0],
    /** Resolves with the number of affected rows. */
    execute: async ({text, values}) =>
      (await client.query(text, values)).rowCount,
  };
}

// A lost connection rejects the query that uses it, and the pool discards it.
// Without a listener, the accompanying error event would end the process.
function ignoreConnectionError() {}

export function createDatabase(databaseUrl) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));

  /** Runs `operation(transaction)`; commits when it resolves, else rolls back. */
  async function runTransaction(operation) {
    const client = await pool.connect();
    try {
      await client.query('BEGIN');
      const result = await operation(createExecutor(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(ignoreConnectionError);
      throw error;
    } finally {
      client.release();
    }
  }

  return {...createExecutor(pool), runTransaction, close: () => pool.end()};
}
