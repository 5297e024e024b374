// A route is read with one statement, so its stops and orders share one snapshot.
import sql from 'sql-template-tag';
import {IS_DRIVER} from './driver-repository.js';

/** The lines of the row of `orders` in scope, without amounts. */
export const ORDER_LINES_JSON = sql`(
  SELECT json_agg(json_build_object(
    'productId', product_id, 'productCode', product_code, 'productName', product_name,
    'unit', unit, 'quantity', quantity) ORDER BY position)
  FROM order_lines WHERE order_id = orders.id)`;

const STOP_BUYER_JSON = sql`CASE WHEN routes.status = 'completed' THEN buyer_snapshot
  ELSE jsonb_build_object(
  'id', buyers.id, 'name', buyers.name, 'address', buyers.address, 'city', buyers.city,
  'contactName', buyers.contact_name, 'phone', buyers.phone, 'notes', buyers.notes,
  'lat', buyers.lat, 'lng', buyers.lng) END`;

// A summary needs its buyers only for the estimate of an open route.
const BUYER_LOCATION_JSON = sql`json_build_object('lat', buyers.lat, 'lng', buyers.lng)`;

function buildStopOrdersJson(includeStops) {
  return sql`(
    SELECT json_agg(stop_order ORDER BY "orderNumber") FROM (
      SELECT id, order_number AS "orderNumber", status, notes, item_count AS "itemCount",
        delivered_at AS "deliveredAt", false AS "isReturned",
        CASE WHEN ${includeStops} THEN ${ORDER_LINES_JSON} END AS lines
      FROM route_orders AS orders WHERE buyer_id = route_stops.buyer_id
      UNION ALL
      SELECT order_id, order_number, 'unrouted', order_notes, item_count, NULL, true,
        CASE WHEN ${includeStops} THEN lines::json END
      FROM delivery_attempts WHERE stop_id = route_stops.id
    ) AS stop_order)`;
}

// Materializing route_orders keeps the planner from scanning each buyer's order history.
function buildStopsJson(includeStops) {
  return sql`(
    WITH route_orders AS MATERIALIZED (SELECT * FROM orders WHERE route_id = routes.id)
    SELECT json_agg(json_build_object(
      'id', route_stops.id, 'routeId', route_id, 'buyerId', buyer_id,
      'sequence', sequence, 'loadingPosition', loading_position,
      'failureReason', failure_reason, 'failureNote', failure_note, 'failedAt', failed_at,
      'buyer', ${includeStops ? STOP_BUYER_JSON : BUYER_LOCATION_JSON},
      'orders', ${buildStopOrdersJson(includeStops)}) ORDER BY sequence)
    FROM route_stops JOIN buyers ON buyers.id = buyer_id WHERE route_id = routes.id)`;
}

function buildRouteSelect(includeStops) {
  return sql`
    SELECT routes.*, users.display_name AS driver_name,
      routes.status <> 'completed' AND NOT ${IS_DRIVER} AS needs_driver,
      (SELECT json_build_object(
        'averageSpeedKmh', average_speed_kmh, 'stopDurationMin', stop_duration_min)
        FROM org_settings LIMIT 1) AS settings,
      ${buildStopsJson(includeStops)} AS stops
    FROM routes JOIN users ON users.id = routes.driver_id`;
}

export function findRouteRows(executor, ids) {
  return executor.queryRows(sql`
    ${buildRouteSelect(true)} WHERE routes.id = ANY (${ids}) ORDER BY batch_index`);
}

/** Sorts by date, and within a date puts the routes of `userId` first. */
export function findRouteRowsByDate(
  executor,
  {startDate, endDate, userId, includeUnfinished, includeStops},
) {
  return executor.queryRows(sql`
    ${buildRouteSelect(includeStops)}
    WHERE date BETWEEN ${startDate} AND ${endDate}
      OR (${includeUnfinished} AND driver_id = ${userId}
        AND routes.status IN ('planned', 'in_progress'))
    ORDER BY date, driver_id <> ${userId}, routes.created_at, batch_index, routes.id`);
}

export async function findOrganizationDate(executor, time) {
  const {date} = await executor.queryRow(sql`
    SELECT (${time}::timestamptz AT TIME ZONE time_zone)::date AS date FROM org_settings`);
  return date;
}
