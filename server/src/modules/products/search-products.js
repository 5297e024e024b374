import {searchRecords} from '../search/search-records.js';
import {
  buildProductSource,
  PRODUCT_OPTION_SOURCE,
} from './search-repository.js';

export function searchProducts(database, {active, ...query}) {
  return searchRecords(database, buildProductSource(active), query);
}

export function searchProductOptions(database, query) {
  return searchRecords(database, PRODUCT_OPTION_SOURCE, query);
}
