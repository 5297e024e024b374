import initSqlJs from 'sql.js';

import {createFakeCacheDatabase} from '../../../dev/adapters/createFakeCacheDatabase';
import {createCache} from './createCache';

const sqlJsLoading = initSqlJs();
let cache;

beforeEach(async () => {
  cache = createCache(createFakeCacheDatabase({sqlJs: await sqlJsLoading}));
});

function buildBuyer(name, fields) {
  return {
    id: name,
    name,
    city: 'Fernhill',
    phone: null,
    lat: null,
    lng: null,
    ...fields,
  };
}

async function applyChanges(items) {
  const cursor = await cache.buyers.readCursor();
  return cache.buyers.applyChanges(cursor, {items, nextCursor: `${cursor}+`});
}

async function listNames(query) {
  const {items} = await cache.buyers.listBuyers({limit: 50, ...query});
  return items.map(buyer => buyer.name);
}

describe('search', () => {
  beforeEach(() =>
    applyChanges([
      buildBuyer('Émile Bakery', {
        contactName: 'Nora Castillo',
        buyerCode: 'C-0231',
      }),
      buildBuyer('Gem Deli', {city: 'Millbrook', phone: '(415) 555-0142'}),
      buildBuyer('A_B [Foods]*', {buyerCode: 'K7'}),
    ]),
  );

  test.each([
    ['castillo', ['Émile Bakery']],
    ['c-0231', ['Émile Bakery']],
    ['k7', ['A_B [Foods]*']],
    ['7', []],
    ['millbrook deli', ['Gem Deli']],
    ['415 555-0142', ['Gem Deli']],
    ['deli 0142', ['Gem Deli']],
    ['bakery 0142', []],
    ['em', ['Émile Bakery']],
    ['_', ['A_B [Foods]*']],
    ['*', ['A_B [Foods]*']],
    ["'; DROP TABLE buyers; --", []],
    ['null', []],
  ])('"%s" finds %j', async (q, expected) => {
    expect(await listNames({q})).toEqual(expected);
  });
});

test('pages follow the normalized name', async () => {
  await applyChanges(['Zest', 'apple', 'Éclair'].map(name => buildBuyer(name)));

  const firstPage = await cache.buyers.listBuyers({limit: 2});

  expect(firstPage.items.map(buyer => buyer.name)).toEqual(['apple', 'Éclair']);
  expect(await listNames({cursor: firstPage.nextCursor})).toEqual(['Zest']);
});

test('a latitude of 0 is a location, and null is none', async () => {
  await applyChanges([
    buildBuyer('Equator', {lat: 0, lng: 32.5}),
    buildBuyer('Unknown'),
  ]);

  expect(await listNames({needsLocation: true})).toEqual(['Unknown']);
  expect(await cache.buyers.countBuyers()).toEqual({
    allCount: 2,
    needsLocationCount: 1,
  });
  expect(await cache.buyers.findRecord('Unknown')).toMatchObject({
    lat: null,
    lng: null,
  });
});

test('a page with more values than one statement can bind is stored whole', async () => {
  await applyChanges(
    Array.from({length: 6000}, (_, index) => buildBuyer(`Deli ${index}`)),
  );

  expect(await cache.buyers.countBuyers()).toMatchObject({allCount: 6000});
});

test('a removed phone number no longer matches', async () => {
  await applyChanges([buildBuyer('Deli', {phone: '555-0142'})]);

  await applyChanges([buildBuyer('Deli')]);

  expect(await listNames({q: '0142'})).toEqual([]);
});

test('a page that was requested before the cache was cleared is not stored', async () => {
  await applyChanges([buildBuyer('First')]);
  const staleCursor = await cache.buyers.readCursor();
  await cache.deleteRecords();

  await cache.buyers.applyChanges(staleCursor, {
    items: [buildBuyer('Second')],
    nextCursor: '9',
  });

  expect(await listNames()).toEqual([]);
  expect(await cache.buyers.readCursor()).toBeUndefined();
});
