import sql from 'sql-template-tag';
import {
  buildAssignments,
  buildInsertValues,
  quoteIdentifier,
} from './sql-fragments.js';

/** Inserts a camelCase `record` and resolves with its id. */
export async function insertRow(executor, tableName, record) {
  const {id} = await executor.queryRow(
    sql`INSERT INTO ${quoteIdentifier(tableName)} ${buildInsertValues(record)} RETURNING id`,
  );
  return id;
}

/** Applies camelCase `changes` to the row of `id`, provided that it meets `condition`. */
export function updateRow(
  executor,
  tableName,
  id,
  changes,
  condition = sql`true`,
) {
  return executor.execute(sql`
    UPDATE ${quoteIdentifier(tableName)} SET ${buildAssignments(changes)}
    WHERE id = ${id} AND ${condition}`);
}
