import sql from 'sql-template-tag';
import {isUniqueViolation} from '../../database/database-errors.js';
import {
  buildAssignments,
  buildInsertValues,
} from '../../database/sql-fragments.js';
import {ApiError} from '../../errors.js';
import {listChanges, lockChangeFeed} from '../change-feeds/repository.js';

export const PRODUCT_TABLE = {
  tableName: 'products',
  columns: sql`id, product_code, name, unit, price_cents, active, updated_at`,
};

function mapCodeConflict(error) {
  throw isUniqueViolation(error, 'products_product_code_key')
    ? new ApiError(409, 'product_code_in_use', 'ID already in use')
    : error;
}

export function findProduct(executor, id) {
  return executor.queryRow(sql`
    SELECT ${PRODUCT_TABLE.columns},
      EXISTS (SELECT FROM order_lines WHERE product_id = ${id}) AS has_order_lines
    FROM products WHERE id = ${id} AND deleted_at IS NULL`);
}

/** Locks a product, deleted or not, after the orders being saved with it have committed. */
export async function lockProduct(transaction, id) {
  await lockChangeFeed(transaction, PRODUCT_TABLE.tableName);
  return transaction.queryRow(
    sql`SELECT id FROM products WHERE id = ${id} FOR UPDATE`,
  );
}

export async function insertProduct(executor, product) {
  const {id} = await executor
    .queryRow(
      sql`INSERT INTO products ${buildInsertValues(product)} RETURNING id`,
    )
    .catch(mapCodeConflict);
  return id;
}

/** Does nothing to a deleted product. */
export function updateProduct(executor, id, changes) {
  return executor
    .execute(
      sql`UPDATE products SET ${buildAssignments(changes)} WHERE id = ${id} AND deleted_at IS NULL`,
    )
    .catch(mapCodeConflict);
}

export function countProducts(executor) {
  return executor.queryRow(sql`
    SELECT count(*) FILTER (WHERE active) AS active_count,
      count(*) FILTER (WHERE NOT active) AS inactive_count
    FROM products WHERE deleted_at IS NULL`);
}

export function listProductChanges(executor, query) {
  return listChanges(executor, PRODUCT_TABLE, query);
}
