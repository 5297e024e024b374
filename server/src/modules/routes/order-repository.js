import sql, {empty} from 'sql-template-tag';
import {buildRecordJson} from '../../database/record-json.js';
import {RoutableBuyer} from './schemas.js';

const ROUTABLE_BUYER_JSON = buildRecordJson(
  RoutableBuyer,
  sql`buyer_id, name, address, city, lat, lng, lat IS NOT NULL AS has_location, orders`,
);

/** Returns each buyer that has unrouted orders, by city and name. */
export function findRoutableBuyers(executor, {includeAmounts}) {
  const amountColumn = includeAmounts
    ? sql`, total_cents AS "totalCents"`
    : empty;
  return executor.queryRows(sql`
    SELECT ${ROUTABLE_BUYER_JSON} FROM (
      SELECT buyer_id, json_agg(summary ORDER BY order_number) AS orders
      FROM orders, LATERAL (
        SELECT id, order_number AS "orderNumber", item_count AS "itemCount" ${amountColumn}
      ) AS summary
      WHERE status = 'unrouted' GROUP BY buyer_id
    ) AS unrouted_orders JOIN buyers ON buyers.id = buyer_id
    ORDER BY normalize_search_text(city), search_name, buyers.id`);
}

export function findBuyersWithoutLocation(executor, buyerIds) {
  return executor.queryRows(sql`
    SELECT id, name FROM buyers WHERE id = ANY (${buyerIds}) AND lat IS NULL
    ORDER BY search_name`);
}

/** Puts the unrouted orders among `orderIds` on the route. */
export function assignOrders(
  transaction,
  routeId,
  {orderIds, routedBy, routedAt},
) {
  return transaction.execute(sql`
    UPDATE orders
    SET status = 'routed', route_id = ${routeId}, routed_by = ${routedBy}, routed_at = ${routedAt}
    WHERE id = ANY (${orderIds}) AND status = 'unrouted'`);
}

/** Returns the route's undelivered orders to unrouted, except `keptOrderIds`. */
export function releaseOrders(transaction, routeId, keptOrderIds = []) {
  return transaction.execute(sql`
    UPDATE orders SET status = 'unrouted', route_id = NULL, routed_by = NULL, routed_at = NULL
    WHERE route_id = ${routeId} AND status = 'routed' AND id <> ALL (${keptOrderIds})`);
}
