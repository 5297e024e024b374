import {searchProductOptions} from './search-products.js';
import {
  listActiveProductsByIds,
  listRecentProducts,
} from './search-repository.js';

export async function listProductOptions({database}, {ids, ...query}) {
  if (ids) {
    const items = await listActiveProductsByIds(database, ids.split(','));
    return {items, nextCursor: null, recentItems: []};
  }
  const page = await searchProductOptions(database, query);
  const recentItems =
    query.buyerId && !query.cursor
      ? await listRecentProducts(database, query)
      : [];
  return {...page, recentItems};
}
