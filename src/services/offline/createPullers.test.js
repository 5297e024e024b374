import initSqlJs from 'sql.js';

import {createFakeCacheDatabase} from '../../../dev/adapters/createFakeCacheDatabase';
import {createCache} from './createCache';
import {createPullers} from './createPullers';

let storage;
let cache;

/** Another call is an app restart: it sees only what was committed. */
async function openCache() {
  return createCache(
    createFakeCacheDatabase({sqlJs: await initSqlJs(), storage}),
  );
}

beforeEach(async () => {
  storage = new Map();
  cache = await openCache();
});

function buildPage(name, nextCursor, hasMore) {
  return {items: [{id: name, name, lat: null}], nextCursor, hasMore};
}

/** Serves one buyer a page. `onRequest(pageNumber)` runs before each response. */
function createFeed(pageCount, onRequest) {
  return async ({cursor = '0'}) => {
    const pageNumber = Number(cursor) + 1;
    await onRequest?.(pageNumber);
    return buildPage(
      `Buyer ${pageNumber}`,
      String(pageNumber),
      pageNumber < pageCount,
    );
  };
}

async function readCommittedState() {
  const {buyers} = await openCache();
  const {allCount} = await buyers.countBuyers();
  return {cursor: await buyers.readCursor(), allCount};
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

test('a finished feed is committed whole', async () => {
  await createBuyerPuller(createFeed(7))();

  expect(await readCommittedState()).toEqual({cursor: '7', allCount: 7});
});

test('a failed request commits the pages before it', async () => {
  const listChanges = createFeed(9, pageNumber => {
    if (pageNumber === 8) {
      throw new Error('No response');
    }
  });

  await expect(createBuyerPuller(listChanges)()).rejects.toThrow('No response');

  expect(await readCommittedState()).toEqual({cursor: '7', allCount: 7});
});

test('an app that is killed on page 7 keeps four pages and their cursor', async () => {
  let committedState;
  const listChanges = createFeed(7, async pageNumber => {
    if (pageNumber === 7) {
      committedState = await readCommittedState();
    }
  });

  await createBuyerPuller(listChanges)();

  expect(committedState).toEqual({cursor: '4', allCount: 4});
});

test('a feed finishes although failing writes roll back its uncommitted pages', async () => {
  const requestedPageNumbers = [];
  const listChanges = createFeed(6, async pageNumber => {
    requestedPageNumbers.push(pageNumber);
    await expect(cache.writeValue('key', undefined)).rejects.toThrow(
      'NOT NULL',
    );
  });

  await createBuyerPuller(listChanges)();

  expect(requestedPageNumbers).toEqual([1, 2, 3, 4, 5, 3, 4, 5, 6, 5, 6]);
  expect(await readCommittedState()).toEqual({cursor: '6', allCount: 6});
});

test('a request that fails after sign-out does not recreate the file', async () => {
  const listChanges = createFeed(9, async pageNumber => {
    if (pageNumber === 4) {
      await cache.deleteAll();
      throw new Error('Signed out');
    }
  });

  await expect(createBuyerPuller(listChanges)()).rejects.toThrow('Signed out');

  expect([...storage.keys()]).toEqual([]);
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
