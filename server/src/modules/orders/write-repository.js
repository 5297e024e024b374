import sql from 'sql-template-tag';
import {
  buildAssignments,
  buildInsertValues,
} from '../../database/sql-fragments.js';

// An order and its lines are always written by one statement, because the
// triggers that compare them with its totals run at the end of each statement.

/**
 * Locks the orders of `routeId` and those in `orderIds`. Call it once per
 * transaction: locking by id in one statement is what rules out deadlocks.
 */
export function lockOrders(transaction, {routeId = null, orderIds = []}) {
  return transaction.queryRows(sql`
    SELECT id, order_number, status, buyer_id, route_id FROM orders
    WHERE route_id = ${routeId} OR id = ANY (${orderIds})
    ORDER BY id FOR UPDATE`);
}

/** Reads a buyer and blocks its deletion until the transaction ends. */
export function lockReferencedBuyer(transaction, id) {
  return transaction.queryRow(
    sql`SELECT deleted_at FROM buyers WHERE id = ${id} FOR KEY SHARE`,
  );
}

/** Reads products as line snapshots and blocks their deletion until the transaction ends. */
export function lockReferencedProducts(transaction, ids) {
  return transaction.queryRows(sql`
    SELECT id AS product_id, product_code, name AS product_name, unit,
      price_cents AS unit_price_cents, active AND deleted_at IS NULL AS is_orderable
    FROM products WHERE id = ANY (${ids}) ORDER BY id FOR KEY SHARE`);
}

/** Builds the insert of `lines` for the row of the `saved_order` CTE. */
function buildLineInsert(lines) {
  const getValues = key => lines.map(line => line[key]);
  return sql`
    INSERT INTO order_lines (
      order_id, product_id, product_code, product_name, unit, unit_price_cents, quantity, position
    )
    SELECT saved_order.id, line.* FROM saved_order, unnest(
      ${getValues('productId')}::uuid[], ${getValues('productCode')}::text[],
      ${getValues('productName')}::text[], ${getValues('unit')}::text[],
      ${getValues('unitPriceCents')}::integer[], ${getValues('quantity')}::integer[]
    ) WITH ORDINALITY AS line`;
}

/** Locks the order counter until commit, so it must be the last statement. */
export async function insertOrder(transaction, {lines, ...fields}) {
  const orderNumber = sql`(SELECT last_order_number FROM counter)`;
  const {id} = await transaction.queryRow(sql`
    WITH counter AS (
      UPDATE order_counter SET last_order_number = last_order_number + 1
      RETURNING last_order_number
    ), saved_order AS (
      INSERT INTO orders ${buildInsertValues({...fields, orderNumber})} RETURNING id
    ), saved_lines AS (${buildLineInsert(lines)})
    SELECT id FROM saved_order`);
  return id;
}

/** A line whose product stays on the order keeps its id and its snapshot. */
export function updateOrder(transaction, id, {lines, ...fields}) {
  const productIds = lines.map(line => line.productId);
  return transaction.execute(sql`
    WITH saved_order AS (
      UPDATE orders SET ${buildAssignments(fields)}, version = version + 1
      WHERE id = ${id} RETURNING id
    ), removed_lines AS (
      DELETE FROM order_lines WHERE order_id = ${id} AND product_id <> ALL (${productIds})
    )
    ${buildLineInsert(lines)}
    ON CONFLICT (order_id, product_id)
    DO UPDATE SET quantity = excluded.quantity, position = excluded.position`);
}

export function deleteOrderRow(transaction, id) {
  return transaction.execute(sql`DELETE FROM orders WHERE id = ${id}`);
}

export function archiveDeliveredOrders(transaction, ids, archival) {
  return transaction.execute(sql`
    UPDATE orders SET status = 'archived', ${buildAssignments(archival)}
    WHERE id = ANY (${ids}) AND status = 'delivered'`);
}
