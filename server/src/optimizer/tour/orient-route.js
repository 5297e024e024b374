import {DEPOT} from '../distance-matrix.js';

/** Returns `stops` in the direction that reaches them sooner on average. */
export function orientRoute(matrix, stops) {
  const reversedStops = stops.toReversed();
  return sumArrivalDistances(matrix, reversedStops) <
    sumArrivalDistances(matrix, stops)
    ? reversedStops
    : stops;
}

function sumArrivalDistances(matrix, stops) {
  let sum = 0;
  let arrivalDistance = 0;
  let previous = DEPOT;
  for (const stop of stops) {
    arrivalDistance += matrix.get(previous, stop);
    sum += arrivalDistance;
    previous = stop;
  }
  return sum;
}
