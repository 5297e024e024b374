import sql from 'sql-template-tag';
import {insertRow, updateRow} from '../../database/rows.js';

/** Locks a route. Call it before `lockOrders`: the reverse order deadlocks. */
export function lockRoute(transaction, id) {
  return transaction.queryRow(
    sql`SELECT id FROM routes WHERE id = ${id} FOR UPDATE`,
  );
}

export function insertRoute(transaction, route) {
  return insertRow(transaction, 'routes', route);
}

export async function findRouteIdsByOrigin(executor, origin) {
  const routes = await executor.queryRows(sql`
    SELECT id FROM routes
    WHERE created_by = ${origin.createdBy} AND idempotency_key = ${origin.idempotencyKey}`);
  return routes.map(route => route.id);
}

export function updateRoute(transaction, id, changes) {
  return updateRow(transaction, 'routes', id, changes);
}

export function deleteRoute(transaction, id) {
  return transaction.execute(sql`DELETE FROM routes WHERE id = ${id}`);
}

/** Makes `buyerIds` the route's stops, in that sequence. A remaining stop keeps its id. */
export function replaceStops(transaction, routeId, buyerIds) {
  return transaction.execute(sql`
    WITH removed_stops AS (
      DELETE FROM route_stops WHERE route_id = ${routeId} AND buyer_id <> ALL (${buyerIds})
    )
    INSERT INTO route_stops (route_id, buyer_id, sequence, loading_position)
    SELECT ${routeId}, buyer_id, sequence, ${buyerIds.length} - sequence + 1
    FROM unnest(${buyerIds}::uuid[]) WITH ORDINALITY AS stop (buyer_id, sequence)
    ON CONFLICT (route_id, buyer_id) DO UPDATE SET
      sequence = excluded.sequence,
      loading_position = excluded.loading_position,
      buyer_snapshot = NULL`);
}
