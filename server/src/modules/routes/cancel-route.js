import {checkRouteEditable} from './check-route-editable.js';
import {lockRouteOrders, releaseOrders} from './order-repository.js';
import {readRoute} from './read-route.js';
import {deleteRoute, lockRoute} from './repository.js';

export function cancelRoute({database}, id) {
  return database.runTransaction(async transaction => {
    if (!(await lockRoute(transaction, id))) {
      return;
    }
    checkRouteEditable(await readRoute(transaction, id));
    await lockRouteOrders(transaction, {routeId: id});
    await releaseOrders(transaction, id);
    await deleteRoute(transaction, id);
  });
}
