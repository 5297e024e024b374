import chunk from 'lodash/chunk';
import isPlainObject from 'lodash/isPlainObject';

import {
  normalizeSearchText,
  splitSearchWords,
} from '../../utils/normalizeSearchText';

// A condition is `{sql, params}`. Table and column names come from this
// directory's code; every value is bound.

const SHORT_QUERY_PATTERN = /^[\p{L}\p{N}]{1,2}$/u;

// Well within SQLite's limit of 32,766 bound values.
const MAX_ROWS_PER_STATEMENT = 500;

const toParam = value => (isPlainObject(value) ? JSON.stringify(value) : value);

/**
 * Inserts `rows`, which are objects keyed by column; an object is stored as JSON.
 * OR FAIL saves SQLite a statement journal, but keeps the rows before an error, so
 * call it in `runTransaction`, which rolls them back.
 */
export async function insertRows(
  connection,
  tableName,
  rows,
  conflictSql = '',
) {
  for (const batch of chunk(rows, MAX_ROWS_PER_STATEMENT)) {
    const columns = Object.keys(batch[0]);
    const placeholders = `(${columns.map(() => '?')})`;
    await connection.runAsync(
      `INSERT OR FAIL INTO ${tableName} (${columns})
       VALUES ${batch.map(() => placeholders)} ${conflictSql}`,
      batch.flatMap(Object.values).map(toParam),
    );
  }
}

/** A null column keeps its stored value, so a list row never erases a full record. */
export function upsertRows(connection, tableName, rows) {
  const assignments = Object.keys(rows[0] ?? {}).map(
    column => `${column} = coalesce(excluded.${column}, ${column})`,
  );
  return insertRows(
    connection,
    tableName,
    rows,
    `ON CONFLICT DO UPDATE SET ${assignments}`,
  );
}

/** Deletes the rows of `tableName` that meet `condition` and are not among `records`. */
export function deleteOtherRows(connection, tableName, condition, records) {
  return connection.runAsync(
    `DELETE FROM ${tableName}
     WHERE (${condition.sql}) AND id NOT IN (SELECT value FROM json_each(?))`,
    [...condition.params, JSON.stringify(records.map(record => record.id))],
  );
}

/** Joins the truthy `conditions` with 'AND' or 'OR'. With none, all rows match. */
export function joinConditions(operator, conditions) {
  const present = conditions.filter(Boolean);
  return {
    sql: present.map(({sql}) => `(${sql})`).join(` ${operator} `) || 'true',
    params: present.flatMap(({params = []}) => params),
  };
}

export function buildWordsCondition(column, searchText) {
  return joinConditions(
    'AND',
    splitSearchWords(searchText).map(word => ({
      sql: `instr(${column}, ?)`,
      params: [word],
    })),
  );
}

/** A search of one or two characters matches the start of a name. False for any other. */
export function buildNamePrefixCondition(searchText) {
  // The pattern admits no GLOB wildcard.
  return (
    SHORT_QUERY_PATTERN.test(searchText.normalize('NFC')) && {
      sql: 'search_name GLOB ?',
      params: [`${normalizeSearchText(searchText)}*`],
    }
  );
}

/** Reads one page in the shape of the server's lists. The cursor is a row offset. */
export async function queryPage(
  database,
  {tableName, column, condition, orderBy},
  {cursor = 0, limit},
) {
  const rows = await database.queryRows(
    `SELECT ${column} AS json FROM ${tableName} WHERE ${condition.sql}
     ORDER BY ${orderBy} LIMIT ? OFFSET ?`,
    [...condition.params, limit + 1, cursor],
  );
  return {
    items: rows.slice(0, limit).map(row => JSON.parse(row.json)),
    nextCursor: rows.length > limit ? cursor + limit : null,
  };
}

/** Returns `findRecord` (null when it is not cached whole) and `deleteRecord`. */
export function createRecordAccess(database, tableName) {
  return {
    async findRecord(id) {
      const row = await database.queryRow(
        `SELECT record FROM ${tableName} WHERE id = ?`,
        [id],
      );
      return row?.record ? JSON.parse(row.record) : null;
    },
    deleteRecord: id =>
      database.execute(`DELETE FROM ${tableName} WHERE id = ?`, [id]),
  };
}
