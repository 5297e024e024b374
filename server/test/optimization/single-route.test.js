import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertInvalidFields} from '../support/assert-error.js';
import {DEPOT, expectSuccess} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';
import {buildRequest} from './build-request.js';

const {admin} = await startTestServer();

const optimizeStops = body =>
  expectSuccess(admin.post('/routes/optimize', body));
const calculateDistance = body =>
  expectSuccess(admin.post('/routes/calculate-distance', body));

const SQUARE = {
  startLocation: {lat: 10, lng: 10},
  stops: [
    {id: 'opposite', lat: 10.1, lng: 10.2},
    {id: 'east', lat: 10, lng: 10.2},
    {id: 'north', lat: 10.1, lng: 10},
  ],
};

test('optimize returns the shortest order', async () => {
  const {orderedStopIds} = await optimizeStops(SQUARE);

  assert.deepEqual(orderedStopIds, ['north', 'opposite', 'east']);
});

test('calculate-distance keeps the order given', async () => {
  const {orderedStopIds} = await calculateDistance(SQUARE);

  assert.deepEqual(orderedStopIds, ['opposite', 'east', 'north']);
});

test('both endpoints give the same figures for the same order', async () => {
  const request = buildRequest(25);
  const optimized = await optimizeStops(request);
  const stops = optimized.orderedStopIds.map(id => request.stops[id]);

  assert.deepEqual(await calculateDistance({...request, stops}), optimized);
});

test("the duration follows the organization's settings", async () => {
  await expectSuccess(
    admin.patch('/settings', {averageSpeedKmh: 36, stopDurationMin: 2}),
  );

  const {distanceM, durationS} = await optimizeStops(SQUARE);

  assert.equal(durationS, Math.round(distanceM / 10) + 3 * 120);
});

test('one stop is a trip there and back', async () => {
  const {orderedStopIds, legDistancesM} = await optimizeStops(buildRequest(1));

  assert.deepEqual(
    {orderedStopIds, legDistancesM},
    {orderedStopIds: ['0'], legDistancesM: [114, 115]},
  );
});

test('stops with identical coordinates keep their order', async () => {
  const ids = ['c', 'a', 'd', 'b', 'e'];
  const stops = ids.map(id => ({id, ...DEPOT}));

  const {orderedStopIds, distanceM} = await optimizeStops({
    startLocation: DEPOT,
    stops,
  });

  assert.deepEqual(
    {orderedStopIds, distanceM},
    {orderedStopIds: ids, distanceM: 0},
  );
});

test('a route across the antimeridian takes the short way', async () => {
  const stops = [-179.9, 179.9, -179.8, 180].map(lng => ({
    id: String(lng),
    lat: 0,
    lng,
  }));

  const {distanceM} = await optimizeStops({
    startLocation: {lat: 0, lng: 179.8},
    stops,
  });

  // 0.4 degrees each way, times the road factor.
  assert.equal(Math.round(distanceM / 1000), 116);
});

for (const url of ['/routes/optimize', '/routes/calculate-distance']) {
  for (const [description, stops, fieldName] of [
    ['26 stops', buildRequest(26).stops, 'stops'],
    ['no stops', [], 'stops'],
    ['latitude 91', [{id: 'a', lat: 91, lng: 1}], 'stops.0.lat'],
    ['a null longitude', [{id: 'a', lat: 1, lng: null}], 'stops.0.lng'],
    ['a repeated id', [SQUARE.stops[0], SQUARE.stops[0]], 'stops.1.id'],
  ]) {
    test(`${url} rejects ${description}`, async () => {
      const response = await admin.post(url, {startLocation: DEPOT, stops});

      assertInvalidFields(response, [fieldName]);
    });
  }
}
