import chunk from 'lodash/chunk';

import {FIELD_LIMITS} from '../../constants/fieldLimits';

const MAX_PAGE_SIZE = 200;

/** Reads every page of the Routed group that matches `q`, and keeps the delivered orders. */
export async function listDeliveredOrders(api, q) {
  const orders = [];
  let cursor;
  do {
    const page = await api.orders.listOrders({
      statusGroup: 'routed',
      q,
      cursor,
      limit: MAX_PAGE_SIZE,
    });
    orders.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return orders.filter(order => order.status === 'delivered');
}

/** Sends every id; the server decides which orders are skipped. */
export async function archiveOrdersInBatches(api, orderIds) {
  const counts = {archivedCount: 0, skippedCount: 0};
  for (const ids of chunk(orderIds, FIELD_LIMITS.archiveOrderCount)) {
    const {archivedCount, skippedCount} = await api.orders.archiveOrders(ids);
    counts.archivedCount += archivedCount;
    counts.skippedCount += skippedCount;
  }
  return counts;
}
