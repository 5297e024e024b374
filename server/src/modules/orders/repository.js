import sql from 'sql-template-tag';
import {prepareStatement} from '../../database/prepare-statement.js';
import {buildIsoTimestamp} from '../../database/record-json.js';

function buildUserName(idColumn) {
  return sql`(SELECT display_name FROM users WHERE users.id = ${idColumn})`;
}

// A plan that was cached while `buyers` was small uses a sequential scan.
// LIMIT 1 ends that scan at the match, before the rows that an import is adding.
const BUYER = sql`(
  SELECT json_build_object(
    'id', id, 'name', name, 'address', address, 'city', city,
    'hasLocation', lat IS NOT NULL, 'isDeleted', deleted_at IS NOT NULL)
  FROM buyers WHERE buyers.id = orders.buyer_id LIMIT 1)`;

const ROUTE = sql`(
  SELECT json_build_object(
    'id', routes.id, 'date', date, 'stopSequence', sequence,
    'driverId', driver_id, 'driverName', ${buildUserName(sql`routes.driver_id`)})
  FROM routes JOIN route_stops ON route_stops.route_id = routes.id
  WHERE routes.id = orders.route_id AND route_stops.buyer_id = orders.buyer_id)`;

const LINES = sql`(
  SELECT json_agg(json_build_object(
    'id', id, 'orderId', order_id, 'productId', product_id, 'productCode', product_code,
    'productName', product_name, 'unit', unit, 'quantity', quantity,
    'unitPriceCents', unit_price_cents, 'lineCents', line_cents
  ) ORDER BY position)
  FROM order_lines WHERE order_id = orders.id)`;

const DELIVERY_ATTEMPTS = sql`(
  SELECT coalesce(json_agg(json_build_object(
    'routeId', routes.id, 'routeDate', routes.date,
    'failureReason', attempts.failure_reason, 'failureNote', attempts.failure_note,
    'attemptedByName', ${buildUserName(sql`attempts.attempted_by`)},
    'attemptedAt', ${buildIsoTimestamp(sql`attempted_at`)}
  ) ORDER BY attempted_at), '[]')
  FROM delivery_attempts AS attempts
  JOIN route_stops ON route_stops.id = attempts.stop_id
  JOIN routes ON routes.id = route_stops.route_id
  WHERE attempts.order_id = orders.id)`;

export const LIST_ITEM_COLUMNS = sql`
  id, order_number, status, version, notes, total_cents, item_count,
  buyer_id, ${BUYER} AS buyer, route_id, ${ROUTE} AS route,
  created_at, created_by, ${buildUserName(sql`orders.created_by`)} AS created_by_name,
  routed_at, ${buildUserName(sql`orders.routed_by`)} AS routed_by_name,
  delivered_at, ${buildUserName(sql`orders.delivered_by`)} AS delivered_by_name,
  archived_at, ${buildUserName(sql`orders.archived_by`)} AS archived_by_name`;

// One statement, so that an order's total and its lines come from one snapshot.
export const ORDER_COLUMNS = sql`
  ${LIST_ITEM_COLUMNS}, ${LINES} AS lines, ${DELIVERY_ATTEMPTS} AS delivery_attempts`;

export function findOrder(executor, id) {
  return executor.queryRow(
    prepareStatement(sql`SELECT ${ORDER_COLUMNS} FROM orders WHERE id = ${id}`),
  );
}

export function summarizeOpenOrders(executor) {
  return executor.queryRow(
    prepareStatement(sql`
    SELECT
      count(*) FILTER (WHERE status = 'unrouted') AS unrouted_count,
      coalesce(sum(total_cents) FILTER (WHERE status = 'unrouted'), 0)::text AS unrouted_total_cents,
      count(*) FILTER (WHERE status <> 'unrouted') AS routed_count,
      coalesce(sum(total_cents) FILTER (WHERE status <> 'unrouted'), 0)::text AS routed_total_cents,
      count(*) FILTER (WHERE status = 'delivered') AS delivered_count,
      count(*) FILTER (WHERE is_routable) AS routable_order_count,
      count(DISTINCT buyer_id) FILTER (WHERE is_routable) AS routable_stop_count
    FROM (
      SELECT status, total_cents, buyer_id,
        status = 'unrouted' AND unlocated_buyers.id IS NULL AS is_routable
      FROM orders
      LEFT JOIN buyers AS unlocated_buyers
        ON unlocated_buyers.id = buyer_id AND deleted_at IS NULL AND lat IS NULL
      WHERE status <> 'archived'
    ) AS open_orders`),
  );
}
