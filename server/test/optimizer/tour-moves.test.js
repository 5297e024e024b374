import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {DEPOT} from '../../src/optimizer/distance-matrix.js';
import {RandomGenerator} from '../../src/optimizer/random-generator.js';
import {applyDoubleBridge} from '../../src/optimizer/tour/double-bridge.js';
import {applyOrOpt} from '../../src/optimizer/tour/or-opt.js';
import {BACKWARD, FORWARD, Tour} from '../../src/optimizer/tour/tour.js';
import {applyTwoOpt} from '../../src/optimizer/tour/two-opt.js';
import {
  buildPlaneMatrix,
  createMatrixArbitrary,
  PROPERTY_OPTIONS,
  sortAscending,
} from './arbitraries.js';

const MOVES = {
  '2-opt': applyTwoOpt,
  'Or-opt': applyOrOpt,
  'double bridge': (problem, tour, node) =>
    applyDoubleBridge(problem, tour, new RandomGenerator(node)),
};

function buildProblem(matrix) {
  return {matrix, neighborLists: matrix.buildNeighborLists()};
}

/** Applies the move at every node in both directions, with `assertion` after each. */
function assertAfterEachMove(applyMove, assertion) {
  const matrices = createMatrixArbitrary({minStopCount: 3, maxStopCount: 25});
  const property = fc.property(matrices, matrix => {
    const problem = buildProblem(matrix);
    const tour = new Tour(matrix.listStops());
    for (let node = 0; node < matrix.nodeCount; node++) {
      for (const direction of [FORWARD, BACKWARD]) {
        const lengthBefore = matrix.calculateRouteLength(tour.listStops());
        const gain = applyMove(problem, tour, node, direction);
        assertion({matrix, tour, lengthBefore, gain});
      }
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

for (const [moveName, applyMove] of Object.entries(MOVES)) {
  test(`the predicted gain of ${moveName} matches the recomputed length`, () => {
    assertAfterEachMove(applyMove, ({matrix, tour, lengthBefore, gain}) => {
      assert.equal(
        matrix.calculateRouteLength(tour.listStops()),
        lengthBefore - gain,
      );
    });
  });

  test(`${moveName} leaves one cycle through all stops`, () => {
    assertAfterEachMove(applyMove, ({matrix, tour}) => {
      assert.deepEqual(sortAscending(tour.listStops()), matrix.listStops());
    });
  });
}

test('2-opt removes a crossing', () => {
  const square = buildPlaneMatrix([
    [0, 0],
    [0, 10],
    [10, 10],
    [10, 0],
  ]);
  const tour = new Tour([2, 1, 3]);

  applyTwoOpt(buildProblem(square), tour, DEPOT, FORWARD);

  assert.deepEqual(tour.listStops(), [1, 2, 3]);
});

test('Or-opt moves a stop to the edge that passes it', () => {
  const square = buildPlaneMatrix([
    [0, 0],
    [0, 100],
    [100, 100],
    [100, 0],
    [60, 0],
  ]);
  const tour = new Tour([1, 4, 2, 3]);

  applyOrOpt(buildProblem(square), tour, 4, FORWARD);

  assert.deepEqual(tour.listStops(), [1, 2, 3, 4]);
});
