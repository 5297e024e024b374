import {createHash, randomBytes} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import sql, {raw} from 'sql-template-tag';
import {MIGRATIONS_DIRECTORY} from '../src/database/migrations.js';
import {quoteIdentifier} from '../src/database/sql-fragments.js';
import {
  dropDatabase,
  executeOnServer,
  getDatabaseUrl,
  hasDatabase,
  prepareDatabase,
} from './databases.js';

let templateNamePromise;

function generateDatabaseName() {
  return `cratelane_test_${randomBytes(6).toString('hex')}`;
}

function buildHandle(databaseName) {
  return {
    databaseName,
    databaseUrl: getDatabaseUrl(databaseName),
    dropDatabase: () => dropDatabase(databaseName),
  };
}

function hashMigrations() {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(MIGRATIONS_DIRECTORY).sort()) {
    hash.update(fileName);
    hash.update(readFileSync(join(MIGRATIONS_DIRECTORY, fileName)));
  }
  return hash.digest('hex').slice(0, 12);
}

/**
 * Resolves with the name of a migrated, empty database, which later runs reuse
 * until a migration changes. It gets that name only once it is complete.
 */
async function prepareTemplate() {
  const templateName = `cratelane_template_${hashMigrations()}`;
  if (await hasDatabase(templateName)) {
    return templateName;
  }
  const draftName = generateDatabaseName();
  await prepareDatabase(draftName);
  try {
    await executeOnServer(sql`
      ALTER DATABASE ${quoteIdentifier(draftName)} RENAME TO ${quoteIdentifier(templateName)}`);
  } catch (error) {
    await dropDatabase(draftName);
    // A concurrent process may have completed its template first.
    if (!(await hasDatabase(templateName))) {
      throw error;
    }
  }
  return templateName;
}

/**
 * Copies `sourceName`, which must have no connections, to a database with a random name.
 *
 * @param {'FILE_COPY' | 'WAL_LOG'} strategy WAL_LOG is faster for a small database.
 */
export async function createTemporaryCopy(sourceName, strategy = 'FILE_COPY') {
  const databaseName = generateDatabaseName();
  await executeOnServer(sql`
    CREATE DATABASE ${quoteIdentifier(databaseName)}
    TEMPLATE ${quoteIdentifier(sourceName)} STRATEGY ${raw(strategy)}`);
  return buildHandle(databaseName);
}

/**
 * Creates a migrated database with a random name on the server of DATABASE_URL.
 *
 * @param {string} [dumpSql] Loaded before the migrations are applied.
 */
export async function createTemporaryDatabase(dumpSql) {
  if (dumpSql) {
    const databaseName = generateDatabaseName();
    await prepareDatabase(databaseName, dumpSql);
    return buildHandle(databaseName);
  }
  templateNamePromise ??= prepareTemplate();
  const copy = await createTemporaryCopy(await templateNamePromise, 'WAL_LOG');
  await executeOnServer(
    sql`ALTER DATABASE ${quoteIdentifier(copy.databaseName)} SET synchronous_commit = off`,
  );
  return copy;
}
