import sql from 'sql-template-tag';
import {buildRecordJson} from '../../database/record-json.js';
import {FIELD_LIMITS} from '../../field-limits.js';
import {listExactMatches, searchRecords} from '../search/repository.js';
import {PRODUCT_COLUMNS, PRODUCT_TABLE} from './repository.js';
import {ProductOption} from './schemas.js';

const RECENT_ORDER_COUNT = 5;

const PRODUCT_SOURCE = {...PRODUCT_TABLE, textColumn: sql`search_text`};
const OPTION_SOURCE = {
  ...PRODUCT_SOURCE,
  recordJson: buildRecordJson(ProductOption, PRODUCT_COLUMNS),
};

export function searchProducts(database, {active, ...query}) {
  const source = {...PRODUCT_SOURCE, filter: sql`active = ${active}`};
  return searchRecords(database, source, query);
}

export function searchProductOptions(database, query) {
  const source = {...OPTION_SOURCE, filter: sql`active`};
  return searchRecords(database, source, query);
}

async function listActiveProducts(executor, filter, q) {
  const source = {...OPTION_SOURCE, filter: sql`active AND ${filter}`};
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
