import differenceBy from 'lodash/differenceBy';
import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';

/** The part of a route that only the office changes; no delivery alters it. */
export function extractPlan({date, driverId, stops}) {
  return {
    date,
    driverId,
    buyerIds: stops.map(stop => stop.buyerId),
    orders: stops.flatMap(({buyer, orders}) =>
      orders.map(({orderNumber}) => ({orderNumber, buyerName: buyer.name})),
    ),
  };
}

/** Returns what differs between two results of `extractPlan`, or null. */
export function comparePlans(previous, current) {
  const addedOrders = differenceBy(
    current.orders,
    previous.orders,
    'orderNumber',
  );
  const removedOrders = differenceBy(
    previous.orders,
    current.orders,
    'orderNumber',
  );
  const flags = {
    isReordered: !isEqual(
      intersection(previous.buyerIds, current.buyerIds),
      intersection(current.buyerIds, previous.buyerIds),
    ),
    hasNewDate: previous.date !== current.date,
    hasNewDriver: previous.driverId !== current.driverId,
  };
  const hasChanges =
    addedOrders.length + removedOrders.length > 0 ||
    Object.values(flags).includes(true);
  return hasChanges ? {addedOrders, removedOrders, ...flags} : null;
}
