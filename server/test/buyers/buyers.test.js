import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {assertError, assertInvalidFields} from '../support/assert-error.js';
import {addBuyer, addLocatedBuyer} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';

const {admin} = await startTestServer();

const REQUIRED_FIELDS = {
  name: 'Juniper Market',
  address: '412 Orchard Ave',
  city: 'Fernhill',
};

test('a created buyer is read back with every field', async () => {
  const fields = {
    ...REQUIRED_FIELDS,
    contactName: 'Nora Castillo',
    phone: '(415) 555-0142',
    notes: 'Side door',
    buyerCode: '0042',
  };
  const created = await admin.post('/buyers', fields);

  const {body} = await admin.get(`/buyers/${created.body.id}`);

  assert.equal(created.status, 201);
  assert.deepEqual(body, {
    ...fields,
    id: created.body.id,
    lat: null,
    lng: null,
    locationAccuracyM: null,
    locationCapturedAt: null,
    locationCapturedBy: null,
    locationCapturedByName: null,
    updatedAt: created.body.updatedAt,
    hasOpenOrders: false,
  });
});

test('text is trimmed, and blank optional text is stored as null', async () => {
  const buyer = await addBuyer(admin, {
    name: ' Deli ',
    buyerCode: ' ',
    phone: '',
  });

  assert.deepEqual(
    [buyer.name, buyer.buyerCode, buyer.phone],
    ['Deli', null, null],
  );
});

test('null coordinates never become 0', async () => {
  const buyer = await addBuyer(admin, {lat: null, lng: null});

  assert.deepEqual([buyer.lat, buyer.lng], [null, null]);
});

test('coordinates on a new buyer have an author and no accuracy', async () => {
  const buyer = await addBuyer(admin, {lat: 0, lng: 32.5});

  assert.deepEqual(
    [buyer.lat, buyer.lng, buyer.locationAccuracyM, buyer.locationCapturedBy],
    [0, 32.5, null, admin.user.id],
  );
});

for (const [description, fields, fieldName] of [
  ['a 121-character name', {name: 'a'.repeat(121)}, 'name'],
  ['a blank city', {city: '  '}, 'city'],
  ['a NUL character', {notes: 'a\0b'}, 'notes'],
  ['latitude 91', {lat: 91, lng: 10}, 'lat'],
  ['a longitude beside a null latitude', {lat: null, lng: 10}, 'lat'],
  ['the position 0,0', {lat: 0, lng: 0}, 'lat'],
]) {
  test(`${description} is refused at its field`, async () => {
    const response = await admin.post('/buyers', {
      ...REQUIRED_FIELDS,
      ...fields,
    });

    assertInvalidFields(response, [fieldName]);
  });
}

test('two buyers may share a name', async () => {
  const first = await addBuyer(admin, {name: 'Twin Shop'});

  const second = await addBuyer(admin, {name: 'Twin Shop'});

  assert.notEqual(second.id, first.id);
});

test('a new buyer cannot take a customer number in another letter case', async () => {
  await addBuyer(admin, {buyerCode: 'C-1'});

  const response = await admin.post('/buyers', {
    ...REQUIRED_FIELDS,
    buyerCode: 'c-1 ',
  });

  assertError(response, 409, 'buyer_code_in_use');
});

test("an edit cannot take another buyer's customer number", async () => {
  await addBuyer(admin, {buyerCode: 'C-2'});
  const {id} = await addBuyer(admin);

  const response = await admin.patch(`/buyers/${id}`, {buyerCode: 'C-2'});

  assertError(response, 409, 'buyer_code_in_use');
});

test('concurrent creates with one Idempotency-Key make one buyer', async () => {
  const fields = {...REQUIRED_FIELDS, buyerCode: 'C-3'};
  const headers = {'idempotency-key': randomUUID()};

  const [first, second] = await Promise.all([
    admin.post('/buyers', fields, headers),
    admin.post('/buyers', fields, headers),
  ]);

  assert.deepEqual([first.status, second.body], [201, first.body]);
});

test('an edit changes only the given fields', async () => {
  const buyer = await addLocatedBuyer(admin, {
    phone: '555 0100',
    notes: 'Ring',
  });

  const {body} = await admin.patch(`/buyers/${buyer.id}`, {
    name: 'Renamed',
    notes: '',
  });

  assert.deepEqual(body, {
    ...buyer,
    name: 'Renamed',
    notes: null,
    updatedAt: body.updatedAt,
  });
});

test('an edit cannot carry coordinates', async () => {
  const {id} = await addLocatedBuyer(admin);

  const response = await admin.patch(`/buyers/${id}`, {lat: 1, lng: 2});

  assertInvalidFields(response, ['lat', 'lng']);
});

test('an unknown buyer is not found', async () => {
  assertError(await admin.get(`/buyers/${randomUUID()}`), 404, 'not_found');
});

test('the counts tell all buyers from those that need a location', async testContext => {
  const {admin: client} = await startTestServer({testContext});
  await addLocatedBuyer(client);
  await addLocatedBuyer(client);
  await addBuyer(client);
  await client.delete(`/buyers/${(await addBuyer(client)).id}`);

  const {body} = await client.get('/buyers/counts');

  assert.deepEqual(body, {allCount: 3, needsLocationCount: 1});
});
