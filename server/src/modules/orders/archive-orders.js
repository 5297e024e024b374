import {archiveDeliveredOrders, lockOrders} from './write-repository.js';

/**
 * Archives the delivered orders among `ids`. One that is already archived counts
 * as archived, so that a retry does not report it as "not delivered".
 */
export function archiveOrders({database, clock}, ids, user) {
  return database.runTransaction(async transaction => {
    const orders = await lockOrders(transaction, {orderIds: ids});
    await archiveDeliveredOrders(transaction, ids, {
      archivedBy: user.id,
      archivedAt: clock.now(),
    });
    const archivedCount = orders.filter(({status}) =>
      ['delivered', 'archived'].includes(status),
    ).length;
    return {archivedCount, skippedCount: new Set(ids).size - archivedCount};
  });
}
