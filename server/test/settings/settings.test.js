import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertInvalidFields} from '../support/assert-error.js';
import {startTestServer} from '../support/start-test-server.js';

const {admin, signInUser} = await startTestServer();

test('a new organization has no depot', async testContext => {
  const newOrganization = await startTestServer({testContext});

  const {body} = await newOrganization.admin.get('/settings');

  assert.deepEqual([body.depotLat, body.depotLng], [null, null]);
});

test('every user reads the depot that an admin sets', async () => {
  const user = await signInUser();
  await admin.patch('/settings', {depotLat: 42.5, depotLng: -71.25});

  const {body} = await user.get('/settings');

  assert.deepEqual([body.depotLat, body.depotLng], [42.5, -71.25]);
});

test('a change leaves the other settings as they are', async () => {
  await admin.patch('/settings', {currencyCode: 'EUR'});

  const {body} = await admin.patch('/settings', {distanceUnit: 'mi'});

  assert.equal(body.currencyCode, 'EUR');
});

for (const [description, changes, fieldName] of [
  ['a depot at 0,0', {depotLat: 0, depotLng: 0}, 'depotLat'],
  ['a latitude without a longitude', {depotLat: 42}, 'depotLng'],
  ['a null latitude', {depotLat: null, depotLng: 1}, 'depotLat'],
  ['an unknown time zone', {timeZone: 'Mars/Olympus'}, 'timeZone'],
  ['a NUL character', {depotLabel: 'a\0b'}, 'depotLabel'],
  ['an unknown field', {colour: 'red'}, 'colour'],
]) {
  test(`${description} is refused`, async () => {
    assertInvalidFields(await admin.patch('/settings', changes), [fieldName]);
  });
}
