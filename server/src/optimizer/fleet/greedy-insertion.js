import {DEPOT} from '../distance-matrix.js';

const BLINK_PROBABILITY = 0.01;
const RANDOM_ORDER_PROBABILITY = 4 / 7;
const FARTHEST_FIRST_PROBABILITY = 2 / 7;

/** The recreate step: inserts each of `stops` where it adds the least length. */
export function insertGreedily(problem, solution, stops, random) {
  sortForInsertion(problem.matrix, stops, random);
  for (const stop of stops) {
    insertAtCheapestPosition(problem, solution, stop, random);
  }
}

/** Random order, farthest from the depot first, or nearest first. */
function sortForInsertion(matrix, stops, random) {
  const sample = random.nextFloat();
  if (sample < RANDOM_ORDER_PROBABILITY) {
    random.shuffle(stops);
    return;
  }
  const sign =
    sample < RANDOM_ORDER_PROBABILITY + FARTHEST_FIRST_PROBABILITY ? -1 : 1;
  stops.sort(
    (left, right) =>
      sign * (matrix.get(DEPOT, left) - matrix.get(DEPOT, right)),
  );
}

function insertAtCheapestPosition(
  {matrix, vehicleCount, capacity},
  solution,
  stop,
  random,
) {
  let bestRouteIndex = -1;
  let bestPosition = -1;
  let bestDetour = 0;
  for (let routeIndex = 0; routeIndex < vehicleCount; routeIndex++) {
    const stopCount = solution.stopCounts[routeIndex];
    if (stopCount === capacity) {
      continue;
    }
    let previous = DEPOT;
    let distanceToPrevious = matrix.get(stop, DEPOT);
    for (let position = 1; position <= stopCount + 1; position++) {
      const next = solution.getNode(routeIndex, position);
      const distanceToNext = matrix.get(stop, next);
      const detour =
        distanceToPrevious + distanceToNext - matrix.get(previous, next);
      // A blink skips a better position, for diversity. The first position is always taken.
      if (
        bestRouteIndex === -1 ||
        (detour < bestDetour && random.nextFloat() >= BLINK_PROBABILITY)
      ) {
        bestRouteIndex = routeIndex;
        bestPosition = position;
        bestDetour = detour;
      }
      previous = next;
      distanceToPrevious = distanceToNext;
    }
  }
  solution.insertStop(bestRouteIndex, bestPosition, stop);
}
