import {normalizeSearchText} from '../../utils/normalizeSearchText';
import {
  buildWordsCondition,
  joinConditions,
  queryPage,
} from './cacheStatements';
import {createFeedTable} from './createFeedTable';

const MIN_PHONE_DIGIT_COUNT = 3;

function getDigits(text) {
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
    phone_digits: getDigits(phone ?? ''),
    has_location: buyer.lat !== null,
    record: buyer,
  };
}

function buildSearchCondition(searchText) {
  const digits = getDigits(searchText);
  const isPhoneNumber =
    /^[\d\s()+.-]+$/.test(searchText) && digits.length >= MIN_PHONE_DIGIT_COUNT;
  return joinConditions('OR', [
    buildWordsCondition('search_text', searchText),
    isPhoneNumber && {sql: 'instr(phone_digits, ?)', params: [digits]},
  ]);
}

export function createBuyerCache(database) {
  return {
    ...createFeedTable(database, 'buyers', toRow),

    listBuyers({q = '', needsLocation, ...paging}) {
      const condition = joinConditions('AND', [
        buildSearchCondition(q),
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
  };
}
