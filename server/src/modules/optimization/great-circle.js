import {DistanceMatrix} from '../../optimizer/distance-matrix.js';

const EARTH_RADIUS_M = 6371008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The haversine distance between two `{lat, lng}` points, in whole metres. */
export function calculateGreatCircleDistanceM(from, to) {
  const haversine =
    calculateHaversine(to.lat - from.lat) +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      calculateHaversine(to.lng - from.lng);
  // Rounding can take the value for antipodal points above 1, outside the domain of asin.
  return Math.round(
    2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1))),
  );
}

/** Node 0 is `startLocation`, and node `index + 1` is `stops[index]`. */
export function buildDistanceMatrix(startLocation, stops) {
  const points = [startLocation, ...stops];
  return new DistanceMatrix(points.length, (from, to) =>
    calculateGreatCircleDistanceM(points[from], points[to]),
  );
}

function calculateHaversine(degrees) {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}
