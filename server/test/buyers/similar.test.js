import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addBuyer} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';

const {admin} = await startTestServer();

await addBuyer(admin, {
  name: 'Juniper Market',
  city: 'San José',
  phone: '(415) 555-0142',
});
await addBuyer(admin, {name: 'Cedar Canteen', city: 'San José', phone: 'none'});

async function listMatches(query) {
  const {body} = await admin.get('/buyers/similar', query);
  return body.items.map(({name, reason}) => `${name}: ${reason}`);
}

for (const [description, query] of [
  [
    'in another format',
    {name: 'Other', city: 'Eastvale', phone: '415.555.0142'},
  ],
  ['with a country code', {phone: '+1 415 555 0142'}],
]) {
  test(`the same phone ${description} is a match`, async () => {
    assert.deepEqual(await listMatches(query), ['Juniper Market: same_phone']);
  });
}

for (const name of ['JUNIPER MARKET', 'Juniper Market East', 'Junipr Market']) {
  test(`"${name}" in the same city is a match`, async () => {
    const matches = await listMatches({name, city: 'san jose '});

    assert.deepEqual(matches, ['Juniper Market: similar_name']);
  });
}

for (const [description, query] of [
  ['the same name in another city', {name: 'Juniper Market', city: 'Eastvale'}],
  ['one common word', {name: 'Harbor Market', city: 'San José'}],
  ['a phone without digits', {phone: 'none'}],
  ['an empty form', {name: '', city: '', phone: ''}],
]) {
  test(`${description} is no match`, async () => {
    assert.deepEqual(await listMatches(query), []);
  });
}

test('a match by phone precedes a match by name', async () => {
  const matches = await listMatches({
    name: 'Cedar Canteen',
    city: 'San José',
    phone: '4155550142',
  });

  assert.deepEqual(matches, [
    'Juniper Market: same_phone',
    'Cedar Canteen: similar_name',
  ]);
});

test('a deleted buyer is no match', async () => {
  const {id} = await addBuyer(admin, {phone: '555 0199'});
  await admin.delete(`/buyers/${id}`);

  assert.deepEqual(await listMatches({phone: '555 0199'}), []);
});
