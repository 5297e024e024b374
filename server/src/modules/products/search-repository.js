import sql from 'sql-template-tag';
import {buildRecordJson} from '../../database/record-json.js';
import {FIELD_LIMITS} from '../../field-limits.js';
import {listExactMatches} from '../search/repository.js';
import {PRODUCT_COLUMNS, PRODUCT_TABLE} from './repository.js';
import {ProductOption} from './schemas.js';

const RECENT_ORDER_COUNT = 5;

export function buildProductSource(active) {
  return {
    ...PRODUCT_TABLE,
    textColumn: sql`search_text`,
    filter: sql`active = ${active}`,
  };
}

export const PRODUCT_OPTION_SOURCE = {
  ...PRODUCT_TABLE,
  recordJson: buildRecordJson(ProductOption, PRODUCT_COLUMNS),
  textColumn: sql`search_text`,
  filter: sql`active`,
};

async function listActiveProducts(executor, filter, q) {
  const source = {...PRODUCT_OPTION_SOURCE, filter: sql`active AND ${filter}`};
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
