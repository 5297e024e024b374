import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {FleetSolution} from '../../src/optimizer/fleet/fleet-solution.js';
import {insertGreedily} from '../../src/optimizer/fleet/greedy-insertion.js';
import {solveFleet} from '../../src/optimizer/fleet/solve-fleet.js';
import {removeAdjacentStrings} from '../../src/optimizer/fleet/string-removal.js';
import {RandomGenerator} from '../../src/optimizer/random-generator.js';
import {
  buildPlaneMatrix,
  createMatrixArbitrary,
  PROPERTY_OPTIONS,
  sortAscending,
} from './arbitraries.js';

const SHORT_SEARCH = {iterationCount: 300, timeLimitMs: Infinity};

// Stops 1, 3 and 5 lie to the east of the depot, and 2, 4 and 6 to the west.
const TWO_CLUSTERS = buildPlaneMatrix([
  [0, 0],
  [900, 0],
  [-900, 0],
  [950, 40],
  [-950, 40],
  [990, 0],
  [-990, 0],
]);

function assertForFleets(assertion) {
  const property = fc.property(
    createMatrixArbitrary({maxStopCount: 60}),
    fc.integer({min: 1, max: 25}),
    fc.nat(2),
    (matrix, capacity, spareVehicleCount) => {
      const minVehicleCount = Math.ceil(matrix.listStops().length / capacity);
      assertion(matrix, {
        vehicleCount: minVehicleCount + spareVehicleCount,
        capacity,
      });
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
}

test('every stop is in exactly one route', () => {
  assertForFleets((matrix, fleet) => {
    const routes = solveFleet(matrix, fleet, SHORT_SEARCH);

    assert.deepEqual(sortAscending(routes.flat()), matrix.listStops());
  });
});

test('no route is empty or over capacity', () => {
  assertForFleets((matrix, fleet) => {
    for (const route of solveFleet(matrix, fleet, SHORT_SEARCH)) {
      assert.ok(route.length >= 1 && route.length <= fleet.capacity);
    }
  });
});

test('there are no more routes than vehicles', () => {
  assertForFleets((matrix, fleet) => {
    assert.ok(
      solveFleet(matrix, fleet, SHORT_SEARCH).length <= fleet.vehicleCount,
    );
  });
});

test('equal input gives equal output', () => {
  assertForFleets((matrix, fleet) => {
    assert.deepEqual(
      solveFleet(matrix, fleet, SHORT_SEARCH),
      solveFleet(matrix, fleet, SHORT_SEARCH),
    );
  });
});

test('after ruin and recreate, totalLength matches the recomputed length', () => {
  assertForFleets((matrix, fleet) => {
    const problem = {
      matrix,
      neighborLists: matrix.buildNeighborLists(),
      ...fleet,
    };
    const random = new RandomGenerator(1);
    const solution = new FleetSolution(problem);
    insertGreedily(problem, solution, matrix.listStops(), random);

    const removedStops = removeAdjacentStrings(problem, solution, random);
    insertGreedily(problem, solution, removedStops, random);

    const lengths = solution
      .listRoutes()
      .map(route => matrix.calculateRouteLength(route));
    assert.equal(
      solution.totalLength,
      lengths.reduce((sum, length) => sum + length),
    );
  });
});

test('each cluster gets one vehicle and spare vehicles stay unused', () => {
  const routes = solveFleet(TWO_CLUSTERS, {vehicleCount: 5, capacity: 4});

  assert.deepEqual(routes.map(sortAscending).sort(), [
    [1, 3, 5],
    [2, 4, 6],
  ]);
});

for (const [criterion, options] of [
  ['the time limit', {timeLimitMs: 1}],
  ['cancellation', {timeLimitMs: Infinity, isCancelled: () => true}],
]) {
  test(`${criterion} ends a search of unlimited iterations with a complete solution`, () => {
    const routes = solveFleet(
      TWO_CLUSTERS,
      {vehicleCount: 2, capacity: 3},
      {iterationCount: Infinity, ...options},
    );

    assert.deepEqual(sortAscending(routes.flat()), [1, 2, 3, 4, 5, 6]);
  });
}
