import sql from 'sql-template-tag';
import {quoteIdentifier} from '../../database/sql-fragments.js';
import {BUYER_COLUMNS, PRODUCT_COLUMNS} from '../imports/repository.js';

// Each page is a statement of its own, so a slow client holds no connection.
const RECORD_PAGE_SIZE = 250;
const ORDER_PAGE_SIZE = 50;

const RECORD_COLUMNS = {
  buyers: BUYER_COLUMNS,
  products: sql`${PRODUCT_COLUMNS}, active`,
};

export async function countRecords(executor, resource) {
  const {recordCount} = await executor.queryRow(sql`
    SELECT count(*) AS record_count FROM ${quoteIdentifier(resource)} WHERE deleted_at IS NULL`);
  return recordCount;
}

/** Returns the page of buyers or products that follows `lastRecord` by name. */
export function listRecordPage(executor, resource, lastRecord) {
  const followsLastRecord = lastRecord
    ? sql`(search_name, id) > (${lastRecord.searchName}, ${lastRecord.id})`
    : sql`true`;
  return executor.queryRows(sql`
    SELECT id, search_name, ${RECORD_COLUMNS[resource]} FROM ${quoteIdentifier(resource)}
    WHERE deleted_at IS NULL AND ${followsLastRecord}
    ORDER BY search_name, id LIMIT ${RECORD_PAGE_SIZE}`);
}

function buildDeliveryCondition({startDate, endDate, timeZone}) {
  // The bounds use the index. They are a day wide of the range, because midnight
  // is skipped or repeated in zones that change their clocks at that hour.
  return sql`
    delivered_at >= (${startDate}::date - 1)::timestamp AT TIME ZONE ${timeZone}
    AND delivered_at < (${endDate}::date + 2)::timestamp AT TIME ZONE ${timeZone}
    AND (delivered_at AT TIME ZONE ${timeZone})::date BETWEEN ${startDate}::date AND ${endDate}::date`;
}

export function findOrderNumberBounds(executor, range) {
  // OFFSET 0 stops the planner from walking the whole order_number index instead.
  return executor.queryRow(sql`
    SELECT coalesce(min(order_number), 0) AS first_number, coalesce(max(order_number), 0) AS last_number
    FROM (SELECT order_number FROM orders WHERE ${buildDeliveryCondition(range)} OFFSET 0) AS delivered`);
}

export function summarizeDeliveries(executor, range) {
  return executor.queryRow(sql`
    SELECT count(*) AS order_count, coalesce(sum(item_count), 0) AS item_count,
      coalesce(sum(total_cents), 0)::text AS total_cents
    FROM orders WHERE ${buildDeliveryCondition(range)}`);
}

export async function countDeliveredLines(executor, range) {
  // One index scan over all the ids is faster than a subquery per order.
  const {lineCount} = await executor.queryRow(sql`
    SELECT count(*) AS line_count FROM order_lines
    WHERE order_id = ANY (ARRAY(SELECT id FROM orders WHERE ${buildDeliveryCondition(range)}))`);
  return lineCount;
}

/**
 * Returns all lines of the next orders in `range`, from `firstNumber`. The number
 * never changes, so an order that is delivered again meanwhile cannot appear twice.
 */
export function listDeliveredLines(executor, range, {firstNumber, lastNumber}) {
  return executor.queryRows(sql`
    SELECT order_number,
      (page.created_at AT TIME ZONE ${range.timeZone})::date AS order_date,
      (page.delivered_at AT TIME ZONE ${range.timeZone})::date AS delivery_date,
      buyers.buyer_code, buyers.name AS buyer_name, users.display_name AS driver_name,
      product_code, product_name, unit, quantity, unit_price_cents, line_cents
    FROM (
      SELECT id, order_number, buyer_id, route_id, created_at, delivered_at FROM orders
      WHERE order_number BETWEEN ${firstNumber} AND ${lastNumber} AND ${buildDeliveryCondition(range)}
      ORDER BY order_number LIMIT ${ORDER_PAGE_SIZE}
    ) AS page
    JOIN buyers ON buyers.id = page.buyer_id
    JOIN routes ON routes.id = page.route_id
    JOIN users ON users.id = routes.driver_id
    JOIN order_lines ON order_lines.order_id = page.id
    ORDER BY order_number, position`);
}
