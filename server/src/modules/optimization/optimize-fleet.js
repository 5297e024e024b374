import {solveFleet} from '../../optimizer/fleet/solve-fleet.js';
import {buildDistanceMatrix} from './great-circle.js';
import {optimizeRoute} from './optimize-route.js';

/**
 * Splits `stops` among at most `driverCount` routes, each a result of
 * `optimizeRoute`. It blocks for seconds, so the server calls it through the
 * fleet pool. `searchOptions` are those of `solveFleet`.
 */
export function optimizeFleet(
  {startLocation, stops, driverCount, maxStopsPerRoute, settings},
  searchOptions,
) {
  const routes = solveFleet(
    buildDistanceMatrix(startLocation, stops),
    {vehicleCount: driverCount, capacity: maxStopsPerRoute},
    searchOptions,
  );
  return routes.map(nodes =>
    optimizeRoute({
      startLocation,
      stops: nodes.map(node => stops[node - 1]),
      settings,
    }),
  );
}
