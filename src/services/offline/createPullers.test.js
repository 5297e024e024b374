import initSqlJs from 'sql.js';

import {createFakeCacheDatabase} from '../../../dev/adapters/createFakeCacheDatabase';
import {createCache} from './createCache';
import {createPullers} from './createPullers';

let cache;

beforeEach(async () => {
  cache = createCache(createFakeCacheDatabase({sqlJs: await initSqlJs()}));
});

function buildPage(name, nextCursor, hasMore) {
  return {items: [{id: name, name, lat: null}], nextCursor, hasMore};
}

function listRequestedCursors(listChanges) {
  return listChanges.mock.calls.map(([query]) => query.cursor);
}

function createBuyerPuller(listChanges, permissions = ['buyers.view']) {
  const services = {api: {buyers: {listChanges}}, cache};
  return createPullers(services, () => ({user: {permissions}})).buyers;
}

test('an interrupted feed resumes after its last stored page', async () => {
  const listChanges = jest
    .fn()
    .mockResolvedValueOnce(buildPage('Alder', '1', true))
    .mockRejectedValueOnce(new Error('No response'))
    .mockResolvedValueOnce(buildPage('Birch', '2', false));
  await expect(createBuyerPuller(listChanges)()).rejects.toThrow('No response');

  await createBuyerPuller(listChanges)();

  expect(listRequestedCursors(listChanges)).toEqual([undefined, '1', '1']);
  expect(await cache.buyers.countBuyers()).toMatchObject({allCount: 2});
});

test('a feed whose table is cleared during a request starts again', async () => {
  const listChanges = jest
    .fn()
    .mockResolvedValueOnce(buildPage('Alder', '1', true))
    .mockImplementationOnce(async () => {
      await cache.deleteRecords();
      return buildPage('Birch', '2', false);
    })
    .mockResolvedValueOnce(buildPage('Alder', '1', false));

  await createBuyerPuller(listChanges)();

  expect(listRequestedCursors(listChanges)).toEqual([
    undefined,
    '1',
    undefined,
  ]);
});

test('a feed that the user may not view is not requested', async () => {
  const listChanges = jest.fn();

  await createBuyerPuller(listChanges, ['products.view'])();

  expect(listChanges).not.toHaveBeenCalled();
});
