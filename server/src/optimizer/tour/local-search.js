import {applyOrOpt} from './or-opt.js';
import {BACKWARD, FORWARD} from './tour.js';
import {applyTwoOpt} from './two-opt.js';

/** Applies improving moves until no changed node has one. Returns the total gain. */
export function runLocalSearch(problem, tour) {
  let gain = 0;
  while (tour.changedNodes.size > 0) {
    const node = tour.changedNodes.dequeue();
    gain +=
      applyTwoOpt(problem, tour, node, FORWARD) ||
      applyTwoOpt(problem, tour, node, BACKWARD) ||
      applyOrOpt(problem, tour, node, FORWARD) ||
      applyOrOpt(problem, tour, node, BACKWARD);
  }
  return gain;
}
