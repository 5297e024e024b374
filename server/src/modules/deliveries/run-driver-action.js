import {ApiError} from '../../errors.js';
import {hasPermission} from '../../permissions.js';
import {lockOrders} from '../orders/write-repository.js';
import {readRoute} from '../routes/read-route.js';
import {lockRoute} from '../routes/repository.js';
import {updateRouteStatus} from './update-route-status.js';

function checkRouteDriver(route, user) {
  if (route.driverId !== user.id && !hasPermission(user, 'routes.plan')) {
    throw new ApiError(
      403,
      'not_route_driver',
      `Route ${route.id} is assigned to another driver`,
    );
  }
}

/**
 * Runs `action({transaction, route, stamp})` with the route and its orders locked,
 * and returns the updated route. `stamp` is `{userId, time}`.
 */
export function runDriverAction({database, clock}, user, routeId, action) {
  return database.runTransaction(async transaction => {
    await lockRoute(transaction, routeId);
    await lockOrders(transaction, {routeId});
    const route = await readRoute(transaction, routeId);
    checkRouteDriver(route, user);

    const stamp = {userId: user.id, time: clock.now()};
    await action({transaction, route, stamp});
    return updateRouteStatus(transaction, routeId, stamp.time);
  });
}
