import sql, {join} from 'sql-template-tag';
import {toSnakeCase} from './column-names.js';
import {quoteIdentifier} from './sql-fragments.js';

/** Builds the text that `Date#toISOString` gives for the timestamp in `column`. */
export function buildIsoTimestamp(column) {
  return sql`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function buildProperty([key, {format}]) {
  const column = sql`source.${quoteIdentifier(toSnakeCase(key))}`;
  const value = format === 'date-time' ? buildIsoTimestamp(column) : column;
  return sql`${value} AS ${quoteIdentifier(key)}`;
}

/**
 * Builds the select-list entry `json`: the row in scope as JSON text with exactly
 * the properties of `schema`. A list sends this text as it is, which takes half
 * the time of parsing each column and serializing it again.
 *
 * @param {Sql} columns A select list with a snake_case column for each property.
 */
export function buildRecordJson(schema, columns) {
  const properties = Object.entries(schema.properties).map(buildProperty);
  return sql`(
    SELECT row_to_json(record)::text
    FROM (SELECT ${join(properties)} FROM (SELECT ${columns}) AS source) AS record
  ) AS json`;
}
