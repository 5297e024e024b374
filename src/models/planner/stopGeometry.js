import sortBy from 'lodash/sortBy';

import {calculateDistanceM} from '../../utils/calculateDistanceM';

const OUTLIER_MINIMUM_DISTANCE_M = 10000;
const OUTLIER_MEDIAN_RATIO = 5;

/** Returns the distance from `stop` to the nearest other element of `points`. */
export function calculateNearestDistanceM(stop, points) {
  return points.reduce(
    (nearestM, point) =>
      point === stop
        ? nearestM
        : Math.min(nearestM, calculateDistanceM(stop, point)),
    Infinity,
  );
}

/**
 * Returns the stops whose nearest neighbour, `depot` included, is far both in
 * absolute terms and relative to the median stop's, so that a rural route has none.
 */
export function findOutlierStops(stops, depot) {
  const points = [depot, ...stops];
  const distancesM = stops.map(stop => calculateNearestDistanceM(stop, points));
  const medianM = sortBy(distancesM)[Math.floor((stops.length - 1) / 2)];
  const thresholdM = Math.max(
    OUTLIER_MINIMUM_DISTANCE_M,
    OUTLIER_MEDIAN_RATIO * medianM,
  );
  return stops.filter((_, index) => distancesM[index] > thresholdM);
}

/** The part of an optimization request that describes where to drive. */
export function buildRouteRequest(depot, stops) {
  return {
    startLocation: depot,
    stops: stops.map(({id, lat, lng}) => ({id, lat, lng})),
  };
}
