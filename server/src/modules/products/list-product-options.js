import {
  listActiveProductsByIds,
  listRecentProducts,
  searchProducts,
} from './search-repository.js';

export async function listProductOptions({database}, {ids, ...query}) {
  if (ids) {
    const items = await listActiveProductsByIds(database, ids.split(','));
    return {items, nextCursor: null, recentItems: []};
  }
  const page = await searchProducts(database, {...query, active: true});
  const recentItems =
    query.buyerId && !query.cursor
      ? await listRecentProducts(database, query)
      : [];
  return {...page, recentItems};
}
