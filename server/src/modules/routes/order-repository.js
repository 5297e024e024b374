import sql from 'sql-template-tag';

/** Returns each buyer that has unrouted orders, by city and name. */
export function findRoutableBuyers(executor, {includeAmounts}) {
  return executor.queryRows(sql`
    SELECT buyers.id AS buyer_id, name, address, city, lat, lng,
      lat IS NOT NULL AS has_location,
      json_agg(json_strip_nulls(json_build_object(
        'id', orders.id, 'orderNumber', order_number, 'itemCount', item_count,
        'totalCents', CASE WHEN ${includeAmounts} THEN total_cents END
      )) ORDER BY order_number) AS orders
    FROM orders JOIN buyers ON buyers.id = orders.buyer_id
    WHERE orders.status = 'unrouted'
    GROUP BY buyers.id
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
