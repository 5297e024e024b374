import {lockOrders} from '../orders/write-repository.js';
import {checkRouteEditable} from './check-route-editable.js';
import {releaseOrders} from './order-repository.js';
import {readRoute} from './read-route.js';
import {deleteRoute, lockRoute} from './repository.js';

export function cancelRoute({database}, id) {
  return database.runTransaction(async transaction => {
    if (!(await lockRoute(transaction, id))) {
      return;
    }
    checkRouteEditable(await readRoute(transaction, id));
    await lockOrders(transaction, {routeId: id});
    await releaseOrders(transaction, id);
    await deleteRoute(transaction, id);
  });
}
