import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {FIELD_LIMITS} from '../../src/field-limits.js';
import {addBuyer, addProduct, expectSuccess} from '../support/fixtures.js';
import {listNames} from '../support/list-records.js';
import {startTestServer} from '../support/start-test-server.js';

const {admin} = await startTestServer();

for (const fields of [
  {name: 'Harvest Basket'},
  {name: 'Harvest Corner'},
  {name: 'Smith-Johnson Pharmacy'},
  {name: 'Express24', contactName: 'Nora Castillo', address: '4 Alder Road'},
  {name: 'Ferrara Deli'},
  {name: 'Ferreira Deli'},
  {name: 'Half%Price'},
  {name: 'Half the Price'},
  {name: 'Магазин Москва'},
  {name: 'Stadtbäckerei'},
  {name: '北京华联超级市场'},
  {name: 'Quick Mart'},
]) {
  await addBuyer(admin, fields);
}

for (const [description, q, expectedNames] of [
  ['a missing space', 'harvestbasket', ['Harvest Basket']],
  ['a typo in each word', 'harvets corer', ['Harvest Corner']],
  ['a typo in an incomplete word', 'pahrm', ['Smith-Johnson Pharmacy']],
  ['a typo after a hyphen', 'jonson', ['Smith-Johnson Pharmacy']],
  ['a missing hyphen', 'smithjohnson', ['Smith-Johnson Pharmacy']],
  ['a typo in a word that ends in digits', 'exprses', ['Express24']],
  ['a wrong letter inside a four-letter word', 'mirt', ['Quick Mart']],
  ['a typo inside a compound word', 'bakcerei', ['Stadtbäckerei']],
  ['a typo in a script without spaces', '华联级超市场', ['北京华联超级市场']],
  ['a typo in a contact', 'castilo', ['Express24']],
  ['a Cyrillic typo', 'масква', ['Магазин Москва']],
  ['a stored percent sign as text', 'halfxprice', ['Half%Price']],
  ['a word with only the same first letters', 'harpoon', []],
]) {
  test(`a typo search handles ${description}: ${q}`, async () => {
    assert.deepEqual(await listNames(admin, '/buyers', {q}), expectedNames);
  });
}

test('the closest spelling comes first', async () => {
  assert.deepEqual(await listNames(admin, '/buyers', {q: 'fereira'}), [
    'Ferreira Deli',
    'Ferrara Deli',
  ]);
});

test('among equal spellings, names come first and the shortest of them leads', async () => {
  await addBuyer(admin, {name: 'Ace', contactName: 'Jan Kowalski'});
  await addBuyer(admin, {name: 'Bakery Kowalski'});
  await addBuyer(admin, {name: 'Kowalski'});

  assert.deepEqual(await listNames(admin, '/buyers', {q: 'kowalsky'}), [
    'Kowalski',
    'Bakery Kowalski',
    'Ace',
  ]);
});

test('buyer options tolerate a typo in an address', async () => {
  const names = await listNames(admin, '/orders/buyer-options', {q: 'adler'});

  assert.deepEqual(names, ['Express24']);
});

test('buyer options do not match a typo in a contact', async () => {
  const names = await listNames(admin, '/orders/buyer-options', {q: 'castilo'});

  assert.deepEqual(names, []);
});

for (const [url, addRecord] of [
  ['/buyers', addBuyer],
  ['/products', addProduct],
]) {
  test(`a typo search of ${url} follows a rename`, async () => {
    const {id} = await addRecord(admin, {name: 'Lantern'});

    await expectSuccess(admin.patch(`${url}/${id}`, {name: 'Thistle'}));

    assert.deepEqual(await listNames(admin, url, {q: 'thistel'}), ['Thistle']);
    assert.deepEqual(await listNames(admin, url, {q: 'lanturn'}), []);
  });
}

test('a word that normalizes to thousands of bytes is stored', async () => {
  // Each of these characters becomes up to six katakana. Random ones do not compress.
  const codePoints = fc.sample(fc.integer({min: 0x3300, max: 0x3357}), {
    numRuns: FIELD_LIMITS.addressLength,
    seed: 1,
  });
  const address = String.fromCodePoint(...codePoints);

  const buyer = await addBuyer(admin, {address});

  assert.equal(buyer.address, address);
});
