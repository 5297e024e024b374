/** Parameters: `{statusGroup, buyerId, q}`, all optional. */
export const orderListQuery = {
  async readCache({cache}, params) {
    const page = await cache.orders.listOrders(params);
    // The cache holds only the archived orders that were viewed, so none is a miss.
    const isMiss = params.statusGroup === 'archived' && page.items.length === 0;
    return isMiss ? null : page;
  },
  async readServer({api, cache}, params) {
    const page = await api.orders.listOrders(params);
    await cache.orders.saveOrders(
      page.items.filter(order => order.status === 'archived'),
    );
    return page;
  },
};

export const orderSummaryQuery = {
  async readCache({cache}) {
    const summary = await cache.orders.summarizeOpenOrders();
    // An empty cache may not have been filled yet.
    return summary.unroutedCount + summary.routedCount > 0 ? summary : null;
  },
  readServer: ({api}) => api.orders.getOrderSummary(),
};

/** Parameters: `{orderId}`. */
export const orderQuery = {
  readCache: ({cache}, {orderId}) => cache.orders.findOrder(orderId),
  readServer: ({api, cache}, {orderId}) =>
    cache.orders.fetchAndSaveOrder(() => api.orders.getOrder(orderId)),
  deleteCached: ({cache}, {orderId}) => cache.orders.deleteRecord(orderId),
};

/** Parameters: `{q}`. */
export const buyerOptionsQuery = {
  readServer: ({api}, params) => api.orders.listBuyerOptions(params),
};

/** Parameters: `{q, buyerId}`. The result also has that buyer's `recentItems`. */
export const productOptionsQuery = {
  readServer: ({api}, params) => api.orders.listProductOptions(params),
};
