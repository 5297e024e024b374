import {readDatabaseUrl} from '../config.js';
import {checkDatabase} from '../database/check-database.js';
import {createDatabase} from '../database/create-database.js';
import {isDatabaseUnavailable} from '../database/database-errors.js';

function describeFailure(error) {
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is in use; stop the process that holds it or set PORT`;
  }
  // SQLSTATE 28: the credentials are refused. 3D000: the database does not exist.
  if (isDatabaseUnavailable(error) || /^(28|3D000)/.test(error.code)) {
    return `Cannot connect to PostgreSQL (${error.message || error.code}); start it, or set DATABASE_URL to a running server`;
  }
  return error.message;
}

/** Runs a commander `program`. A failure prints one line and exits with 1. */
export async function runCommand(program) {
  try {
    await program.parseAsync();
  } catch (error) {
    console.error(`error: ${describeFailure(error)}`);
    process.exit(1);
  }
}

/** Calls `operation` with the migrated database of DATABASE_URL, then closes it. */
export async function runWithDatabase(operation) {
  const database = createDatabase(readDatabaseUrl());
  try {
    await checkDatabase(database);
    return await operation(database);
  } finally {
    await database.close();
  }
}
