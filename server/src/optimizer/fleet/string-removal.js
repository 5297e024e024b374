import {UNASSIGNED} from './fleet-solution.js';

const MEAN_REMOVED_COUNT = 12;
const MAX_STRING_LENGTH = 10;
const SPLIT_PROBABILITY = 0.5;
const GAP_GROWTH_PROBABILITY = 0.97;

/**
 * The ruin step: removes one string of consecutive stops from each of a few
 * routes that pass near a random stop. Returns the removed stops.
 */
export function removeAdjacentStrings(
  {matrix, neighborLists},
  solution,
  random,
) {
  const stopCount = matrix.nodeCount - 1;
  const maxLength = Math.min(
    MAX_STRING_LENGTH,
    stopCount / solution.usedRouteCount,
  );
  const maxStringCount = (4 * MEAN_REMOVED_COUNT) / (1 + maxLength) - 1;
  const stringCount = Math.min(
    1 + random.nextInteger(maxStringCount),
    solution.usedRouteCount,
  );

  const removedStops = [];
  const ruinedRouteIndices = [];
  const seedStop = 1 + random.nextInteger(stopCount);
  for (const node of neighborLists[seedStop]) {
    const routeIndex = solution.routeIndexByNode[node];
    if (routeIndex !== UNASSIGNED && !ruinedRouteIndices.includes(routeIndex)) {
      removeString(solution, node, maxLength, random, removedStops);
      ruinedRouteIndices.push(routeIndex);
    }
    if (ruinedRouteIndices.length === stringCount) {
      break;
    }
  }
  return removedStops;
}

/**
 * Moves a string around `stop` to `removedStops`. A split string has a gap,
 * whose stops stay in the route.
 */
function removeString(solution, stop, maxLength, random, removedStops) {
  const routeIndex = solution.routeIndexByNode[stop];
  const stopCount = solution.stopCounts[routeIndex];
  const length = 1 + random.nextInteger(Math.min(stopCount, maxLength));
  const gapLength =
    length > 1 ? selectGapLength(stopCount - length, random) : 0;
  const lengthBeforeGap = 1 + random.nextInteger(length - 1);

  const span = length + gapLength;
  const stopPosition = solution.findPosition(stop);
  const minStart = Math.max(1, stopPosition - span + 1);
  const maxStart = Math.min(stopPosition, stopCount - span + 1);
  const start = minStart + random.nextInteger(maxStart - minStart + 1);

  for (let removedCount = 0; removedCount < length; removedCount++) {
    const position = removedCount < lengthBeforeGap ? start : start + gapLength;
    removedStops.push(solution.removeStop(routeIndex, position));
  }
}

function selectGapLength(maxGapLength, random) {
  let gapLength = 0;
  let probability = SPLIT_PROBABILITY;
  while (gapLength < maxGapLength && random.nextFloat() < probability) {
    gapLength++;
    probability = GAP_GROWTH_PROBABILITY;
  }
  return gapLength;
}
