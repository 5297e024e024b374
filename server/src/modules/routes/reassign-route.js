import {ApiError} from '../../errors.js';
import {checkDriver} from './check-plan.js';
import {readRoute} from './read-route.js';
import {lockRoute, updateRoute} from './repository.js';

export function reassignRoute({database}, id, driverId) {
  return database.runTransaction(async transaction => {
    await lockRoute(transaction, id);
    const route = await readRoute(transaction, id);
    if (route.driverId === driverId) {
      return route;
    }
    if (route.status === 'completed') {
      throw new ApiError(409, 'route_not_editable', `Route ${id} is completed`);
    }
    await checkDriver(transaction, driverId);
    await updateRoute(transaction, id, {driverId, version: route.version + 1});
    return readRoute(transaction, id);
  });
}
