import {ApiError, requireRecord} from '../../errors.js';
import {findOrder} from '../orders/repository.js';
import {deliverOrders, undoDeliveries} from './change-delivery.js';
import {findOrderMembership} from './repository.js';
import {runDriverAction} from './run-driver-action.js';

function createNotRoutedError(orderId) {
  return new ApiError(
    409,
    'order_not_routed',
    `Order ${orderId} is not on a route`,
  );
}

async function readRouteId(database, orderId) {
  const order = requireRecord(
    await findOrderMembership(database, orderId),
    'order',
    orderId,
  );
  if (!order.routeId) {
    throw createNotRoutedError(orderId);
  }
  return order.routeId;
}

async function runOrderAction(server, user, orderId, changeOrders) {
  const routeId = await readRouteId(server.database, orderId);
  await runDriverAction(server, user, routeId, context => {
    // The order may have left the route before the route was locked.
    const stop = context.route.stops.find(({orderIds}) =>
      orderIds.includes(orderId),
    );
    const order = stop?.orders.find(({id}) => id === orderId);
    if (!order || order.isReturned) {
      throw createNotRoutedError(orderId);
    }
    return changeOrders({...context, stop}, [order]);
  });
  return findOrder(server.database, orderId);
}

export function deliverOrder(server, user, orderId) {
  return runOrderAction(server, user, orderId, deliverOrders);
}

export function undoOrderDelivery(server, user, orderId) {
  return runOrderAction(server, user, orderId, undoDeliveries);
}
