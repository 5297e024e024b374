import assert from 'node:assert/strict';
import {test} from 'node:test';
import sql from 'sql-template-tag';
import {assertError, assertInvalidFields} from '../support/assert-error.js';
import {addBuyer} from '../support/fixtures.js';
import {listNames, listPages} from '../support/list-records.js';
import {readSharedCases} from '../support/read-shared-cases.js';
import {startTestServer} from '../support/start-test-server.js';

const {admin, database} = await startTestServer();

for (const fields of [
  {name: 'Blue Heron Café', city: 'Millbrook', lat: 37.7, lng: -122.4},
  {
    name: 'Juniper Market',
    contactName: 'Nora Castillo',
    phone: '(415) 555-0142',
    buyerCode: 'KD-0231',
  },
  {name: 'O’Brien Grocers', buyerCode: 'A7'},
  {name: 'Mart 2329'},
  {name: 'Kiosk Lange Straße'},
  {name: 'Fresh 100% Juice'},
  {name: 'Rodríguez Market', city: 'Millbrook'},
  {name: 'Müller'},
  {name: 'García'},
  {name: 'Żabka'},
  {name: 'Магазин Москва'},
]) {
  await addBuyer(admin, fields);
}

for (const [description, q, expectedNames] of [
  ['an accent', 'cafe', ['Blue Heron Café']],
  ['letter case', 'CAFÉ', ['Blue Heron Café']],
  ['Cyrillic letter case', 'МОСКВА', ['Магазин Москва']],
  ['a curly apostrophe', "o'brien", ['O’Brien Grocers']],
  ['a sharp s', 'strasse', ['Kiosk Lange Straße']],
  ['digits in a name', '2329', ['Mart 2329']],
  ['phone digits', '5550142', ['Juniper Market']],
  ['phone digits in other groups', '41 55 55-01 42', ['Juniper Market']],
  ['a name with phone digits', '0142 juniper', ['Juniper Market']],
  ['a contact', 'castillo', ['Juniper Market']],
  ['a city', 'millbrook', ['Blue Heron Café', 'Rodríguez Market']],
  ['a customer number', 'kd-0231', ['Juniper Market']],
  ['a short customer number', 'a7', ['O’Brien Grocers']],
  ['words in any order', ' market  millbrook rod ', ['Rodríguez Market']],
  ['one letter as a name prefix', 'm', ['Mart 2329', 'Müller']],
  ['two letters as a name prefix', 'ma', ['Mart 2329']],
  ['a decomposed name prefix', 'Z\u0307a', ['Żabka']],
  ['a percent sign', '%', ['Fresh 100% Juice']],
  ['a full-width percent sign', '％', ['Fresh 100% Juice']],
  ['a percent sign inside a word', 'jun%ket', []],
  ['underscores', '___', []],
  ['a trailing backslash', 'mart\\', []],
  ['a missing letter', 'rodrigez', ['Rodríguez Market']],
  ['an extra letter', 'mueller', ['Müller']],
  ['transposed letters', 'gracia', ['García']],
  ['transposed final letters', 'zabak', ['Żabka']],
  ['a typo beside a correct word', 'millbrook markte', ['Rodríguez Market']],
  ['an unrelated word beside a correct word', 'xylophone market', []],
  ['a typo in a word with an apostrophe', "o'brein", ['O’Brien Grocers']],
  ['a wrong digit in a customer number', 'kd-0232', []],
]) {
  test(`search handles ${description}: ${q}`, async () => {
    assert.deepEqual(await listNames(admin, '/buyers', {q}), expectedNames);
  });
}

test('an exact match hides approximate ones', async () => {
  assert.deepEqual(await listNames(admin, '/buyers', {q: 'mart'}), [
    'Mart 2329',
  ]);
});

for (const q of ['quimby', 'quimbey']) {
  test(`a deleted buyer is not found by ${q}`, async () => {
    const {id} = await addBuyer(admin, {name: 'Quimby Stores'});
    assert.deepEqual(await listNames(admin, '/buyers', {q}), ['Quimby Stores']);

    await admin.delete(`/buyers/${id}`);

    assert.deepEqual(await listNames(admin, '/buyers', {q}), []);
  });
}

test('needsLocation leaves out buyers that have one', async () => {
  const names = await listNames(admin, '/buyers', {
    q: 'millbrook',
    needsLocation: true,
  });

  assert.deepEqual(names, ['Rodríguez Market']);
});

test('pages list each buyer once, by normalized name and then id', async testContext => {
  const {admin: client} = await startTestServer({testContext});
  const last = await addBuyer(client, {name: 'Zest'});
  const first = await addBuyer(client, {name: 'apple'});
  const equalNameBuyers = await Promise.all(
    ['Émile', 'emile', 'EMILE'].map(name => addBuyer(client, {name})),
  );

  const pages = await listPages(client, '/buyers', {limit: 2});

  assert.deepEqual(
    pages.flatMap(page => page.items.map(buyer => buyer.id)),
    [first.id, ...equalNameBuyers.map(buyer => buyer.id).sort(), last.id],
  );
});

test('a NUL character in the search text is refused', async () => {
  assertInvalidFields(await admin.get('/buyers', {q: 'a\0b'}), ['q']);
});

test('a cursor with a malformed id is refused', async () => {
  const cursor = Buffer.from('name\0id').toString('base64url');

  assertError(await admin.get('/buyers', {cursor}), 400, 'validation_failed');
});

for (const {input, expected} of readSharedCases('search-normalization')) {
  test(`"${input}" is normalized to "${expected}"`, async () => {
    const {text} = await database.queryRow(
      sql`SELECT normalize_search_text(${input}) AS text`,
    );

    assert.equal(text, expected);
  });
}
