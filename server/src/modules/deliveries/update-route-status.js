import {isAwaitingDelivery} from '../routes/build-stop.js';
import {readRoute} from '../routes/read-route.js';
import {updateRoute} from '../routes/repository.js';
import {saveRouteSnapshot} from './repository.js';

function deriveStatus({stops, startedAt, isEditable}) {
  if (!stops.some(stop => stop.orders.some(isAwaitingDelivery))) {
    return 'completed';
  }
  // A route stops being editable with its first outcome.
  return startedAt || !isEditable ? 'in_progress' : 'planned';
}

/** Makes the status of a locked route agree with its orders, and returns the route. */
export async function updateRouteStatus(transaction, routeId, time) {
  const route = await readRoute(transaction, routeId);
  const status = deriveStatus(route);
  if (status === route.status) {
    return route;
  }
  if (status === 'completed') {
    await saveRouteSnapshot(transaction, route);
  }
  await updateRoute(transaction, routeId, {
    status,
    startedAt: route.startedAt ?? time,
    completedAt: status === 'completed' ? time : null,
  });
  return readRoute(transaction, routeId);
}
