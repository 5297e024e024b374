import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addUser} from '../support/accounts.js';
import {assertError} from '../support/assert-error.js';
import {
  addOrder,
  addRoute,
  expectSuccess,
  setDepot,
} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';

const {admin, signInUser} = await startTestServer();
await setDepot(admin);

async function addDriverWithRoute() {
  const driver = await signInUser({permissions: ['routes.view']});
  const orders = [await addOrder(admin), await addOrder(admin)];
  const route = await addRoute(admin, {orders, driverId: driver.user.id});
  return {driver, route, userPath: `/users/${driver.user.id}`};
}

test('a user without history is deleted', async () => {
  const {id} = await addUser(admin);

  const {body} = await admin.delete(`/users/${id}`);

  assert.deepEqual(body, {outcome: 'deleted'});
  assertError(await admin.get(`/users/${id}`), 404, 'not_found');
});

test('repeating a delete succeeds', async () => {
  const {id} = await addUser(admin);
  await admin.delete(`/users/${id}`);

  assert.deepEqual((await admin.delete(`/users/${id}`)).body, {
    outcome: 'deleted',
  });
});

test("deleting ends the user's session", async () => {
  const client = await signInUser();

  await admin.delete(`/users/${client.user.id}`);

  assertError(await client.get('/me'), 401, 'invalid_access_token');
});

test('deleting a user with history disables them instead', async () => {
  const {driver, userPath} = await addDriverWithRoute();

  const {body} = await admin.delete(userPath);

  assert.deepEqual(body, {outcome: 'disabled'});
  assertError(await driver.get('/me'), 403, 'account_disabled');
});

test('the tokens of a user disabled by a delete stay revoked', async () => {
  const {driver, userPath} = await addDriverWithRoute();
  await admin.delete(userPath);

  await admin.patch(userPath, {active: true});

  assertError(await driver.get('/me'), 401, 'invalid_access_token');
});

test("a user carries the driver's open routes", async () => {
  const {route, userPath} = await addDriverWithRoute();

  const {body} = await admin.get(userPath);

  assert.deepEqual(body.openRoutes, [
    {id: route.id, date: route.date, stopCount: 2},
  ]);
});

test('a completed route is not an open one', async () => {
  const {driver, route, userPath} = await addDriverWithRoute();
  await expectSuccess(driver.post(`/routes/${route.id}/start`));
  await expectSuccess(driver.post(`/routes/${route.id}/complete`));

  assert.deepEqual((await admin.get(userPath)).body.openRoutes, []);
});

test('open routes do not block disabling a driver', async () => {
  const {userPath} = await addDriverWithRoute();

  assert.equal(
    (await admin.patch(userPath, {active: false})).body.active,
    false,
  );
});
