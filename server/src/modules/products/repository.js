import sql from 'sql-template-tag';
import {createConflictMapper} from '../../database/database-errors.js';
import {buildRecordJson} from '../../database/record-json.js';
import {insertRow, updateRow} from '../../database/rows.js';
import {listChanges, lockFeedRow} from '../change-feeds/repository.js';
import {Product} from './schemas.js';

export const PRODUCT_COLUMNS = sql`id, product_code, name, unit, price_cents, active, updated_at`;

export const PRODUCT_TABLE = {
  tableName: 'products',
  wordTableName: 'product_words',
  recordJson: buildRecordJson(Product, PRODUCT_COLUMNS),
};

const mapCodeConflict = createConflictMapper(
  'products_product_code_key',
  'product_code_in_use',
  'ID already in use',
);

export function findProduct(executor, id) {
  return executor.queryRow(sql`
    SELECT ${PRODUCT_COLUMNS},
      EXISTS (SELECT FROM order_lines WHERE product_id = ${id}) AS has_order_lines
    FROM products WHERE id = ${id} AND deleted_at IS NULL`);
}

export function lockProduct(transaction, id) {
  return lockFeedRow(transaction, 'products', id);
}

export function insertProduct(executor, product) {
  return insertRow(executor, 'products', product).catch(mapCodeConflict);
}

/** Does nothing to a deleted product. */
export function updateProduct(executor, id, changes) {
  return updateRow(
    executor,
    'products',
    id,
    changes,
    sql`deleted_at IS NULL`,
  ).catch(mapCodeConflict);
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
