import {readdir} from 'node:fs/promises';
import {basename} from 'node:path';
import {fileURLToPath} from 'node:url';
import sql from 'sql-template-tag';

export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

function discardLogLine() {}

/** Applies the pending migrations and resolves with their names. */
export async function applyMigrations(databaseUrl) {
  // Loaded on use, because most processes only check for pending migrations.
  const {runner} = await import('node-pg-migrate');
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: discardLogLine,
  });
  return migrations.map(migration => migration.name);
}

async function listAppliedMigrations(database) {
  const {hasTable} = await database.queryRow(
    sql`SELECT to_regclass('migrations') IS NOT NULL AS has_table`,
  );
  const rows = hasTable
    ? await database.queryRows(sql`SELECT name FROM migrations`)
    : [];
  return rows.map(row => row.name);
}

export async function listPendingMigrations(database) {
  const appliedNames = await listAppliedMigrations(database);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  return fileNames
    .map(fileName => basename(fileName, '.sql'))
    .filter(name => !appliedNames.includes(name));
}
