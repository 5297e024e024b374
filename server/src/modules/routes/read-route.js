import {requireRecord} from '../../errors.js';
import {buildRoute} from './build-route.js';
import {findRouteRows} from './read-repository.js';

export async function readRoutes(executor, ids) {
  return (await findRouteRows(executor, ids)).map(buildRoute);
}

export async function readRoute(executor, id) {
  const [route] = await readRoutes(executor, [id]);
  return requireRecord(route, 'route', id);
}
