import fc from 'fast-check';
import {DistanceMatrix} from '../../src/optimizer/distance-matrix.js';

export const PROPERTY_OPTIONS = {seed: 1, numRuns: 100};

/** Distances between points of a plane. The small plane forces ties and identical points. */
export function createMatrixArbitrary({minStopCount = 1, maxStopCount}) {
  return fc
    .constantFrom(5, 100_000)
    .chain(max =>
      fc.array(fc.noBias(fc.tuple(fc.nat(max), fc.nat(max))), {
        minLength: minStopCount + 1,
        maxLength: maxStopCount + 1,
        size: 'max',
      }),
    )
    .map(buildPlaneMatrix);
}

/** @param {[number, number][]} points The depot, then the stops. */
export function buildPlaneMatrix(points) {
  return new DistanceMatrix(points.length, (from, to) =>
    Math.round(
      Math.hypot(
        points[from][0] - points[to][0],
        points[from][1] - points[to][1],
      ),
    ),
  );
}

export function sortAscending(numbers) {
  return numbers.toSorted((left, right) => left - right);
}
