import sql from 'sql-template-tag';
import {ORDER_COLUMNS} from './repository.js';

// Changes whenever anything in ORDER_COLUMNS does. xmin identifies the version of
// a row. Lines and delivery attempts are written only together with their order,
// and stops only together with their route.
const FINGERPRINT = sql`concat_ws(' ',
  orders.xmin,
  (SELECT revision FROM buyers WHERE buyers.id = orders.buyer_id),
  (SELECT xmin FROM routes WHERE routes.id = orders.route_id),
  (SELECT hashtextextended(string_agg(id || display_name, '' ORDER BY id), 0) FROM users))`;

/** Returns `{id, fingerprint}` for each order that is not archived, newest first. */
export function listOpenOrderFingerprints(executor) {
  return executor.queryRows(sql`
    SELECT id, ${FINGERPRINT} AS fingerprint FROM orders
    WHERE status <> 'archived' ORDER BY order_number DESC`);
}

/** Returns the orders among `ids` that are not archived, each with its `fingerprint`. */
export function listFingerprintedOrders(executor, ids) {
  return executor.queryRows(sql`
    SELECT ${ORDER_COLUMNS}, ${FINGERPRINT} AS fingerprint FROM orders
    WHERE id = ANY (${ids}) AND status <> 'archived'`);
}
