import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {DEPOT} from '../../src/optimizer/distance-matrix.js';
import {solveTour} from '../../src/optimizer/tour/solve-tour.js';
import {
  buildPlaneMatrix,
  createMatrixArbitrary,
  PROPERTY_OPTIONS,
  sortAscending,
} from './arbitraries.js';

function searchExhaustively(matrix, node, remainingStops) {
  if (remainingStops.length === 0) {
    return matrix.get(node, DEPOT);
  }
  return Math.min(
    ...remainingStops.map(
      (stop, index) =>
        matrix.get(node, stop) +
        searchExhaustively(matrix, stop, remainingStops.toSpliced(index, 1)),
    ),
  );
}

function assertForMatrices(maxStopCount, assertion) {
  fc.assert(
    fc.property(createMatrixArbitrary({maxStopCount}), assertion),
    PROPERTY_OPTIONS,
  );
}

test('up to 9 stops, the length equals that of exhaustive search', () => {
  assertForMatrices(9, matrix => {
    assert.equal(
      matrix.calculateRouteLength(solveTour(matrix)),
      searchExhaustively(matrix, DEPOT, matrix.listStops()),
    );
  });
});

test('the result holds each stop once', () => {
  assertForMatrices(25, matrix => {
    assert.deepEqual(sortAscending(solveTour(matrix)), matrix.listStops());
  });
});

test('equal input gives equal output', () => {
  assertForMatrices(25, matrix => {
    assert.deepEqual(solveTour(matrix), solveTour(matrix));
  });
});

test('25 stops on a circle are visited around it', () => {
  const slots = Array.from({length: 26}, (_, node) => (node * 7) % 26);
  const angles = slots.map(slot => (2 * Math.PI * slot) / 26);
  const matrix = buildPlaneMatrix(
    angles.map(angle => [1e4 * Math.cos(angle), 1e4 * Math.sin(angle)]),
  );

  const visitedSlots = solveTour(matrix).map(stop => slots[stop]);

  const steps = visitedSlots
    .slice(1)
    .map((slot, index) => Math.abs(slot - visitedSlots[index]));
  assert.deepEqual(steps, Array(24).fill(1));
});

test('the direction is the one that reaches the stops sooner on average', () => {
  // Stop 1 is the nearest, but starting with it delays stops 3 to 5 by the trip to stop 2.
  const matrix = buildPlaneMatrix([
    [0, 0],
    [0, 100],
    [500, 900],
    [400, 100],
    [300, 30],
    [200, 0],
  ]);

  assert.deepEqual(solveTour(matrix), [5, 4, 3, 2, 1]);
});

test('of two stops, the nearer is first', () => {
  const matrix = buildPlaneMatrix([
    [0, 0],
    [900, 0],
    [0, 100],
  ]);

  assert.deepEqual(solveTour(matrix), [2, 1]);
});
