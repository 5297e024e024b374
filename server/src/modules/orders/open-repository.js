import sql from 'sql-template-tag';
import {buildRecordJson} from '../../database/record-json.js';
import {ORDER_COLUMNS} from './repository.js';
import {Order} from './schemas.js';

const ORDER_JSON = buildRecordJson(Order, ORDER_COLUMNS);

/**
 * Returns the numbers of the orders that are not archived, a hash of the users'
 * names, and `transactionId`: every write that this read cannot see has that id
 * or a later one.
 */
export function readOpenOrderState(executor) {
  return executor.queryRow(sql`
    SELECT pg_snapshot_xmin(pg_current_snapshot())::text::bigint AS transaction_id,
      (SELECT md5(string_agg(id || display_name, '' ORDER BY id)) FROM users) AS user_name_hash,
      (SELECT coalesce(json_agg(order_number ORDER BY order_number DESC), '[]')
        FROM orders WHERE status <> 'archived') AS order_numbers`);
}

// xmin is the transaction that last wrote a row; comparing ages survives wraparound.
// These three rows cover an order's record but for the users' names: lines and
// delivery attempts are written only with their order, and stops with their route.
function buildChangedCondition(transactionId) {
  const isRecent = column =>
    sql`age(${column}) <= age(${transactionId}::xid8::xid)`;
  return sql`(${isRecent(sql`orders.xmin`)}
    OR (SELECT ${isRecent(sql`buyers.xmin`)} FROM buyers WHERE buyers.id = orders.buyer_id)
    OR (SELECT ${isRecent(sql`routes.xmin`)} FROM routes WHERE routes.id = orders.route_id))`;
}

/**
 * Returns the orders that are not archived, newest first. `sinceTransactionId`,
 * unless null, keeps those that this transaction or a later one wrote.
 */
export function selectOpenOrders(executor, sinceTransactionId) {
  const isChanged =
    sinceTransactionId === null
      ? sql`true`
      : buildChangedCondition(sinceTransactionId);
  return executor.queryRows(sql`
    SELECT ${ORDER_JSON} FROM orders
    WHERE status <> 'archived' AND ${isChanged}
    ORDER BY order_number DESC`);
}
