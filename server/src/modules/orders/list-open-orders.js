import {readOpenOrderState, selectOpenOrders} from './open-repository.js';

/** Returns null when `cursor` cannot tell which orders have changed. */
function getSinceTransactionId(cursor, state) {
  const [transactionId, userNameHash] = cursor?.split('.') ?? [];
  // A cursor from the future belongs to a database that this one replaced.
  const isUsable =
    userNameHash === state.userNameHash &&
    Number(transactionId) <= state.transactionId;
  return isUsable ? transactionId : null;
}

/**
 * Returns the open orders that may have changed since `cursor`, or all of them.
 * The state is read first, so the next call repeats a write that falls between
 * the two queries instead of missing it.
 */
export async function listOpenOrders({database}, {cursor}) {
  const state = await readOpenOrderState(database);
  return {
    items: await selectOpenOrders(
      database,
      getSinceTransactionId(cursor, state),
    ),
    orderNumbers: state.orderNumbers,
    nextCursor: `${state.transactionId}.${state.userNameHash}`,
  };
}
