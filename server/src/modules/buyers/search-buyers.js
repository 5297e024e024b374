import {searchRecords} from '../search/search-records.js';
import {buildBuyerSource, BUYER_OPTION_SOURCE} from './search-repository.js';

export function searchBuyers(database, {needsLocation, ...query}) {
  return searchRecords(database, buildBuyerSource(needsLocation), query);
}

export function searchBuyerOptions(database, query) {
  return searchRecords(database, BUYER_OPTION_SOURCE, query);
}
