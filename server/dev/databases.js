import {randomBytes} from 'node:crypto';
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

function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

function generateDatabaseName() {
  return `cratelane_test_${randomBytes(6).toString('hex')}`;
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

function executeOnServer(statement) {
  return executeStatement('postgres', statement);
}

/**
 * Creates the database if it is missing, migrates it and resolves with its URL.
 *
 * @param {string} [dumpSql] Loaded before the migrations are applied.
 */
export async function prepareDatabase(databaseName, dumpSql) {
  const matchCount = await executeOnServer(
    sql`SELECT FROM pg_database WHERE datname = ${databaseName}`,
  );
  if (matchCount === 0) {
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

/** Copies `sourceName`, which must have no connections, to a database with a random name. */
export async function createTemporaryCopy(sourceName) {
  const databaseName = generateDatabaseName();
  await executeOnServer(sql`
    CREATE DATABASE ${quoteIdentifier(databaseName)}
    TEMPLATE ${quoteIdentifier(sourceName)} STRATEGY FILE_COPY`);
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    dropDatabase: () => dropDatabase(databaseName),
  };
}

/** Creates a migrated database with a random name on the server of DATABASE_URL. */
export async function createTemporaryDatabase(dumpSql) {
  const databaseName = generateDatabaseName();
  return {
    databaseUrl: await prepareDatabase(databaseName, dumpSql),
    dropDatabase: () => dropDatabase(databaseName),
  };
}
