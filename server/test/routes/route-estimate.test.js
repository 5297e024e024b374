import assert from 'node:assert/strict';
import {test} from 'node:test';
import polyline from '@mapbox/polyline';
import {DEPOT, expectSuccess, setDepot} from '../support/fixtures.js';
import {
  addRouteWithStops,
  completeRoute,
  deliverStop,
  getRoute,
  putRoute,
  startRoutingServer,
  undoStop,
} from './route-fixtures.js';

const {admin} = await startRoutingServer();

// 0.1 degrees north of the depot: 11,120 m each way, times the road factor of 1.3.
const CORRECTED_LOCATION = {lat: 37.87, lng: DEPOT.lng};
const CORRECTED_DISTANCE_M = 28_912;

function correctLocation(stop) {
  return expectSuccess(
    admin.put(`/buyers/${stop.buyerId}/location`, CORRECTED_LOCATION),
  );
}

function getLegDistances(route) {
  return [...route.stops.map(stop => stop.legDistanceM), route.returnDistanceM];
}

test('a route has the figures of calculate-distance', async () => {
  const route = await addRouteWithStops(admin, 3);

  const {body} = await admin.post('/routes/calculate-distance', {
    startLocation: DEPOT,
    stops: route.stops.map(({buyer: {id, lat, lng}}) => ({id, lat, lng})),
  });

  assert.deepEqual(
    [
      route.totalDistanceM,
      route.totalDurationS,
      getLegDistances(route),
      route.geometry,
    ],
    [body.distanceM, body.durationS, body.legDistancesM, body.polyline],
  );
});

test('a failed optimization leaves the distances and the duration null', async () => {
  const route = await addRouteWithStops(admin, 1, {optimizationFailed: true});

  assert.deepEqual(
    [route.totalDistanceM, route.totalDurationS, ...getLegDistances(route)],
    [null, null, null, null],
  );
});

test('a failed optimization still has the geometry of the round trip', async () => {
  const route = await addRouteWithStops(admin, 1, {optimizationFailed: true});

  const {buyer} = route.stops[0];
  assert.deepEqual(polyline.decode(route.geometry), [
    [DEPOT.lat, DEPOT.lng],
    [buyer.lat, buyer.lng],
    [DEPOT.lat, DEPOT.lng],
  ]);
});

test('a null distance stays null through an edit and completion', async () => {
  const route = await addRouteWithStops(admin, 1, {optimizationFailed: true});
  await expectSuccess(putRoute(admin, route, {date: '2030-03-02'}));

  const {body} = await completeRoute(admin, route);

  assert.equal(body.totalDistanceM, null);
});

test('saving the route as optimized gives it a distance', async () => {
  const route = await addRouteWithStops(admin, 1, {optimizationFailed: true});
  await correctLocation(route.stops[0]);

  const {body} = await putRoute(admin, route, {optimizationFailed: false});

  assert.equal(body.totalDistanceM, CORRECTED_DISTANCE_M);
});

test('an open route follows a corrected location', async () => {
  const route = await addRouteWithStops(admin, 1);

  await correctLocation(route.stops[0]);

  const {totalDistanceM, stops} = await getRoute(admin, route);
  assert.deepEqual(
    [totalDistanceM, stops[0].buyer.lat],
    [CORRECTED_DISTANCE_M, CORRECTED_LOCATION.lat],
  );
});

test('completion keeps the figures that the open route had', async () => {
  const route = await addRouteWithStops(admin, 2);

  const {body} = await completeRoute(admin, route);

  assert.deepEqual(
    [
      body.totalDistanceM,
      body.totalDurationS,
      body.geometry,
      getLegDistances(body),
    ],
    [
      route.totalDistanceM,
      route.totalDurationS,
      route.geometry,
      getLegDistances(route),
    ],
  );
});

test('a completed route ignores later changes to its buyer', async () => {
  const {
    stops: [stop],
  } = await addRouteWithStops(admin, 1);
  const completedRoute = await expectSuccess(deliverStop(admin, stop));

  await correctLocation(stop);
  await expectSuccess(
    admin.patch(`/buyers/${stop.buyerId}`, {name: 'Renamed'}),
  );

  assert.deepEqual(await getRoute(admin, completedRoute), completedRoute);
});

test('a second completion keeps the details of the first', async () => {
  const route = await addRouteWithStops(admin, 1);
  const [stop] = route.stops;
  await deliverStop(admin, stop);
  await correctLocation(stop);
  await undoStop(admin, stop);

  const {body} = await deliverStop(admin, stop);

  assert.deepEqual(
    [body.totalDistanceM, body.stops[0].buyer],
    [route.totalDistanceM, stop.buyer],
  );
});

test('a route that is undone and replanned completes with its new figures', async () => {
  const route = await addRouteWithStops(admin, 1);
  const [stop] = route.stops;
  await deliverStop(admin, stop);
  await undoStop(admin, stop);
  await correctLocation(stop);
  await putRoute(admin, route, {date: '2030-03-02'});

  const {body} = await deliverStop(admin, stop);

  assert.deepEqual(
    [body.totalDistanceM, body.stops[0].buyer.lat],
    [CORRECTED_DISTANCE_M, CORRECTED_LOCATION.lat],
  );
});

test('a route keeps the depot that it was created with', async testContext => {
  const route = await addRouteWithStops(admin, 1);
  testContext.after(() => setDepot(admin));

  await setDepot(admin, {lat: 40, lng: -120});

  assert.deepEqual(await getRoute(admin, route), route);
});
