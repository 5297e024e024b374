import {estimateRoute} from '../optimization/estimate-route.js';
import {buildStop, countItems} from './build-stop.js';

/** A completed route keeps its stored estimate; an open one follows its buyers. */
function getEstimate(row) {
  if (row.status === 'completed') {
    const {totalDistanceM, totalDurationS, legDistancesM, geometry} = row;
    return {totalDistanceM, totalDurationS, legDistancesM, geometry};
  }
  const {distanceM, durationS, legDistancesM, polyline} = estimateRoute({
    startLocation: {lat: row.startLat, lng: row.startLng},
    stops: row.stops.map(stop => stop.buyer),
    settings: row.settings,
  });
  const isKnown = !row.optimizationFailed;
  return {
    totalDistanceM: isKnown ? distanceM : null,
    totalDurationS: isKnown ? durationS : null,
    legDistancesM: isKnown ? legDistancesM : null,
    geometry: polyline,
  };
}

/** One delivered or returned order counts, even while the rest of its stop is open. */
function hasOutcome(stop) {
  return (
    stop.outcome !== null ||
    stop.orders.some(order => order.deliveredAt || order.isReturned)
  );
}

/** Builds a Route from a row of read-repository.js. */
export function buildRoute(row) {
  const estimate = getEstimate(row);
  const stops = row.stops.map((stopRow, index) =>
    buildStop(stopRow, estimate.legDistancesM?.[index] ?? null),
  );
  return {
    ...row,
    ...estimate,
    returnDistanceM: estimate.legDistancesM?.at(-1) ?? null,
    isEditable: !stops.some(hasOutcome),
    stopCount: stops.length,
    orderCount: stops.flatMap(stop => stop.orders).length,
    itemCount: countItems(stops),
    stopOutcomes: stops.map(stop => stop.outcome),
    stops,
  };
}
