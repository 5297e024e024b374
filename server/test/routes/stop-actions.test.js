import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertError, assertInvalidFields} from '../support/assert-error.js';
import {addOrder, expectSuccess} from '../support/fixtures.js';
import {
  addRouteWithSharedStop,
  addRouteWithStops,
  archiveOrders,
  completeRoute,
  deliverStop,
  failStop,
  getOrderStatuses,
  getRoute,
  putRoute,
  startRoutingServer,
  undoStop,
} from './route-fixtures.js';

const {admin, driver, clock, signInUser} = await startRoutingServer();

function addDriverRoute(stopCount) {
  return addRouteWithStops(admin, stopCount, {driverId: driver.user.id});
}

function startRoute(client, route) {
  return client.post(`/routes/${route.id}/start`);
}

test('starting a route sets it in progress and records the time', async testContext => {
  const route = await addDriverRoute(1);
  const time = clock.now();
  testContext.mock.method(clock, 'now', () => time);

  const {body} = await startRoute(driver, route);

  assert.deepEqual(
    [body.status, body.startedAt],
    ['in_progress', time.toISOString()],
  );
});

for (const [outcome, recordOutcome] of [
  ['delivered', deliverStop],
  ['failed', failStop],
]) {
  test(`a first ${outcome} stop, in any position, starts the route`, async () => {
    const {stops} = await addDriverRoute(2);

    const {body} = await recordOutcome(driver, stops[1]);

    assert.deepEqual(
      [body.status, body.stopOutcomes],
      ['in_progress', [null, outcome]],
    );
  });

  test(`a ${outcome} stop has the time of its outcome`, async testContext => {
    const {stops} = await addDriverRoute(1);
    const time = clock.now();
    testContext.mock.method(clock, 'now', () => time);

    const {body} = await recordOutcome(driver, stops[0]);

    assert.equal(body.stops[0].outcomeAt, time.toISOString());
  });

  test(`undoing a ${outcome} stop restores it`, async () => {
    const {stops} = await addDriverRoute(2);
    await recordOutcome(driver, stops[0]);

    const {body} = await undoStop(driver, stops[0]);

    assert.deepEqual(body.stops, stops);
  });
}

test('delivering a stop delivers each of its orders', async () => {
  const [stop] = (await addRouteWithSharedStop(admin)).stops;

  await deliverStop(admin, stop);

  assert.deepEqual(await getOrderStatuses(admin, stop.orderIds), [
    'delivered',
    'delivered',
  ]);
});

test('delivering the last stop completes the route', async () => {
  const {stops} = await addDriverRoute(2);
  await deliverStop(driver, stops[0]);

  const {body} = await deliverStop(driver, stops[1]);

  assert.deepEqual(
    [body.status, body.completedAt],
    ['completed', body.stops[1].outcomeAt],
  );
});

test('a driver who has not seen a late order cannot deliver the stop', async () => {
  const route = await addDriverRoute(1);
  const [shownStop] = route.stops;
  const lateOrder = await addOrder(admin, {buyerId: shownStop.buyerId});
  const orderIds = [...shownStop.orderIds, lateOrder.id];
  await putRoute(admin, route, {stops: [{...shownStop, orderIds}]});

  assertError(await deliverStop(driver, shownStop), 409, 'route_changed');
  assert.deepEqual(await getOrderStatuses(admin, orderIds), [
    'routed',
    'routed',
  ]);
});

test('a stop that the office removed cannot be delivered', async () => {
  const route = await addDriverRoute(2);
  await putRoute(admin, route, {stops: [route.stops[0]]});

  assertError(await deliverStop(driver, route.stops[1]), 409, 'route_changed');
});

test('a failure keeps its reason and trimmed note', async () => {
  const {stops} = await addDriverRoute(1);

  const {body} = await failStop(driver, stops[0], {
    failureReason: 'other',
    failureNote: ' Power cut ',
  });

  const {failureReason, failureNote} = body.stops[0];
  assert.deepEqual([failureReason, failureNote], ['other', 'Power cut']);
});

test('the reason other requires a note', async () => {
  const {stops} = await addDriverRoute(1);

  const response = await failStop(driver, stops[0], {
    failureReason: 'other',
    failureNote: ' ',
  });

  assertInvalidFields(response, ['failureNote']);
});

test('a failed stop can still be delivered, which clears the failure', async () => {
  const {stops} = await addDriverRoute(1);
  await failStop(driver, stops[0]);

  const {body} = await deliverStop(driver, stops[0]);

  const {outcome, failureReason} = body.stops[0];
  assert.deepEqual([outcome, failureReason], ['delivered', null]);
});

test('a delivered stop cannot fail', async () => {
  const {stops} = await addDriverRoute(2);
  await deliverStop(driver, stops[0]);

  assertError(await failStop(driver, stops[0]), 409, 'route_changed');
});

test('undoing a delivery reopens a completed route', async () => {
  const {stops} = await addDriverRoute(1);
  await deliverStop(driver, stops[0]);

  const {body} = await undoStop(driver, stops[0]);

  assert.deepEqual([body.status, body.completedAt], ['in_progress', null]);
});

test('a stop with an archived order is not undone, and names that order', async () => {
  const [stop] = (await addRouteWithSharedStop(admin)).stops;
  await deliverStop(admin, stop);
  await archiveOrders(admin, [stop.orderIds[0]]);

  const response = await undoStop(admin, stop);

  assertError(response, 409, 'order_archived');
  assert.deepEqual(response.body.details.orderNumbers, [
    stop.orders[0].orderNumber,
  ]);
  assert.deepEqual(await getOrderStatuses(admin, stop.orderIds), [
    'archived',
    'delivered',
  ]);
});

test('a planner acts on any route', async () => {
  const planner = await signInUser({permissions: ['routes.plan']});
  const {stops} = await addDriverRoute(1);

  const {body} = await deliverStop(planner, stops[0]);

  assert.deepEqual(body.stopOutcomes, ['delivered']);
});

for (const [actionName, sendAction] of Object.entries({
  start: startRoute,
  complete: completeRoute,
  deliver: (client, route) => deliverStop(client, route.stops[0]),
  'record-failure': (client, route) => failStop(client, route.stops[0]),
  'undo-outcome': (client, route) => undoStop(client, route.stops[0]),
})) {
  test(`repeating ${actionName} changes nothing`, async () => {
    const route = await addDriverRoute(1);
    const expectedRoute = await expectSuccess(sendAction(driver, route));
    clock.advance(1000);

    const {body} = await sendAction(driver, route);

    assert.deepEqual(body, expectedRoute);
  });

  test(`${actionName} is refused on another driver's route`, async () => {
    const route = await addRouteWithStops(admin, 1);

    assertError(await sendAction(driver, route), 403, 'not_route_driver');
    assert.deepEqual(await getRoute(admin, route), route);
  });
}
