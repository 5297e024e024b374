import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertInvalidFields} from '../support/assert-error.js';
import {expectSuccess} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';
import {buildRequest} from './build-request.js';

const {admin} = await startTestServer();

const postFleet = body => admin.post('/routes/optimize-fleet', body);

async function getRouteSizes(body) {
  const {routes} = await expectSuccess(postFleet(body));
  return routes.map(route => route.orderedStopIds.length);
}

test('500 stops fill 20 routes of 25 by default', async () => {
  const routeSizes = await getRouteSizes(buildRequest(500, {driverCount: 20}));

  assert.deepEqual(routeSizes, Array(20).fill(25));
});

test('maxStopsPerRoute evens the workloads', async () => {
  const routeSizes = await getRouteSizes(
    buildRequest(12, {driverCount: 3, maxStopsPerRoute: 4}),
  );

  assert.deepEqual(routeSizes, [4, 4, 4]);
});

test('drivers that would add distance get no route', async () => {
  assert.deepEqual(
    await getRouteSizes(buildRequest(12, {driverCount: 3})),
    [12],
  );
});

test('each route equals the single-route result for its stops', async () => {
  const request = buildRequest(20, {driverCount: 2, maxStopsPerRoute: 10});

  const {routes} = await expectSuccess(postFleet(request));

  assert.equal(routes.length, 2);
  for (const route of routes) {
    const {body} = await admin.post('/routes/optimize', {
      startLocation: request.startLocation,
      stops: route.orderedStopIds.map(id => request.stops[id]),
    });
    assert.deepEqual(route, body);
  }
});

test('stops that cannot fit are rejected with the required driver count', async () => {
  const response = await postFleet(buildRequest(76, {driverCount: 2}));

  assertInvalidFields(response, ['driverCount']);
  assert.equal(response.body.details.requiredDriverCount, 4);
});

const [stop] = buildRequest(1).stops;

for (const [description, fields, fieldName] of [
  ['501 stops', buildRequest(501), 'stops'],
  ['a repeated id', {stops: [stop, stop]}, 'stops.1.id'],
  ['no drivers', {driverCount: 0}, 'driverCount'],
  ['26 stops per route', {maxStopsPerRoute: 26}, 'maxStopsPerRoute'],
]) {
  test(`a fleet request with ${description} is rejected`, async () => {
    const response = await postFleet(
      buildRequest(3, {driverCount: 30, ...fields}),
    );

    assertInvalidFields(response, [fieldName]);
  });
}
