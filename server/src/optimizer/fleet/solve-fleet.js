import {RandomGenerator} from '../random-generator.js';
import {annealSolution} from './anneal-solution.js';
import {FleetSolution} from './fleet-solution.js';
import {insertGreedily} from './greedy-insertion.js';
import {SearchBudget} from './search-budget.js';

const ITERATIONS_PER_SQRT_STOP = 8000;
const TIME_LIMIT_MS = 2100;

// Temperatures are multiples of the length per stop of a greedy solution.
const ROUNDS = [
  {solutionCount: 8, initialTemperature: 1.5},
  {solutionCount: 4, initialTemperature: 1.2},
  {solutionCount: 2, initialTemperature: 1},
  {solutionCount: 1, initialTemperature: 0.8},
];
const FINAL_TEMPERATURE = 0.02;

/**
 * Splits the stops among vehicles, minimizing the total length. Equal arguments
 * give equal results unless the search reaches `timeLimitMs` or is cancelled.
 *
 * @param {import('../distance-matrix.js').DistanceMatrix} matrix
 * @param {{vehicleCount: number, capacity: number}} fleet `capacity` counts stops. All stops must fit.
 * @returns {number[][]} The stops of each vehicle that is used.
 */
export function solveFleet(
  matrix,
  {vehicleCount, capacity},
  {
    seed = 1,
    iterationCount = ITERATIONS_PER_SQRT_STOP * Math.sqrt(matrix.nodeCount - 1),
    timeLimitMs = TIME_LIMIT_MS,
    isCancelled = () => false,
  } = {},
) {
  // Joining two routes never adds length. So a vehicle that holds all stops takes
  // them all, and a shortest solution needs at most twice the minimum of routes.
  const minRouteCount = Math.ceil((matrix.nodeCount - 1) / capacity);
  if (minRouteCount === 1) {
    return [matrix.listStops()];
  }
  const budget = new SearchBudget({iterationCount, timeLimitMs, isCancelled});
  const problem = {
    matrix,
    neighborLists: matrix.buildNeighborLists(),
    vehicleCount: Math.min(vehicleCount, 2 * minRouteCount),
    capacity,
  };
  const random = new RandomGenerator(seed);
  return runSuccessiveHalving({problem, budget, random}).listRoutes();
}

/**
 * With full vehicles, one annealing run rarely changes how many routes serve
 * each region. So several start, and each round anneals the better half again.
 */
function runSuccessiveHalving(search) {
  const solutions = Array.from({length: ROUNDS[0].solutionCount}, () =>
    buildGreedySolution(search),
  );
  const lengthPerStop =
    solutions[0].totalLength / (search.problem.matrix.nodeCount - 1);

  for (const {solutionCount, initialTemperature} of ROUNDS) {
    for (const solution of solutions.slice(0, solutionCount)) {
      annealSolution(search, solution, {
        initialTemperature: initialTemperature * lengthPerStop,
        finalTemperature: FINAL_TEMPERATURE * lengthPerStop,
        budgetShare: 1 / (ROUNDS.length * solutionCount),
      });
    }
    solutions.sort((left, right) => left.totalLength - right.totalLength);
  }
  return solutions[0];
}

function buildGreedySolution({problem, random}) {
  const solution = new FleetSolution(problem);
  insertGreedily(problem, solution, problem.matrix.listStops(), random);
  return solution;
}
