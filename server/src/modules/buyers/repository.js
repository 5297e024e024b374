import sql from 'sql-template-tag';
import {isUniqueViolation} from '../../database/database-errors.js';
import {
  buildAssignments,
  buildInsertValues,
} from '../../database/sql-fragments.js';
import {ApiError} from '../../errors.js';
import {listChanges, lockChangeFeed} from '../change-feeds/repository.js';

export const BUYER_TABLE = {
  tableName: 'buyers',
  columns: sql`
    id, name, address, city, buyer_code, contact_name, phone, notes, lat, lng,
    location_accuracy_m, location_captured_at, location_captured_by, updated_at,
    (SELECT display_name FROM users WHERE users.id = location_captured_by)
      AS location_captured_by_name`,
};

function mapCodeConflict(error) {
  throw isUniqueViolation(error, 'buyers_buyer_code_key')
    ? new ApiError(409, 'buyer_code_in_use', 'Another buyer has this buyerCode')
    : error;
}

export function findBuyer(executor, id) {
  return executor.queryRow(sql`
    SELECT ${BUYER_TABLE.columns},
      EXISTS (SELECT FROM orders WHERE buyer_id = ${id} AND status <> 'archived') AS has_open_orders
    FROM buyers WHERE id = ${id} AND deleted_at IS NULL`);
}

/** Locks a buyer, deleted or not, after the orders being saved for it have committed. */
export async function lockBuyer(transaction, id) {
  await lockChangeFeed(transaction, BUYER_TABLE.tableName);
  return transaction.queryRow(
    sql`SELECT * FROM buyers WHERE id = ${id} FOR UPDATE`,
  );
}

export async function insertBuyer(executor, buyer) {
  const {id} = await executor
    .queryRow(sql`INSERT INTO buyers ${buildInsertValues(buyer)} RETURNING id`)
    .catch(mapCodeConflict);
  return id;
}

/** Does nothing to a deleted buyer. */
export function updateBuyer(executor, id, changes) {
  return executor
    .execute(
      sql`UPDATE buyers SET ${buildAssignments(changes)} WHERE id = ${id} AND deleted_at IS NULL`,
    )
    .catch(mapCodeConflict);
}

export function countBuyers(executor) {
  return executor.queryRow(sql`
    SELECT
      (SELECT count(*) FROM buyers WHERE deleted_at IS NULL) AS all_count,
      (SELECT count(*) FROM buyers WHERE deleted_at IS NULL AND lat IS NULL) AS needs_location_count`);
}

export function listBuyerChanges(executor, query) {
  return listChanges(executor, BUYER_TABLE, query);
}
