import {
  normalizeSearchText,
  splitSearchWords,
} from '../../utils/normalizeSearchText';
import {
  buildNamePrefixCondition,
  joinConditions,
  queryPage,
} from './cacheStatements';
import {createFeedTable} from './createFeedTable';

// The matching rules are those of the server's exact search, so that a cached
// result does not change when the server's replaces it.
const PHONE_NUMBER_PATTERN = /^[\d\s()+./-]+$/;
const MIN_PHONE_DIGIT_COUNT = 3;

function extractDigits(text) {
  return text.replace(/\D/g, '');
}

function toRow(buyer) {
  const {name, contactName, city, buyerCode, phone} = buyer;
  return {
    id: buyer.id,
    search_name: normalizeSearchText(name),
    search_text: normalizeSearchText(
      [name, contactName, city, buyerCode].join(' '),
    ),
    phone_digits: extractDigits(phone ?? ''),
    has_location: buyer.lat !== null,
    record: buyer,
  };
}

function buildPhoneCondition(text) {
  const digits = extractDigits(text);
  const isPhoneNumber =
    PHONE_NUMBER_PATTERN.test(text) && digits.length >= MIN_PHONE_DIGIT_COUNT;
  return isPhoneNumber && {sql: 'instr(phone_digits, ?)', params: [digits]};
}

function buildWordCondition(word) {
  return joinConditions('OR', [
    {sql: 'instr(search_text, ?)', params: [word]},
    buildPhoneCondition(word),
  ]);
}

function buildSearchCondition(searchText) {
  const words = splitSearchWords(searchText);
  return joinConditions('OR', [
    joinConditions('AND', words.map(buildWordCondition)),
    words.length > 1 && buildPhoneCondition(searchText),
  ]);
}

/** A search of one or two characters with a digit also matches a whole customer number. */
function buildShortQueryCondition(searchText) {
  const prefixCondition = buildNamePrefixCondition(searchText);
  if (!prefixCondition || !/\d/.test(searchText)) {
    return prefixCondition;
  }
  // The customer number ends search_text, so few records are parsed.
  const code = normalizeSearchText(searchText);
  return joinConditions('OR', [
    prefixCondition,
    {
      sql: "search_text GLOB ? AND length(record ->> 'buyerCode') = ?",
      params: [`* ${code}`, code.length],
    },
  ]);
}

export function createBuyerCache(database) {
  return {
    ...createFeedTable(database, 'buyers', toRow),

    listBuyers({q = '', needsLocation, ...paging}) {
      const condition = joinConditions('AND', [
        buildShortQueryCondition(q) || buildSearchCondition(q),
        needsLocation && {sql: 'NOT has_location'},
      ]);
      return queryPage(
        database,
        {
          tableName: 'buyers',
          column: 'record',
          condition,
          orderBy: 'search_name, id',
        },
        paging,
      );
    },

    countBuyers: () =>
      database.queryRow(`
        SELECT (SELECT count(*) FROM buyers) AS allCount,
          (SELECT count(*) FROM buyers WHERE has_location = 0) AS needsLocationCount`),
  };
}
