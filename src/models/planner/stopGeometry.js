import sortBy from 'lodash/sortBy';

import {calculateDistanceM} from '../../utils/calculateDistanceM';

const OUTLIER_MINIMUM_DISTANCE_M = 10000;
const OUTLIER_MEDIAN_RATIO = 5;
const DELIVERY_RADIUS_QUANTILE = 0.9;

function getQuantile(values, quantile) {
  return sortBy(values)[Math.floor((values.length - 1) * quantile)];
}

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
 * Returns the stops whose nearest neighbour, `depot` included, is far in absolute
 * terms, relative to the median stop's and relative to the delivery radius. A
 * rural route has none, and neither has a town route with a few suburban stops.
 */
export function findOutlierStops(stops, depot) {
  const points = [depot, ...stops];
  const distancesM = stops.map(stop => calculateNearestDistanceM(stop, points));
  const depotDistancesM = stops.map(stop => calculateDistanceM(depot, stop));
  const thresholdM = Math.max(
    OUTLIER_MINIMUM_DISTANCE_M,
    OUTLIER_MEDIAN_RATIO * getQuantile(distancesM, 0.5),
    getQuantile(depotDistancesM, DELIVERY_RADIUS_QUANTILE),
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
