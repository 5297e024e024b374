import {releaseOrders} from '../routes/order-repository.js';
import {updateRoute} from '../routes/repository.js';
import {insertDeliveryAttempts} from './repository.js';
import {runDriverAction} from './run-driver-action.js';

export function startRoute(server, user, routeId) {
  return runDriverAction(server, user, routeId, async context => {
    const {transaction, route, stamp} = context;
    if (route.status === 'planned') {
      await updateRoute(transaction, routeId, {
        status: 'in_progress',
        startedAt: stamp.time,
      });
    }
  });
}

/** Returns the undelivered orders to unrouted, which completes the route. */
export function completeRoute(server, user, routeId) {
  return runDriverAction(server, user, routeId, async context => {
    const {transaction, stamp} = context;
    await insertDeliveryAttempts(transaction, routeId, stamp);
    await releaseOrders(transaction, routeId);
  });
}
