import initSqlJs from 'sql.js';

import {createFakeCacheDatabase} from '../../../dev/adapters/createFakeCacheDatabase';
import {createCache} from './createCache';

const sqlJsLoading = initSqlJs();

function buildOrder(
  orderNumber,
  {buyerName = 'Corner Shop', hasLocation = true, ...fields} = {},
) {
  return {
    id: `order-${orderNumber}`,
    orderNumber,
    status: 'unrouted',
    version: 1,
    totalCents: 100,
    buyerId: buyerName,
    buyer: {name: buyerName, hasLocation},
    ...fields,
  };
}

async function createFilledCache(orders) {
  const cacheDatabase = createFakeCacheDatabase({sqlJs: await sqlJsLoading});
  const cache = createCache(cacheDatabase).orders;
  await cache.saveOrders(orders);
  return cache;
}

test.each([
  [{}, [120, 12, 3, 1]],
  [{statusGroup: 'routed'}, [12, 3]],
  [{buyerId: 'Casa Limón'}, [120, 1]],
  [{q: 'LIMON casa'}, [120, 1]],
  [{q: 'co'}, [12]],
  [{q: '12'}, [12]],
  [{q: '#120'}, [120]],
  [{q: '#'}, [120, 12, 3, 1]],
  [{q: '%'}, []],
])('the list of %j holds the orders %j', async (params, expectedNumbers) => {
  const cache = await createFilledCache([
    buildOrder(1, {buyerName: 'Casa Limón', status: 'archived'}),
    buildOrder(3, {buyerName: 'Tin Roof Coffee', status: 'delivered'}),
    buildOrder(12, {status: 'routed'}),
    buildOrder(120, {buyerName: 'Casa Limón'}),
  ]);

  const {items} = await cache.listOrders({...params, limit: 50});

  expect(items.map(order => order.orderNumber)).toEqual(expectedNumbers);
});

test('the summary counts and sums the open orders by group', async () => {
  const cache = await createFilledCache([
    buildOrder(1, {totalCents: 1999979980000201}),
    buildOrder(2),
    buildOrder(3, {buyerName: 'Unlocated', hasLocation: false}),
    buildOrder(4, {status: 'routed'}),
    buildOrder(5, {status: 'delivered'}),
    buildOrder(6, {status: 'archived'}),
  ]);

  expect(await cache.summarizeOpenOrders()).toEqual({
    unroutedCount: 3,
    unroutedTotalCents: '1999979980000401',
    routedCount: 2,
    routedTotalCents: '200',
    routableOrderCount: 2,
    routableStopCount: 1,
  });
});

describe('a list row that is saved over a record', () => {
  const record = buildOrder(1, {lines: [{quantity: 3}]});

  test('updates its status and keeps its lines', async () => {
    const cache = await createFilledCache([record]);

    await cache.saveOrders([buildOrder(1, {status: 'archived'})]);

    expect(await cache.findOrder(record.id)).toEqual({
      ...record,
      status: 'archived',
    });
  });

  test('hides the lines of an earlier version', async () => {
    const cache = await createFilledCache([record]);

    await cache.saveOrders([buildOrder(1, {status: 'archived', version: 2})]);

    expect(await cache.findOrder(record.id)).toBeNull();
  });
});

describe('applying a page of open orders', () => {
  const [first, second] = [1, 2].map(orderNumber =>
    buildOrder(orderNumber, {lines: [{productName: 'Café "Sol"\n1 kg'}]}),
  );

  function applyPage(cache, items, orderNumbers) {
    return cache.applyChanges(undefined, {
      items,
      orderNumbers,
      nextCursor: '1',
    });
  }

  test('stores a change that leaves the version as it was', async () => {
    const cache = await createFilledCache([first]);
    const returnedOrder = {...first, deliveryAttempts: [{reason: 'closed'}]};

    await applyPage(cache, [returnedOrder], [1]);

    expect(await cache.findOrder(first.id)).toEqual(returnedOrder);
  });

  test('keeps an unchanged order and drops one that is no longer open', async () => {
    const cache = await createFilledCache([first, second]);

    await applyPage(cache, [], [1]);

    expect(await cache.findOrder(first.id)).toEqual(first);
    expect(await cache.findOrder(second.id)).toBeNull();
  });

  test('is not overwritten by a response that was requested before it', async () => {
    const cache = await createFilledCache([first]);
    const editedOrder = {...first, version: 2, totalCents: 2250};

    await cache.fetchAndSaveOrder(async () => {
      await applyPage(cache, [editedOrder], [1]);
      return first;
    });

    expect(await cache.findOrder(first.id)).toEqual(editedOrder);
  });

  test('is overwritten by a response that was requested after it', async () => {
    const cache = await createFilledCache([]);
    const editedOrder = {...first, version: 2, totalCents: 2250};
    await applyPage(cache, [first], [1]);

    await cache.fetchAndSaveOrder(async () => editedOrder);

    expect(await cache.findOrder(first.id)).toEqual(editedOrder);
  });

  test('keeps a new order that orderNumbers does not list yet', async () => {
    const cache = await createFilledCache([first]);

    await applyPage(cache, [second], [1]);

    expect(await cache.findOrder(second.id)).toEqual(second);
  });
});
