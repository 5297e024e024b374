// A plan is the body that describes one route: {date, driverId, stops: [{buyerId, orderIds}]}.
import {ApiError, createValidationError} from '../../errors.js';
import {lockOrders} from '../orders/write-repository.js';
import {lockDriver} from './driver-repository.js';
import {findBuyersWithoutLocation} from './order-repository.js';

export function getOrderIds(stops) {
  return stops.flatMap(stop => stop.orderIds);
}

export function getBuyerIds(stops) {
  return stops.map(stop => stop.buyerId);
}

function hasDuplicates(values) {
  return new Set(values).size < values.length;
}

export function checkNoDuplicates(plans) {
  if (plans.some(plan => hasDuplicates(getBuyerIds(plan.stops)))) {
    throw createValidationError({stops: 'must not repeat a buyerId'});
  }
  if (hasDuplicates(plans.flatMap(plan => getOrderIds(plan.stops)))) {
    throw createValidationError({stops: 'must not repeat an order id'});
  }
}

export async function checkDriver(transaction, driverId) {
  if (!(await lockDriver(transaction, driverId))) {
    throw createValidationError({
      driverId: 'must be the id of an active user with routes.view',
    });
  }
}

function checkOrdersRoutable(stops, orders, routeId) {
  const ordersById = new Map(orders.map(order => [order.id, order]));
  const isRoutable = (order, buyerId) =>
    order?.buyerId === buyerId && [null, routeId].includes(order.routeId);
  const orderIds = stops.flatMap(stop =>
    stop.orderIds.filter(id => !isRoutable(ordersById.get(id), stop.buyerId)),
  );
  if (orderIds.length > 0) {
    // A deleted order has no number left to report.
    const orderNumbers = orderIds
      .filter(id => ordersById.has(id))
      .map(id => ordersById.get(id).orderNumber);
    throw new ApiError(
      409,
      'order_not_routable',
      "The orders in details.orderIds are not unrouted orders of their stop's buyer",
      {orderIds, orderNumbers},
    );
  }
}

async function checkBuyerLocations(transaction, stops) {
  const buyers = await findBuyersWithoutLocation(
    transaction,
    getBuyerIds(stops),
  );
  if (buyers.length > 0) {
    throw new ApiError(
      409,
      'buyer_location_missing',
      'The buyers in details.buyerIds have no location',
      {
        buyerIds: buyers.map(buyer => buyer.id),
        buyerNames: buyers.map(buyer => buyer.name),
      },
    );
  }
}

/**
 * Locks the orders of `stops`, and throws unless every one can be routed.
 *
 * @param {?string} routeId The route being edited, whose own orders are routable.
 */
export async function lockRoutableOrders(transaction, stops, routeId = null) {
  const orders = await lockOrders(transaction, {
    routeId,
    orderIds: getOrderIds(stops),
  });
  checkOrdersRoutable(stops, orders, routeId);
  await checkBuyerLocations(transaction, stops);
}
