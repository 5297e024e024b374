import {BACKWARD, FORWARD} from './tour.js';

const MAX_SEGMENT_LENGTH = 3;

/**
 * Or-opt: moves a segment of one to three nodes that starts at `first` to
 * another edge, in either orientation, so that `first` adjoins a near neighbor.
 *
 * Applies the first improving move and returns its gain, or 0 without one.
 */
export function applyOrOpt(problem, tour, first, direction) {
  const maxLength = Math.min(MAX_SEGMENT_LENGTH, tour.nodeCount - 3);
  let last = first;
  for (let length = 1; length <= maxLength; length++) {
    const gain = relocateSegment(problem, tour, first, last, direction);
    if (gain > 0) {
      return gain;
    }
    last = tour.getNext(last, direction);
  }
  return 0;
}

function relocateSegment(
  {matrix, neighborLists},
  tour,
  first,
  last,
  direction,
) {
  const before = tour.getPrevious(first, direction);
  const after = tour.getNext(last, direction);
  const middle = first === last ? first : tour.getNext(first, direction);
  const isInSegment = node =>
    node === first || node === middle || node === last;
  const removalGain =
    matrix.get(before, first) +
    matrix.get(last, after) -
    matrix.get(before, after);

  for (const neighbor of neighborLists[first]) {
    const partialGain = removalGain - matrix.get(neighbor, first);
    if (partialGain <= 0) {
      break;
    }
    for (let side = FORWARD; side <= BACKWARD; side++) {
      const neighborNext = tour.getNext(neighbor, side);
      const gain =
        partialGain +
        matrix.get(neighbor, neighborNext) -
        matrix.get(last, neighborNext);
      if (gain > 0 && !isInSegment(neighbor) && !isInSegment(neighborNext)) {
        if (side !== direction) {
          tour.reversePath(first, last, direction);
        }
        tour.link(before, after, direction);
        tour.link(neighbor, first, side);
        tour.link(last, neighborNext, side);
        return gain;
      }
    }
  }
  return 0;
}
