import {checkEditable} from './check-editable.js';
import {deleteOrderRow, lockOrders} from './write-repository.js';

/** An unknown id succeeds: it cannot be told from a repeated delete. */
export function deleteUnroutedOrder({database}, id) {
  return database.runTransaction(async transaction => {
    const [order] = await lockOrders(transaction, {orderIds: [id]});
    if (order) {
      checkEditable(order);
      await deleteOrderRow(transaction, id);
    }
  });
}
