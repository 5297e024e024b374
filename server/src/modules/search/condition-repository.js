import sql, {join} from 'sql-template-tag';
import {hideFromPlanner} from '../../database/prepare-statement.js';
import {buildWordsCondition} from '../../database/sql-fragments.js';
import {FIELD_LIMITS} from '../../field-limits.js';

const SHORT_QUERY_PATTERN = /^[\p{L}\p{N}]{1,2}$/u;
const PHONE_NUMBER_PATTERN = /^[\d\s()+./-]+$/;
const MIN_PHONE_DIGIT_COUNT = 3;

const MAX_CODE_POINT = 0x10ffff;

export function splitWords(searchText) {
  return searchText.split(/\s+/);
}

function buildPhoneCondition({phoneColumn}, text) {
  const digits = text.replace(/\D/g, '');
  const isPhoneNumber =
    PHONE_NUMBER_PATTERN.test(text) && digits.length >= MIN_PHONE_DIGIT_COUNT;
  return phoneColumn && isPhoneNumber
    ? sql`${phoneColumn} LIKE ${`%${digits}%`}`
    : sql`false`;
}

export function buildSubstringCondition(source, word) {
  return sql`(${buildWordsCondition(source.textColumn, word)}
    OR ${buildPhoneCondition(source, word)})`;
}

function isShortQuery({hasPrefixSearch}, searchText) {
  return (
    hasPrefixSearch && SHORT_QUERY_PATTERN.test(searchText.normalize('NFC'))
  );
}

// Without a digit, the prefix stands alone, so that its index also gives the order.
function buildShortQueryCondition({codeColumn}, searchText) {
  const hasPrefix = sql`search_name LIKE escape_search_text(${searchText}) || '%'`;
  return codeColumn && /\d/.test(searchText)
    ? sql`(${hasPrefix} OR lower(${codeColumn}) = lower(${searchText}))`
    : hasPrefix;
}

/** Builds the condition that a row matches the trimmed `searchText` as typed. */
export function buildExactCondition(source, searchText) {
  if (searchText === '') {
    return sql`true`;
  }
  if (isShortQuery(source, searchText)) {
    return buildShortQueryCondition(source, searchText);
  }
  const wordConditions = splitWords(searchText).map(word =>
    buildSubstringCondition(source, word),
  );
  return sql`(${join(wordConditions, ' AND ')}
    OR ${buildPhoneCondition(source, searchText)})`;
}

/**
 * Builds the equivalent of `buildExactCondition` as a range of names, or returns
 * null when `searchText` matches more than their start. Unlike LIKE, a range can
 * use the name index in a plan that is reused for other values.
 */
export function buildNameRangeCondition(source, searchText) {
  const isPrefix =
    searchText === '' ||
    (isShortQuery(source, searchText) && !/\d/.test(searchText));
  const prefix = sql`normalize_search_text(${searchText})`;
  const lastSuffix = sql`repeat(chr(${MAX_CODE_POINT}), ${FIELD_LIMITS.nameLength})`;
  const lowerBound = hideFromPlanner(prefix, 'text');
  const upperBound = hideFromPlanner(sql`${prefix} || ${lastSuffix}`, 'text');
  return isPrefix
    ? sql`search_name BETWEEN ${lowerBound} AND ${upperBound}`
    : null;
}
