import {requireRecord} from '../../errors.js';
import {findProduct, lockProduct, updateProduct} from './repository.js';

/** Deactivates a product that has order lines, and marks any other as deleted. */
export function deleteProduct({database, clock}, id) {
  return database.runTransaction(async transaction => {
    requireRecord(await lockProduct(transaction, id), 'product', id);
    // A separate statement, so that it sees the orders that the lock waited for.
    const product = await findProduct(transaction, id);
    if (product?.hasOrderLines) {
      if (product.active) {
        await updateProduct(transaction, id, {active: false});
      }
      return {outcome: 'deactivated'};
    }
    await updateProduct(transaction, id, {
      active: false,
      deletedAt: clock.now(),
    });
    return {outcome: 'deleted'};
  });
}
