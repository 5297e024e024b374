import {readFileSync} from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';

import {createFakeCacheDatabase} from '../../dev/adapters/createFakeCacheDatabase';
import {createCache} from '../../src/services/offline/createCache';
import {createCaptureQueue} from '../../src/services/offline/createCaptureQueue';
import expected from './release-1/expected.json';

// The files that release 1 left on a phone must open whole in every later release.

let cache;
let captureQueue;

beforeAll(async () => {
  const cacheDatabase = createFakeCacheDatabase({
    sqlJs: await initSqlJs(),
    storage: new Map(),
  });
  for (const name of ['cache', 'captures']) {
    const connection = await cacheDatabase.openDatabase(`${name}.db`);
    const dumpPath = path.join(__dirname, 'release-1', `${name}.sql`);
    await connection.execAsync(readFileSync(dumpPath, 'utf8'));
  }
  cache = createCache(cacheDatabase);
  captureQueue = createCaptureQueue(cacheDatabase);
});

function findRecords(findRecord, records) {
  return Promise.all(records.map(record => findRecord(record.id)));
}

test('the profile is kept', async () => {
  expect(await cache.readValue('profile')).toMatchObject(expected.profile);
});

test('buyers are kept', async () => {
  expect(
    await findRecords(cache.buyers.findRecord, expected.buyers),
  ).toMatchObject(expected.buyers);
});

test('buyers can still be searched', async () => {
  const {items} = await cache.buyers.listBuyers({q: 'cafe', limit: 10});

  expect(items).toMatchObject([{name: 'Blue Heron Café'}]);
});

test('the change feed resumes at its cursor', async () => {
  expect(await cache.buyers.readCursor()).toBe(expected.buyerCursor);
});

test('products are kept', async () => {
  expect(
    await findRecords(cache.products.findRecord, expected.products),
  ).toMatchObject(expected.products);
});

test('orders are kept with their lines', async () => {
  expect(
    await findRecords(cache.orders.findOrder, expected.orders),
  ).toMatchObject(expected.orders);
});

test('a route is kept with its stops', async () => {
  expect(await cache.routes.findRecord(expected.route.id)).toMatchObject(
    expected.route,
  );
});

test('loaded lines are kept', async () => {
  expect(await cache.routes.listLoadedLineKeys(expected.route.id)).toEqual(
    expected.loadedLineKeys,
  );
});

test('pending and rejected captures are kept', async () => {
  expect(
    await captureQueue.listCaptures(expected.profile.user.id),
  ).toMatchObject(expected.captures);
});
