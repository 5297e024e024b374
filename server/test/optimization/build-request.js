import {DEPOT} from '../support/fixtures.js';

/** A request body whose stops, with ids '0', '1', ..., spiral out from the depot. */
export function buildRequest(stopCount, fields) {
  const stops = Array.from({length: stopCount}, (_, index) => ({
    id: String(index),
    lat: DEPOT.lat + 0.001 * (index + 1) * Math.sin(2 * index),
    lng: DEPOT.lng + 0.001 * (index + 1) * Math.cos(2 * index),
  }));
  return {startLocation: DEPOT, stops, ...fields};
}
