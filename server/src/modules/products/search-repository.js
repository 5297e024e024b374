import sql from 'sql-template-tag';
import {FIELD_LIMITS} from '../../field-limits.js';
import {listExactMatches, searchRecords} from '../search/repository.js';
import {PRODUCT_TABLE} from './repository.js';

const RECENT_ORDER_COUNT = 5;

function buildSource(filter) {
  return {...PRODUCT_TABLE, textColumn: sql`search_text`, filter};
}

export function searchProducts(database, {active, ...query}) {
  return searchRecords(database, buildSource(sql`active = ${active}`), query);
}

async function listActiveProducts(executor, filter, q) {
  const source = buildSource(sql`active AND ${filter}`);
  const limit = FIELD_LIMITS.orderLineCount;
  const {items} = await listExactMatches(executor, source, {q, limit});
  return items;
}

export function listActiveProductsByIds(executor, ids) {
  return listActiveProducts(executor, sql`id = ANY (${ids})`);
}

/** Returns the active products that match `q` and are in the buyer's latest orders. */
export function listRecentProducts(executor, {buyerId, q}) {
  const isRecent = sql`id IN (
    SELECT product_id FROM order_lines WHERE order_id IN (
      SELECT id FROM orders WHERE buyer_id = ${buyerId}
      ORDER BY order_number DESC LIMIT ${RECENT_ORDER_COUNT}
    )
  )`;
  return listActiveProducts(executor, isRecent, q);
}
