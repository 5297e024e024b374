import {normalizeSearchText} from '../../utils/normalizeSearchText';
import {
  buildNamePrefixCondition,
  buildWordsCondition,
  createRecordAccess,
  joinConditions,
  queryPage,
  upsertRows,
} from './cacheStatements';
import {createFeedCursor} from './createFeedCursor';

const GROUP_CONDITIONS = {
  unrouted: {sql: "status = 'unrouted'"},
  routed: {sql: "status IN ('routed', 'delivered')"},
  archived: {sql: "status = 'archived'"},
};

const IS_OPEN = "status <> 'archived'";

const ORDER_NUMBER_PATTERN = /^#?\s*(\d{1,9})$/;

// The totals are text, as on the server, because they can exceed 2^53.
const SUMMARY_SQL = `
  SELECT
    count(*) FILTER (WHERE is_unrouted) AS unroutedCount,
    CAST(coalesce(sum(total_cents) FILTER (WHERE is_unrouted), 0) AS TEXT) AS unroutedTotalCents,
    count(*) FILTER (WHERE NOT is_unrouted) AS routedCount,
    CAST(coalesce(sum(total_cents) FILTER (WHERE NOT is_unrouted), 0) AS TEXT) AS routedTotalCents,
    count(*) FILTER (WHERE is_unrouted AND has_location) AS routableOrderCount,
    count(DISTINCT buyer_id) FILTER (WHERE is_unrouted AND has_location) AS routableStopCount
  FROM (
    SELECT status, buyer_id, status = 'unrouted' AS is_unrouted,
      summary ->> '$.totalCents' AS total_cents,
      summary ->> '$.buyer.hasLocation' AS has_location
    FROM orders WHERE ${IS_OPEN}
  )`;

/** `order` is a list row, or a full record when it has `lines`. */
function toRow(order) {
  const {lines, deliveryAttempts, ...summary} = order;
  return {
    id: order.id,
    order_number: order.orderNumber,
    status: order.status,
    buyer_id: order.buyerId,
    search_name: normalizeSearchText(order.buyer.name),
    summary,
    record: lines ? order : null,
  };
}

/** Matches a buyer's name or a whole order number, as the server does. */
function buildSearchCondition(searchText) {
  const orderNumber = ORDER_NUMBER_PATTERN.exec(searchText)?.[1];
  return joinConditions('OR', [
    buildNamePrefixCondition(searchText) ||
      buildWordsCondition('search_name', searchText),
    orderNumber && {sql: 'order_number = ?', params: [Number(orderNumber)]},
  ]);
}

/** Deletes first: an order created while the page was read is only in `items`. */
async function storeOpenOrders(connection, {items, orderNumbers}) {
  await connection.runAsync(
    `DELETE FROM orders
     WHERE ${IS_OPEN} AND order_number NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(orderNumbers)],
  );
  await upsertRows(connection, 'orders', items.map(toRow));
}

export function createOrderCache(database) {
  const feedCursor = createFeedCursor(database, 'orders', storeOpenOrders);
  return {
    ...feedCursor,
    deleteRecord: createRecordAccess(database, 'orders').deleteRecord,

    /** A list row can be newer than the record; the lines hold while `version` does. */
    async findOrder(orderId) {
      const row = await database.queryRow(
        `SELECT record, summary FROM orders
         WHERE id = ? AND record ->> '$.version' = summary ->> '$.version'`,
        [orderId],
      );
      return row
        ? {...JSON.parse(row.record), ...JSON.parse(row.summary)}
        : null;
    },

    listOrders({statusGroup, buyerId, q = '', ...paging}) {
      const condition = joinConditions('AND', [
        GROUP_CONDITIONS[statusGroup],
        buyerId && {sql: 'buyer_id = ?', params: [buyerId]},
        q !== '#' && buildSearchCondition(q),
      ]);
      return queryPage(
        database,
        {
          tableName: 'orders',
          column: 'summary',
          condition,
          orderBy: 'order_number DESC',
        },
        paging,
      );
    },

    summarizeOpenOrders: () => database.queryRow(SUMMARY_SQL),

    /**
     * Resolves with the order that `fetchOrder` gives. It is cached unless a pull was
     * stored meanwhile, whose copy may be newer and would not be sent again.
     */
    async fetchAndSaveOrder(fetchOrder) {
      const [cursor, order] = await Promise.all([
        feedCursor.readCursor(),
        fetchOrder(),
      ]);
      await feedCursor.runAtCursor(cursor, connection =>
        upsertRows(connection, 'orders', [toRow(order)]),
      );
      return order;
    },

    saveOrders: orders =>
      database.runTransaction(connection =>
        upsertRows(connection, 'orders', orders.map(toRow)),
      ),
  };
}
