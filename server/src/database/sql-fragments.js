import pg from 'pg';
import sql, {join, raw} from 'sql-template-tag';
import {toSnakeCase} from './column-names.js';

export function quoteIdentifier(name) {
  return raw(pg.escapeIdentifier(name));
}

function toColumn(key) {
  return quoteIdentifier(toSnakeCase(key));
}

function getDefinedEntries(record) {
  return Object.entries(record).filter(([, value]) => value !== undefined);
}

/** Builds `(column, ...) VALUES (value, ...)` from a camelCase record. */
export function buildInsertValues(record) {
  const entries = getDefinedEntries(record);
  const columns = entries.map(([key]) => toColumn(key));
  const values = entries.map(([, value]) => value);
  return sql`(${join(columns)}) VALUES (${join(values)})`;
}

/** Builds `column = value, ...` from a non-empty camelCase record. */
export function buildAssignments(changes) {
  return join(
    getDefinedEntries(changes).map(
      ([key, value]) => sql`${toColumn(key)} = ${value}`,
    ),
  );
}

/** Builds a condition: the normalized `column` contains `text`. */
export function buildContainsCondition(column, text) {
  return sql`${column} LIKE '%' || escape_search_text(${text}) || '%'`;
}

/** Builds a condition: the normalized `column` contains each word of `searchText`. */
export function buildWordsCondition(column, searchText) {
  const conditions = searchText
    .trim()
    .split(/\s+/)
    .map(word => buildContainsCondition(column, word));
  return sql`(${join(conditions, ' AND ')})`;
}
