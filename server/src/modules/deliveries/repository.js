import sql from 'sql-template-tag';
import {ORDER_LINES_JSON} from '../routes/read-repository.js';

export function findOrderMembership(executor, orderId) {
  return executor.queryRow(
    sql`SELECT route_id FROM orders WHERE id = ${orderId}`,
  );
}

export function markOrdersDelivered(transaction, orderIds, {userId, time}) {
  return transaction.execute(sql`
    UPDATE orders SET status = 'delivered', delivered_by = ${userId}, delivered_at = ${time}
    WHERE id = ANY (${orderIds}) AND status = 'routed'`);
}

export function markOrdersUndelivered(transaction, orderIds) {
  return transaction.execute(sql`
    UPDATE orders SET status = 'routed', delivered_by = NULL, delivered_at = NULL
    WHERE id = ANY (${orderIds}) AND status = 'delivered'`);
}

/** Stores a stop's failure. Repeating the stored one keeps its user and time. */
export function saveStopFailure(
  transaction,
  stopId,
  {failureReason, failureNote, userId, time},
) {
  return transaction.execute(sql`
    UPDATE route_stops SET failure_reason = ${failureReason}, failure_note = ${failureNote},
      failed_by = ${userId}, failed_at = ${time}
    WHERE id = ${stopId}
      AND (failure_reason, failure_note) IS DISTINCT FROM (${failureReason}, ${failureNote})`);
}

export function clearStopFailure(transaction, stopId) {
  return transaction.execute(sql`
    UPDATE route_stops
    SET failure_reason = NULL, failure_note = NULL, failed_by = NULL, failed_at = NULL
    WHERE id = ${stopId} AND failure_reason IS NOT NULL`);
}

/** Copies each undelivered order of the route to `delivery_attempts`. */
export function insertDeliveryAttempts(transaction, routeId, {userId, time}) {
  return transaction.execute(sql`
    INSERT INTO delivery_attempts (stop_id, order_id, order_number, order_notes, item_count,
      lines, failure_reason, failure_note, attempted_by, attempted_at, returned_at)
    SELECT route_stops.id, orders.id, order_number, notes, item_count, ${ORDER_LINES_JSON},
      failure_reason, failure_note, coalesce(failed_by, ${userId}), coalesce(failed_at, ${time}), ${time}
    FROM orders JOIN route_stops USING (route_id, buyer_id)
    WHERE route_id = ${routeId} AND status = 'routed'`);
}

/** Whether an order of the stop was delivered after its last order was returned. */
export async function hasDeliveryAfterReturn(executor, {id, routeId, buyerId}) {
  const {exists} = await executor.queryRow(sql`
    SELECT EXISTS (
      SELECT FROM orders WHERE route_id = ${routeId} AND buyer_id = ${buyerId}
        AND delivered_at > (SELECT max(returned_at) FROM delivery_attempts WHERE stop_id = ${id}))`);
  return exists;
}

/** Stores the estimate and the buyers' details, unless an earlier completion did. */
export function saveRouteSnapshot(transaction, route) {
  const snapshots = route.stops.map(({id, buyer}) => ({id, buyer}));
  return transaction.execute(sql`
    WITH saved_route AS (
      UPDATE routes SET total_distance_m = ${route.totalDistanceM},
        total_duration_s = ${route.totalDurationS},
        leg_distances_m = ${route.legDistancesM}, geometry = ${route.geometry}
      WHERE id = ${route.id} AND geometry IS NULL
    )
    UPDATE route_stops SET buyer_snapshot = snapshot.buyer
    FROM jsonb_to_recordset(${JSON.stringify(snapshots)}) AS snapshot (id uuid, buyer jsonb)
    WHERE route_stops.id = snapshot.id AND buyer_snapshot IS NULL`);
}
