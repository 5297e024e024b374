import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertInvalidFields} from '../support/assert-error.js';
import {
  addRouteWithStops,
  completeRoute,
  deliverStop,
  failStop,
  getIds,
  getRoute,
  startRoutingServer,
} from './route-fixtures.js';

const {admin, driver, signInUser} = await startRoutingServer();

async function listRoutes(client, query) {
  return (await client.get('/routes', query)).body.items;
}

test("a date lists only that date's routes, with driver and stop count", async () => {
  const date = '2026-01-09';
  await addRouteWithStops(admin, 2, {date, driverId: driver.user.id});
  await addRouteWithStops(admin, 1, {date: '2026-01-10'});

  const routes = await listRoutes(admin, {date});

  assert.deepEqual(
    routes.map(route => [route.date, route.driverName, route.stopCount]),
    [[date, 'Marco Reyes', 2]],
  );
});

test('a row is the route without its stops', async () => {
  const {stops, ...summary} = await addRouteWithStops(admin, 2, {
    date: '2030-05-01',
  });

  assert.deepEqual(await listRoutes(admin, {date: '2030-05-01'}), [summary]);
});

test("a row has each stop's outcome in sequence", async () => {
  const {date, stops} = await addRouteWithStops(admin, 3, {date: '2030-05-02'});
  await failStop(admin, stops[0]);
  await deliverStop(admin, stops[2]);

  const [route] = await listRoutes(admin, {date});

  assert.deepEqual(route.stopOutcomes, ['failed', null, 'delivered']);
});

test('includeStops answers each route as it is read by id', async () => {
  const route = await addRouteWithStops(admin, 2, {date: '2030-05-03'});
  await deliverStop(admin, route.stops[0]);

  const routes = await listRoutes(admin, {
    date: route.date,
    includeStops: true,
  });

  assert.deepEqual(routes, [await getRoute(admin, route)]);
});

test("the caller's own routes come first", async () => {
  const date = '2030-05-04';
  const otherRoute = await addRouteWithStops(admin, 1, {date});
  const ownRoute = await addRouteWithStops(admin, 1, {
    date,
    driverId: driver.user.id,
  });

  const routes = await listRoutes(driver, {date});

  assert.deepEqual(getIds(routes), [ownRoute.id, otherRoute.id]);
});

test("a range adds only the caller's unfinished routes from outside it", async () => {
  const caller = await signInUser({permissions: ['routes.view']});
  const earlierFields = {date: '2030-06-01', driverId: caller.user.id};
  const unfinishedRoute = await addRouteWithStops(admin, 1, earlierFields);
  await completeRoute(admin, await addRouteWithStops(admin, 1, earlierFields));
  await addRouteWithStops(admin, 1, {date: '2030-06-01'});
  const routeInRange = await addRouteWithStops(admin, 1, {date: '2030-06-16'});

  const routes = await listRoutes(caller, {
    startDate: '2030-06-10',
    endDate: '2030-06-16',
  });

  assert.deepEqual(getIds(routes), [unfinishedRoute.id, routeInRange.id]);
});

test("the default date is today in the organization's time zone", async testContext => {
  const {admin: newAdmin, clock} = await startRoutingServer({testContext});
  await newAdmin.patch('/settings', {timeZone: 'Pacific/Auckland'});
  testContext.mock.method(clock, 'now', () => new Date('2030-02-28T11:30:00Z'));
  const route = await addRouteWithStops(newAdmin, 1, {date: '2030-03-01'});

  assert.deepEqual(getIds(await listRoutes(newAdmin)), [route.id]);
});

for (const [description, query, fieldName] of [
  ['a range without an end', {startDate: '2030-01-01'}, 'endDate'],
  ['a range without a start', {endDate: '2030-01-01'}, 'startDate'],
  [
    'a reversed range',
    {startDate: '2030-01-02', endDate: '2030-01-01'},
    'endDate',
  ],
  [
    'a range of 63 days',
    {startDate: '2030-01-01', endDate: '2030-03-04'},
    'endDate',
  ],
  [
    'a date with a range',
    {date: '2030-01-01', startDate: '2030-01-01', endDate: '2030-01-02'},
    'date',
  ],
]) {
  test(`${description} is refused`, async () => {
    assertInvalidFields(await admin.get('/routes', query), [fieldName]);
  });
}
