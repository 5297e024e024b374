export function isAwaitingDelivery(order) {
  return order.status === 'routed';
}

export function countItems(records) {
  return records.reduce((sum, record) => sum + record.itemCount, 0);
}

/** A stop is delivered only when every one of its orders is. */
function deriveOutcome({orders, failureReason, failedAt}) {
  if (orders.every(order => order.deliveredAt)) {
    const deliveryTimes = orders.map(order => order.deliveredAt);
    return {
      outcome: 'delivered',
      outcomeAt: new Date(Math.max(...deliveryTimes)),
    };
  }
  if (failureReason) {
    return {outcome: 'failed', outcomeAt: new Date(failedAt)};
  }
  return {
    outcome: orders.some(isAwaitingDelivery) ? null : 'not_attempted',
    outcomeAt: null,
  };
}

/**
 * Turns an element of a route row's `stops` into a RouteStop. It works in place,
 * because copying the hundreds of stops of a day would be most of a list's time.
 */
export function buildStop(stopRow, legDistanceM) {
  const {orders} = stopRow;
  for (const order of orders) {
    order.deliveredAt &&= new Date(order.deliveredAt);
  }
  return Object.assign(stopRow, deriveOutcome(stopRow), {
    orderIds: orders.map(order => order.id).filter(Boolean),
    itemCount: countItems(orders),
    legDistanceM,
  });
}
