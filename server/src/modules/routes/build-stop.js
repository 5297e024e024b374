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

/** Builds a RouteStop from an element of a route row's `stops`. */
export function buildStop(stopRow) {
  const orders = stopRow.orders.map(order => ({
    ...order,
    deliveredAt: order.deliveredAt && new Date(order.deliveredAt),
  }));
  return {
    ...stopRow,
    ...deriveOutcome({...stopRow, orders}),
    orders,
    orderIds: orders.map(order => order.id).filter(Boolean),
    itemCount: countItems(orders),
  };
}
