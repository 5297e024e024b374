import {RandomGenerator} from '../random-generator.js';
import {applyDoubleBridge} from './double-bridge.js';
import {runLocalSearch} from './local-search.js';
import {orientRoute} from './orient-route.js';
import {Tour} from './tour.js';

// Several short runs miss the optimum less often than one long run.
const START_COUNT = 10;
const PERTURBATIONS_PER_STOP = 0.8;
// With fewer stops there is only one cycle.
const MIN_SEARCH_STOP_COUNT = 3;

/**
 * Searches for the shortest round trip from the depot by multi-start iterated
 * local search. Equal arguments give equal results.
 *
 * @param {import('../distance-matrix.js').DistanceMatrix} matrix
 * @returns {number[]} The stops in visiting order, never longer than index order.
 */
export function solveTour(matrix, {seed = 1} = {}) {
  let bestStops = matrix.listStops();
  if (bestStops.length < MIN_SEARCH_STOP_COUNT) {
    return orientRoute(matrix, bestStops);
  }

  const problem = {matrix, neighborLists: matrix.buildNeighborLists()};
  const random = new RandomGenerator(seed);
  for (let startIndex = 0; startIndex < START_COUNT; startIndex++) {
    const initialStops = random.shuffle(matrix.listStops());
    const stops = runIteratedLocalSearch(problem, initialStops, random);
    if (
      matrix.calculateRouteLength(stops) <
      matrix.calculateRouteLength(bestStops)
    ) {
      bestStops = stops;
    }
  }
  return orientRoute(matrix, bestStops);
}

function runIteratedLocalSearch(problem, initialStops, random) {
  const candidate = new Tour(initialStops);
  const best = new Tour(initialStops);
  runLocalSearch(problem, candidate);
  best.copyFrom(candidate);

  const perturbationCount = PERTURBATIONS_PER_STOP * initialStops.length;
  for (let iteration = 0; iteration < perturbationCount; iteration++) {
    const gain =
      applyDoubleBridge(problem, candidate, random) +
      runLocalSearch(problem, candidate);
    // Accepting equal lengths lets the search cross plateaus, as on a street grid.
    if (gain >= 0) {
      best.copyFrom(candidate);
    } else {
      candidate.copyFrom(best);
    }
  }
  return best.listStops();
}
