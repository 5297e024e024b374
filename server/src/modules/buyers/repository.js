import sql from 'sql-template-tag';
import {createConflictMapper} from '../../database/database-errors.js';
import {buildRecordJson} from '../../database/record-json.js';
import {insertRow, updateRow} from '../../database/rows.js';
import {listChanges, lockFeedRow} from '../change-feeds/repository.js';
import {Buyer} from './schemas.js';

export const LIST_ITEM_COLUMNS = sql`
  id, name, address, city, buyer_code, contact_name, phone, notes, lat, lng,
  location_accuracy_m, location_captured_at, location_captured_by, updated_at`;

const BUYER_COLUMNS = sql`
  ${LIST_ITEM_COLUMNS},
  (SELECT display_name FROM users WHERE users.id = location_captured_by)
    AS location_captured_by_name`;

const BUYER_TABLE = {
  tableName: 'buyers',
  recordJson: buildRecordJson(Buyer, BUYER_COLUMNS),
};

const mapCodeConflict = createConflictMapper(
  'buyers_buyer_code_key',
  'buyer_code_in_use',
  'Another buyer has this buyerCode',
);

export function findBuyer(executor, id) {
  return executor.queryRow(sql`
    SELECT ${BUYER_COLUMNS},
      EXISTS (SELECT FROM orders WHERE buyer_id = ${id} AND status <> 'archived') AS has_open_orders
    FROM buyers WHERE id = ${id} AND deleted_at IS NULL`);
}

export function lockBuyer(transaction, id) {
  return lockFeedRow(transaction, 'buyers', id);
}

export function insertBuyer(executor, buyer) {
  return insertRow(executor, 'buyers', buyer).catch(mapCodeConflict);
}

/** Does nothing to a deleted buyer. */
export function updateBuyer(executor, id, changes) {
  return updateRow(
    executor,
    'buyers',
    id,
    changes,
    sql`deleted_at IS NULL`,
  ).catch(mapCodeConflict);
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
