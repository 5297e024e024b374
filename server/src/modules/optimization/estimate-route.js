import polyline from '@mapbox/polyline';
import {calculateGreatCircleDistanceM} from './great-circle.js';

// Road distance per unit of great-circle distance.
const ROAD_FACTOR = 1.3;

/**
 * Estimates the round trip from `startLocation` through `stops` in the order given.
 *
 * @param {object} route
 * @param {{lat: number, lng: number}} route.startLocation
 * @param {{lat: number, lng: number}[]} route.stops
 * @param {{averageSpeedKmh: number, stopDurationMin: number}} route.settings
 * @returns {{distanceM: number, legDistancesM: number[], durationS: number, polyline: string}}
 *   `legDistancesM` ends with the return leg and sums to `distanceM`.
 */
export function estimateRoute({startLocation, stops, settings}) {
  const points = [startLocation, ...stops, startLocation];
  const legDistancesM = [];
  let greatCircleDistanceM = 0;
  let distanceM = 0;
  for (let index = 1; index < points.length; index++) {
    greatCircleDistanceM += calculateGreatCircleDistanceM(
      points[index - 1],
      points[index],
    );
    // Rounding the running total gives both directions the same distanceM.
    const cumulativeDistanceM = Math.round(greatCircleDistanceM * ROAD_FACTOR);
    legDistancesM.push(cumulativeDistanceM - distanceM);
    distanceM = cumulativeDistanceM;
  }

  const drivingDurationS = (distanceM / 1000 / settings.averageSpeedKmh) * 3600;
  const stopsDurationS = stops.length * settings.stopDurationMin * 60;
  return {
    distanceM,
    legDistancesM,
    durationS: Math.round(drivingDurationS + stopsDurationS),
    polyline: polyline.encode(points.map(({lat, lng}) => [lat, lng])),
  };
}
