import assert from 'node:assert/strict';
import {test} from 'node:test';
import polyline from '@mapbox/polyline';
import {estimateRoute} from '../../src/modules/optimization/estimate-route.js';
import {buildRequest} from './build-request.js';

const settings = {averageSpeedKmh: 30, stopDurationMin: 10};

// One degree of a great circle is 111,195 m.
const ONE_DEGREE_ROUTE = {
  startLocation: {lat: 10, lng: 20},
  stops: [{lat: 11, lng: 20}],
  settings,
};

test('the distance is 1.3 times the great-circle round trip', () => {
  assert.equal(estimateRoute(ONE_DEGREE_ROUTE).distanceM, 289_107);
});

test('the duration is the driving time plus the time at the stops', () => {
  assert.equal(estimateRoute(ONE_DEGREE_ROUTE).durationS, 34_693 + 600);
});

test('the polyline runs from the depot through the stops and back', () => {
  const points = polyline.decode(estimateRoute(ONE_DEGREE_ROUTE).polyline);

  assert.deepEqual(points, [
    [10, 20],
    [11, 20],
    [10, 20],
  ]);
});

test('the legs end with the return to the depot', () => {
  const stops = [
    {lat: 11, lng: 20},
    {lat: 13, lng: 20},
  ];

  const {legDistancesM} = estimateRoute({...ONE_DEGREE_ROUTE, stops});

  assert.deepEqual(legDistancesM, [144_554, 289_107, 433_660]);
});

test('the legs sum to the distance', () => {
  const {legDistancesM, distanceM} = estimateRoute(
    buildRequest(25, {settings}),
  );

  assert.equal(
    legDistancesM.reduce((sum, legM) => sum + legM),
    distanceM,
  );
});

test('both directions have the same distance', () => {
  const route = buildRequest(25, {settings});

  const reversed = estimateRoute({...route, stops: route.stops.toReversed()});

  assert.equal(reversed.distanceM, estimateRoute(route).distanceM);
});

test('an antipodal stop is half the circumference away', () => {
  const {legDistancesM} = estimateRoute({
    startLocation: {lat: -8, lng: 0},
    stops: [{lat: 8, lng: 180}],
    settings,
  });

  assert.equal(legDistancesM[0], Math.round(20_015_114 * 1.3));
});
