import {DEPOT} from '../distance-matrix.js';
import {FORWARD} from './tour.js';

const SEGMENT_COUNT = 4;

/**
 * Double bridge: cuts the tour into the random segments A B C D and joins them
 * as A D C B, which no single 2-opt or Or-opt move undoes. Needs four nodes.
 *
 * Returns the gain, which is usually negative.
 */
export function applyDoubleBridge({matrix}, tour, random) {
  const [endA, endB, endC, endD] = selectSegmentEnds(tour, random);
  const startB = tour.getNext(endA, FORWARD);
  const startC = tour.getNext(endB, FORWARD);
  const startD = tour.getNext(endC, FORWARD);
  const startA = tour.getNext(endD, FORWARD);

  const replaceNext = (node, oldNext, newNext) => {
    tour.link(node, newNext, FORWARD);
    return matrix.get(node, oldNext) - matrix.get(node, newNext);
  };
  return (
    replaceNext(endA, startB, startD) +
    replaceNext(endD, startA, startC) +
    replaceNext(endC, startD, startB) +
    replaceNext(endB, startC, startA)
  );
}

/** Selection sampling (Knuth's Algorithm S): distinct nodes in tour order. */
function selectSegmentEnds(tour, random) {
  const ends = [];
  let node = DEPOT;
  for (
    let remainingCount = tour.nodeCount;
    ends.length < SEGMENT_COUNT;
    remainingCount--
  ) {
    if (random.nextInteger(remainingCount) < SEGMENT_COUNT - ends.length) {
      ends.push(node);
    }
    node = tour.getNext(node, FORWARD);
  }
  return ends;
}
