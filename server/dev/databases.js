import sql, {raw} from 'sql-template-tag';
import {Type} from 'typebox';
import {readConfig} from '../src/config.js';
import {createDatabase} from '../src/database/create-database.js';
import {applyMigrations} from '../src/database/migrations.js';
import {quoteIdentifier} from '../src/database/sql-fragments.js';

const INSUFFICIENT_PRIVILEGE = '42501';

const {DATABASE_URL} = readConfig(
  Type.Object({
    DATABASE_URL: Type.String({
      default: 'postgres://postgres:postgres@127.0.0.1:5432/cratelane_dev',
    }),
  }),
);

export function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function executeStatement(databaseName, statement) {
  const database = createDatabase(getDatabaseUrl(databaseName));
  try {
    return await database.execute(statement);
  } catch (error) {
    throw error.code === INSUFFICIENT_PRIVILEGE
      ? new Error('The role of DATABASE_URL needs the CREATEDB privilege')
      : error;
  } finally {
    await database.close();
  }
}

export function executeOnServer(statement) {
  return executeStatement('postgres', statement);
}

export async function hasDatabase(databaseName) {
  const matchCount = await executeOnServer(
    sql`SELECT FROM pg_database WHERE datname = ${databaseName}`,
  );
  return matchCount > 0;
}

/**
 * Creates the database if it is missing, migrates it and resolves with its URL.
 *
 * @param {string} [dumpSql] Loaded before the migrations are applied.
 */
export async function prepareDatabase(databaseName, dumpSql) {
  if (!(await hasDatabase(databaseName))) {
    await executeOnServer(
      sql`CREATE DATABASE ${quoteIdentifier(databaseName)}`,
    );
  }
  if (dumpSql) {
    await executeStatement(databaseName, raw(dumpSql));
  }
  await applyMigrations(getDatabaseUrl(databaseName));
  return getDatabaseUrl(databaseName);
}

export function prepareDevelopmentDatabase() {
  return prepareDatabase(new URL(DATABASE_URL).pathname.slice(1));
}

export function dropDatabase(databaseName) {
  return executeOnServer(
    sql`DROP DATABASE ${quoteIdentifier(databaseName)} WITH (FORCE)`,
  );
}
