import sql from 'sql-template-tag';
import {
  hideFromPlanner,
  prepareStatement,
} from '../../database/prepare-statement.js';
import {quoteIdentifier} from '../../database/sql-fragments.js';
import {buildPage, decodeCursor} from '../../http/pagination.js';
import {
  buildExactCondition,
  buildNameRangeCondition,
} from './condition-repository.js';

/**
 * @typedef {object} SearchSource A table with `search_name` and `deleted_at`.
 * @property {string} tableName
 * @property {string} wordTableName A table that includes each word of `textColumn`.
 * @property {Sql} recordJson The result of `buildRecordJson`, with an `id`.
 * @property {Sql} textColumn The normalized text that words are matched against.
 * @property {Sql} [phoneColumn] The digits that phone numbers are matched against.
 * @property {boolean} [hasPrefixSearch] One or two letters or digits match only
 *   the start of the name. For large tables: a trigram index needs three.
 * @property {Sql} [codeColumn] A code that such a query matches whole if it has a digit.
 * @property {Sql} [filter] A condition that every result meets.
 */

function buildPageSelect(source, condition, rowCount) {
  const {tableName, recordJson, filter = sql`true`} = source;
  return sql`
    SELECT ${recordJson}, search_name FROM ${quoteIdentifier(tableName)}
    WHERE ${filter} AND deleted_at IS NULL AND ${condition}
    ORDER BY search_name, id
    LIMIT ${rowCount}`;
}

function buildExactStatement(source, {q = '', cursor, limit}) {
  const searchText = q.trim();
  const rowCount = limit + 1;
  const nameRange = !cursor && buildNameRangeCondition(source, searchText);
  // Planning a `nameRange` query takes about as long as executing it.
  if (nameRange) {
    return prepareStatement(
      buildPageSelect(source, nameRange, hideFromPlanner(rowCount, 'integer')),
    );
  }
  const cursorKeys = decodeCursor(cursor, 2);
  const isAfterCursor = cursorKeys
    ? sql`(search_name, id) > (${cursorKeys[0]}, ${cursorKeys[1]})`
    : sql`true`;
  const condition = sql`${buildExactCondition(source, searchText)} AND ${isAfterCursor}`;
  return buildPageSelect(source, condition, rowCount);
}

/**
 * Returns a page of the rows that match `q` as typed, in the order of the
 * app's offline lists: by normalized name, then id.
 *
 * @param {SearchSource} source
 */
export async function listExactMatches(executor, source, query) {
  const rows = await executor.queryRows(buildExactStatement(source, query));
  // Only the last row's id is needed, so it is not worth a column in every row.
  return buildPage(rows, query.limit, row => [
    row.searchName,
    JSON.parse(row.json).id,
  ]);
}
