import {solveTour} from '../../optimizer/tour/solve-tour.js';
import {estimateRoute} from './estimate-route.js';
import {buildDistanceMatrix} from './great-circle.js';

/**
 * Orders `stops` (`{id, lat, lng}`) as the shortest round trip from `startLocation`.
 * Returns `orderedStopIds` and the result of `estimateRoute` for that order.
 */
export function optimizeRoute({startLocation, stops, settings}) {
  const nodes = solveTour(buildDistanceMatrix(startLocation, stops));
  const orderedStops = nodes.map(node => stops[node - 1]);
  return {
    orderedStopIds: orderedStops.map(stop => stop.id),
    ...estimateRoute({startLocation, stops: orderedStops, settings}),
  };
}
