import sql, {empty} from 'sql-template-tag';
import {toSnakeCase} from '../../database/column-names.js';
import {isUniqueViolation} from '../../database/database-errors.js';
import {quoteIdentifier} from '../../database/sql-fragments.js';
import {ApiError} from '../../errors.js';

const PAGE_SIZE = 500;

export const BUYER_COLUMNS = sql`buyer_code, name, address, city, contact_name, phone, notes, lat, lng`;
export const PRODUCT_COLUMNS = sql`product_code, name, unit, price_cents`;

// An import writes neither `active` nor `deleted_at`. It also omits `created_by`,
// which only scopes idempotency keys, and would cost a foreign key check per row.
const TABLES = {
  buyers: {
    readColumns: sql`${BUYER_COLUMNS}, location_accuracy_m IS NOT NULL AS is_captured`,
    writtenColumns: sql`${BUYER_COLUMNS},
      location_accuracy_m, location_captured_at, location_captured_by, location_device_time`,
    codeIndexName: 'buyers_buyer_code_key',
  },
  products: {
    readColumns: PRODUCT_COLUMNS,
    writtenColumns: PRODUCT_COLUMNS,
    codeIndexName: 'products_product_code_key',
  },
};

/** Returns the next page of records by id, deleted ones included. */
export function listRecordsAfter(executor, resource, lastId) {
  return executor.queryRows(sql`
    SELECT id, deleted_at IS NOT NULL AS is_deleted, ${TABLES[resource].readColumns}
    FROM ${quoteIdentifier(resource)}
    ${lastId ? sql`WHERE id > ${lastId}` : empty}
    ORDER BY id LIMIT ${PAGE_SIZE}`);
}

function toRow(record) {
  const row = {};
  for (const key of Object.keys(record)) {
    row[toSnakeCase(key)] = record[key];
  }
  return row;
}

function toRowsJson(records) {
  return JSON.stringify(records.map(toRow));
}

// PostgreSQL folds the case of a few letters, such as İ, differently from JavaScript.
export function executeWrite(transaction, resource, statement) {
  return transaction.execute(statement).catch(error => {
    throw isUniqueViolation(error, TABLES[resource].codeIndexName)
      ? new ApiError(409, 'code_in_use', 'Two codes differ only in letter case')
      : error;
  });
}

/**
 * Merges entries into the search indexes in large groups, and leaves the last group
 * to `vacuumTable`. Every search reads the pending lists meanwhile, which bounds their size.
 */
export function enlargePendingLists(transaction) {
  return transaction.execute(
    sql`SET LOCAL gin_pending_list_limit = '3MB'; SET LOCAL work_mem = '32MB'`,
  );
}

/**
 * Merges the pending lists, which every search would otherwise read until the
 * next write, and renews the statistics that plans are based on.
 */
export function vacuumTable(database, resource) {
  return database.execute(
    sql`VACUUM (ANALYZE, SKIP_LOCKED) ${quoteIdentifier(resource)}`,
  );
}

export function buildInsert(resource, records) {
  const table = quoteIdentifier(resource);
  const columns = TABLES[resource].writtenColumns;
  return sql`
    INSERT INTO ${table} (${columns}) SELECT ${columns}
    FROM json_populate_recordset(NULL::${table}, ${toRowsJson(records)})`;
}

/** Each of `changes` has an `id`. A column that it omits keeps its value. */
export function buildUpdate(resource, changes) {
  const columns = TABLES[resource].writtenColumns;
  return sql`
    UPDATE ${quoteIdentifier(resource)} AS stored
    SET (${columns}) = (SELECT ${columns} FROM json_populate_record(stored, change))
    FROM json_array_elements(${toRowsJson(changes)}) AS change
    WHERE stored.id = (change ->> 'id')::uuid`;
}
