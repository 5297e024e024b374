import {getBuyerIds, getOrderIds} from './check-plan.js';
import {assignOrders, releaseOrders} from './order-repository.js';
import {replaceStops} from './repository.js';

/** Makes `stops` the route's stops and orders. `lockRoutableOrders` must have passed. */
export async function saveStops(
  transaction,
  routeId,
  {stops, routedBy, routedAt},
) {
  const orderIds = getOrderIds(stops);
  await releaseOrders(transaction, routeId, orderIds);
  await replaceStops(transaction, routeId, getBuyerIds(stops));
  await assignOrders(transaction, routeId, {orderIds, routedBy, routedAt});
}
