import sql from 'sql-template-tag';
import {
  hideFromPlanner,
  prepareStatement,
} from '../../database/prepare-statement.js';
import {buildRecordJson} from '../../database/record-json.js';
import {buildPage, decodeCursor} from '../../http/pagination.js';
import {buildExactCondition} from '../search/condition-repository.js';
import {LIST_ITEM_COLUMNS} from './repository.js';
import {OrderListItem} from './schemas.js';

const LIST_ITEM_JSON = buildRecordJson(OrderListItem, LIST_ITEM_COLUMNS);

const OPEN_GROUP_CONDITIONS = {
  unrouted: sql`status = 'unrouted'`,
  routed: sql`status IN ('routed', 'delivered')`,
};
const GROUP_CONDITIONS = {
  ...OPEN_GROUP_CONDITIONS,
  archived: sql`status = 'archived'`,
};

// Ten digits could overflow the integer column.
const ORDER_NUMBER_PATTERN = /^#?\s*(\d{1,9})$/;

function buildFilter({statusGroup, buyerId, cursor}) {
  const [lastOrderNumber] = decodeCursor(cursor, 1) ?? [];
  return sql`${GROUP_CONDITIONS[statusGroup] ?? sql`true`}
    AND ${buyerId ? sql`buyer_id = ${buyerId}` : sql`true`}
    AND ${cursor ? sql`order_number < ${lastOrderNumber}` : sql`true`}`;
}

function selectNewestNumbers(condition, rowCount) {
  return sql`
    SELECT order_number FROM orders WHERE ${condition}
    ORDER BY order_number DESC LIMIT ${rowCount}`;
}

/**
 * The newest `rowCount` orders of a set of buyers all belong to the `rowCount`
 * buyers that ordered last. Ranking the buyers first makes the cost follow
 * their number instead of the size of the archive.
 */
function selectNewestNumbersPerBuyer(buyerIds, filter, rowCount) {
  const isOfBuyer = sql`buyer_id = buyer.id AND ${filter}`;
  return sql`
    SELECT buyer_order.order_number FROM (
      SELECT buyer.id FROM (${buyerIds}) AS buyer,
        LATERAL (${selectNewestNumbers(isOfBuyer, 1)}) AS newest_order
      ORDER BY newest_order.order_number DESC LIMIT ${rowCount}
    ) AS buyer, LATERAL (${selectNewestNumbers(isOfBuyer, rowCount)}) AS buyer_order`;
}

/**
 * When many buyers match, the newest orders alone fill the page, and PostgreSQL
 * skips the search per buyer. Reading at most one order per matching buyer keeps
 * that first attempt cheaper than the search that it may save.
 */
function selectArchiveMatches(buyerIds, filter, rowCount) {
  const matchingIds = sql`SELECT id FROM matching_buyers`;
  const buyerCount = sql`(SELECT count(*) FROM matching_buyers)`;
  // IS TRUE makes the IN a hash lookup, which keeps the order and so can stop early.
  return sql`
    WITH matching_buyers AS (${buyerIds}), recent_matches AS (
      SELECT order_number FROM (
        SELECT order_number, buyer_id FROM orders WHERE ${filter}
        ORDER BY order_number DESC LIMIT ${buyerCount}
      ) AS recent_orders
      WHERE (buyer_id IN (${matchingIds})) IS TRUE
      ORDER BY order_number DESC LIMIT ${rowCount}
    )
    SELECT order_number FROM recent_matches UNION ALL
    SELECT order_number
    FROM (${selectNewestNumbersPerBuyer(matchingIds, filter, rowCount)}) AS buyer_matches
    WHERE (SELECT count(*) FROM recent_matches) < ${rowCount}`;
}

/** Selects order numbers among which are the newest `rowCount` matches of `query`. */
function selectCandidateNumbers(query, rowCount) {
  const filter = buildFilter(query);
  const searchText = query.q?.trim();
  if (!searchText || searchText === '#') {
    return selectNewestNumbers(filter, rowCount);
  }
  const buyerIds = sql`
    SELECT id FROM buyers
    WHERE ${buildExactCondition({textColumn: sql`search_name`, hasPrefixSearch: true}, searchText)}`;
  const nameMatches =
    query.statusGroup in OPEN_GROUP_CONDITIONS
      ? selectNewestNumbers(
          sql`${filter} AND buyer_id IN (${buyerIds})`,
          rowCount,
        )
      : selectArchiveMatches(buyerIds, filter, rowCount);
  const orderNumber = ORDER_NUMBER_PATTERN.exec(searchText)?.[1] ?? null;
  // Joining the two conditions with OR would scan every order.
  return sql`
    (${nameMatches}) UNION
    SELECT order_number FROM orders WHERE ${filter} AND order_number = ${orderNumber}`;
}

/**
 * Returns the list items of `orderNumbers`, except those that no longer match
 * `statusGroup` or `buyerId`. Unlike the search, this statement can be prepared.
 */
function listItemsByNumber(executor, {statusGroup, buyerId}, orderNumbers) {
  // IS TRUE keeps the planner from scanning an index of the filter.
  const statement = sql`
    SELECT ${LIST_ITEM_JSON} FROM orders
    WHERE order_number = ANY (${hideFromPlanner(orderNumbers, 'integer[]')})
      AND (${buildFilter({statusGroup, buyerId})}) IS TRUE
    ORDER BY order_number DESC`;
  return executor.queryRows(prepareStatement(statement));
}

/** Returns a page of orders, newest first. `q` is a buyer's name or a whole order number. */
export async function listOrders(executor, query) {
  const rowCount = query.limit + 1;
  const rows = await executor.queryRows(sql`
    SELECT order_number FROM (${selectCandidateNumbers(query, rowCount)}) AS candidates
    ORDER BY order_number DESC LIMIT ${rowCount}`);
  const page = buildPage(rows, query.limit, row => [row.orderNumber]);
  const orderNumbers = page.items.map(row => row.orderNumber);
  const items = await listItemsByNumber(executor, query, orderNumbers);
  return {items, nextCursor: page.nextCursor};
}
