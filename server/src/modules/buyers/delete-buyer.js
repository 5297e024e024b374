import {ApiError, requireRecord} from '../../errors.js';
import {findBuyer, lockBuyer, updateBuyer} from './repository.js';

/** Keeps the row, for the change feed, archived orders and past routes. */
export function deleteBuyer({database, clock}, id) {
  return database.runTransaction(async transaction => {
    requireRecord(await lockBuyer(transaction, id), 'buyer', id);
    // A separate statement, so that it sees the orders that the lock waited for.
    const buyer = await findBuyer(transaction, id);
    if (buyer?.hasOpenOrders) {
      throw new ApiError(
        409,
        'buyer_has_open_orders',
        'The buyer has orders that are not archived',
      );
    }
    await updateBuyer(transaction, id, {deletedAt: clock.now()});
  });
}
