import {FleetSolution} from './fleet-solution.js';
import {insertGreedily} from './greedy-insertion.js';
import {removeAdjacentStrings} from './string-removal.js';

const ITERATIONS_PER_TEMPERATURE = 100;

/**
 * Slack induction by string removals (SISR; Christiaens and Vanden Berghe,
 * 2020): ruin, recreate, and accept by simulated annealing. Cools exponentially
 * over `budgetShare` of the budget, and overwrites `best` with each improvement.
 */
export function annealSolution(
  {problem, budget, random},
  best,
  {initialTemperature, finalTemperature, budgetShare},
) {
  const current = new FleetSolution(problem);
  const candidate = new FleetSolution(problem);
  current.copyFrom(best);

  const startProgress = budget.progress;
  const endProgress = Math.min(startProgress + budgetShare, 1);
  while (budget.progress < endProgress) {
    const fraction =
      (budget.progress - startProgress) / (endProgress - startProgress);
    const temperature =
      initialTemperature ** (1 - fraction) * finalTemperature ** fraction;

    for (
      let iteration = 0;
      iteration < ITERATIONS_PER_TEMPERATURE;
      iteration++
    ) {
      candidate.copyFrom(current);
      const removedStops = removeAdjacentStrings(problem, candidate, random);
      insertGreedily(problem, candidate, removedStops, random);

      const tolerance = -temperature * Math.log(random.nextFloat());
      if (candidate.totalLength <= current.totalLength + tolerance) {
        current.copyFrom(candidate);
      }
      if (current.totalLength < best.totalLength) {
        best.copyFrom(current);
      }
    }
    budget.recordIterations(ITERATIONS_PER_TEMPERATURE);
  }
}
