/** Until its feed has been read, an empty cache says nothing about the directory. */
function createCacheReader(readBuyers) {
  return async ({cache}, params) =>
    (await cache.buyers.readCursor()) ? readBuyers(cache.buyers, params) : null;
}

/** Parameters: `{q, needsLocation}`. */
export const buyerListQuery = {
  readCache: createCacheReader((buyers, params) => buyers.listBuyers(params)),
  readServer: ({api}, params) => api.buyers.listBuyers(params),
};

export const buyerCountsQuery = {
  readCache: createCacheReader(buyers => buyers.countBuyers()),
  readServer: ({api}) => api.buyers.countBuyers(),
};

/** Only the server's record has `hasOpenOrders`. */
export const buyerQuery = {
  readCache: ({cache}, {buyerId}) => cache.buyers.findRecord(buyerId),
  readServer: ({api}, {buyerId}) => api.buyers.getBuyer(buyerId),
  deleteCached: ({cache}, {buyerId}) => cache.buyers.deleteRecord(buyerId),
};

/** A form keeps its first values, so it must not start from a stale cached record. */
export const editedBuyerQuery = {readServer: buyerQuery.readServer};
