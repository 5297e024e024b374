import sql from 'sql-template-tag';
import {quoteIdentifier} from '../../database/sql-fragments.js';

/**
 * Takes the lock that every write to `tableName` takes in its trigger. Call it
 * before locking a row of that table: the reverse order deadlocks.
 */
export function lockChangeFeed(transaction, tableName) {
  return transaction.execute(
    sql`SELECT pg_advisory_xact_lock(${tableName}::regclass::oid::bigint)`,
  );
}

/** Locks a row, deleted or not, after the orders being saved with it have committed. */
export async function lockFeedRow(transaction, tableName, id) {
  await lockChangeFeed(transaction, tableName);
  return transaction.queryRow(
    sql`SELECT * FROM ${quoteIdentifier(tableName)} WHERE id = ${id} FOR UPDATE`,
  );
}

function toChange(row) {
  return row.isDeleted
    ? {json: JSON.stringify({id: row.id, isDeleted: true})}
    : row;
}

/**
 * Returns the rows changed after `cursor`, oldest change first. A cursor is the
 * last revision that the client has read.
 */
export async function listChanges(
  executor,
  {tableName, recordJson},
  {cursor, limit},
) {
  const rows = await executor.queryRows(sql`
    SELECT ${recordJson}, id, revision, deleted_at IS NOT NULL AS is_deleted
    FROM ${quoteIdentifier(tableName)}
    WHERE revision > ${cursor}
    ORDER BY revision
    LIMIT ${limit + 1}`);
  const pageRows = rows.slice(0, limit);
  return {
    items: pageRows.map(toChange),
    nextCursor: String(pageRows.at(-1)?.revision ?? cursor),
    hasMore: rows.length > limit,
  };
}
