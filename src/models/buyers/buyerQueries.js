import {createFeedReader} from '../requests/createFeedReader';

/** Parameters: `{q, needsLocation}`. */
export const buyerListQuery = {
  readCache: createFeedReader('buyers', (buyers, params) =>
    buyers.listBuyers(params),
  ),
  readServer: ({api}, params) => api.buyers.listBuyers(params),
};

export const buyerCountsQuery = {
  readCache: createFeedReader('buyers', buyers => buyers.countBuyers()),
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
