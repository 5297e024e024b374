import sql from 'sql-template-tag';
import {ApiError} from '../errors.js';
import {quoteIdentifier} from './sql-fragments.js';

async function findEarlierInsert(transaction, tableName, origin) {
  // Concurrent requests with one key queue here, so the second sees the first's row.
  await transaction.execute(
    sql`SELECT pg_advisory_xact_lock(hashtext(${tableName}), hashtext(${origin.idempotencyKey}))`,
  );
  return transaction.queryRow(sql`
    SELECT id, request_hash FROM ${quoteIdentifier(tableName)}
    WHERE created_by = ${origin.createdBy} AND idempotency_key = ${origin.idempotencyKey}`);
}

/**
 * Calls `insertRecord` unless the same request has already created a row.
 *
 * @param origin The result of `getRequestOrigin`, which `insertRecord` stores in the row.
 * @param {() => Promise<string>} insertRecord Resolves with the new row's id.
 * @returns {Promise<{id: string, isReplay: boolean}>}
 */
export async function insertOnce(transaction, tableName, origin, insertRecord) {
  const earlierRow =
    origin.idempotencyKey &&
    (await findEarlierInsert(transaction, tableName, origin));
  if (!earlierRow) {
    return {id: await insertRecord(), isReplay: false};
  }
  if (earlierRow.requestHash !== origin.requestHash) {
    throw new ApiError(
      409,
      'idempotency_key_reused',
      'Idempotency-Key was already used with a different body',
      {id: earlierRow.id},
    );
  }
  return {id: earlierRow.id, isReplay: true};
}
