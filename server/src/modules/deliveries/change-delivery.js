// Shared by the actions on a whole stop and those on one of its orders.
import {ApiError} from '../../errors.js';
import {isAwaitingDelivery} from '../routes/build-stop.js';
import {
  clearStopFailure,
  markOrdersDelivered,
  markOrdersUndelivered,
} from './repository.js';

function getIds(orders) {
  return orders.map(order => order.id);
}

function checkUndoable(code, reason, blockingOrders) {
  if (blockingOrders.length > 0) {
    const orderNumbers = blockingOrders.map(order => order.orderNumber);
    throw new ApiError(
      409,
      code,
      `Orders that are ${reason} cannot be undone: ${orderNumbers.join(', ')}`,
      {orderIds: getIds(blockingOrders).filter(Boolean), orderNumbers},
    );
  }
}

export function checkNoneReturned(orders) {
  checkUndoable(
    'order_returned',
    'returned to unrouted',
    orders.filter(order => order.isReturned),
  );
}

/** Delivers `orders` of `stop`. Delivering its last order clears an earlier failure. */
export async function deliverOrders({transaction, stop, stamp}, orders) {
  const pendingOrders = orders.filter(isAwaitingDelivery);
  await markOrdersDelivered(transaction, getIds(pendingOrders), stamp);
  if (
    stop.orders.every(
      order => order.deliveredAt || pendingOrders.includes(order),
    )
  ) {
    await clearStopFailure(transaction, stop.id);
  }
}

/** Returns the delivered ones among `orders` to routed: all of them, or none. */
export async function undoDeliveries({transaction}, orders) {
  checkUndoable(
    'order_archived',
    'archived',
    orders.filter(order => order.status === 'archived'),
  );
  await markOrdersUndelivered(transaction, getIds(orders));
}
