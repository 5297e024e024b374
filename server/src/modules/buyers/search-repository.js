import sql from 'sql-template-tag';
import {buildRecordJson} from '../../database/record-json.js';
import {LIST_ITEM_COLUMNS} from './repository.js';
import {BuyerListItem, BuyerOption} from './schemas.js';

const SUMMARY_COLUMNS = sql`id, name, address, city, buyer_code`;
const LIST_ITEM_JSON = buildRecordJson(BuyerListItem, LIST_ITEM_COLUMNS);
const OPTION_JSON = buildRecordJson(BuyerOption, SUMMARY_COLUMNS);
// The whole predicate of buyers_without_location, so that a typo search can use it.
const NEEDS_LOCATION = sql`deleted_at IS NULL AND lat IS NULL`;
const MIN_NAME_SIMILARITY = 0.5;
const MAX_SIMILAR_BUYER_COUNT = 3;

const BASE_SOURCE = {
  tableName: 'buyers',
  wordTableName: 'buyer_words',
  hasPrefixSearch: true,
  codeColumn: sql`buyer_code`,
};

export function buildBuyerSource(needsLocation) {
  return {
    ...BASE_SOURCE,
    recordJson: LIST_ITEM_JSON,
    textColumn: sql`search_text`,
    phoneColumn: sql`phone_digits`,
    filter: needsLocation ? NEEDS_LOCATION : sql`true`,
  };
}

/** Searches only the columns that it returns, so a match reveals no other column. */
export const BUYER_OPTION_SOURCE = {
  ...BASE_SOURCE,
  recordJson: OPTION_JSON,
  textColumn: sql`option_search_text`,
};

/** Returns likely duplicates of a new buyer, those with the same phone first. */
export function listSimilarBuyers(
  executor,
  {name = '', city = '', phone = ''},
) {
  const hasSamePhone = sql`get_phone_suffix(phone) = get_phone_suffix(${phone})`;
  const nameSimilarity = sql`similarity(search_name, normalize_search_text(${name}))`;
  return executor.queryRows(sql`
    SELECT ${SUMMARY_COLUMNS},
      CASE WHEN ${hasSamePhone} THEN 'same_phone' ELSE 'similar_name' END AS reason
    FROM buyers
    WHERE deleted_at IS NULL AND (
      ${hasSamePhone} OR (
        normalize_search_text(city) = normalize_search_text(${city.trim()})
        AND ${nameSimilarity} >= ${MIN_NAME_SIMILARITY}
      )
    )
    ORDER BY (${hasSamePhone}) IS TRUE DESC, ${nameSimilarity} DESC, id
    LIMIT ${MAX_SIMILAR_BUYER_COUNT}`);
}
