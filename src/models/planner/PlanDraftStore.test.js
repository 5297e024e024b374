import times from 'lodash/times';

import {PlanDraftStore} from './PlanDraftStore';

const DEPOT = {lat: 10, lng: 10};

function buildBuyer(id, lng = 10.01) {
  const orders = [{id: `order-${id}`, orderNumber: 1, itemCount: 1}];
  return {buyerId: id, name: id, lat: 10, lng, hasLocation: true, orders};
}

function buildEstimate(orderedStopIds, distanceM = 1000) {
  return {orderedStopIds, distanceM};
}

/** Returns a draft with every order selected. Its `requests` wait until a test resolves them. */
function createDraft({buyers, driverCount = 1}) {
  const requests = [];
  const sendRequest = body =>
    new Promise(resolve => requests.push({body, resolve}));
  const planning = {
    calculateDistance: sendRequest,
    optimizeFleet: sendRequest,
    optimizeRoute: sendRequest,
  };
  const draft = PlanDraftStore.create(
    {date: '2027-01-14'},
    {createAbortableApi: () => ({planning})},
  );
  draft.setInput({buyers, depot: DEPOT});
  draft.setDrivers(times(driverCount, id => ({id})));
  draft.selection.setOrdersSelected(
    buyers.flatMap(buyer => buyer.orders),
    true,
  );
  return {draft, requests};
}

function createRouteDraft() {
  const buyers = ['a', 'b', 'c'].map(id => buildBuyer(id));
  const {draft, requests} = createDraft({buyers});
  const [route] = draft.routes;
  route.setStops(draft.selection.stops);
  return {draft, route, requests, buyers};
}

async function resolveRequest(request, response) {
  request.resolve(response);
  await new Promise(setImmediate);
}

const listStopIds = route => route.stops.map(stop => stop.id);

test('a late optimization does not replace a newer sequence', async () => {
  const {route, requests} = createRouteDraft();
  route.optimizeStops();
  const optimization = requests.at(-1);

  route.moveStop('c', 0);
  await resolveRequest(optimization, buildEstimate(['b', 'a', 'c']));

  expect(listStopIds(route)).toEqual(['c', 'a', 'b']);
});

test('a late estimate does not replace the estimate of a newer sequence', async () => {
  const {route, requests} = createRouteDraft();
  route.moveStop('c', 0);

  await resolveRequest(requests[1], buildEstimate(['c', 'a', 'b'], 2000));
  await resolveRequest(requests[0], buildEstimate(['a', 'b', 'c'], 1000));

  expect(route.estimate.distanceM).toBe(2000);
});

test('dropping a stop at its own index keeps the route optimized', async () => {
  const {route, requests} = createRouteDraft();
  route.optimizeStops();
  await resolveRequest(requests.at(-1), buildEstimate(['b', 'a', 'c']));

  route.moveStop('b', 0);

  expect(route.isOptimized).toBe(true);
});

test('a corrected buyer location is estimated again', () => {
  const {draft, requests, buyers} = createRouteDraft();

  draft.setInput({buyers: buyers.with(0, buildBuyer('a', 11)), depot: DEPOT});

  expect(requests.at(-1).body.stops[0]).toEqual({id: 'a', lat: 10, lng: 11});
});

test('a selected order that a reload no longer has is removed and reported', () => {
  const {draft, route, buyers} = createRouteDraft();

  draft.setInput({buyers: buyers.slice(1), depot: DEPOT});

  expect(listStopIds(route)).toEqual(['b', 'c']);
  expect(draft.selection.unavailableOrders).toMatchObject([{buyerName: 'a'}]);
});

test('replacing the driver keeps the sequence', () => {
  const {draft, route} = createRouteDraft();
  route.moveStop('c', 0);

  draft.setDrivers([{id: 'other'}]);

  expect(draft.plans).toMatchObject([
    {
      driverId: 'other',
      stops: [{buyerId: 'c'}, {buyerId: 'a'}, {buyerId: 'b'}],
    },
  ]);
});

test('a new stop of a day joins the nearest route', () => {
  const buyers = [
    buildBuyer('a', 9),
    buildBuyer('b', 11),
    buildBuyer('c', 11.1),
  ];
  const {draft} = createDraft({buyers, driverCount: 2});
  draft.routes.forEach((route, index) =>
    route.setStops([draft.selection.stops[index]]),
  );

  draft.applySelection();

  expect(draft.routes.map(listStopIds)).toEqual([['a'], ['b', 'c']]);
});

describe('after a transfer between two full routes', () => {
  function createOverLimitDraft() {
    const buyers = times(50, index => buildBuyer(`${index}`));
    const {draft} = createDraft({buyers, driverCount: 2});
    const [source, target] = draft.routes;
    source.setStops(draft.selection.stops.slice(0, 25));
    target.setStops(draft.selection.stops.slice(25));
    draft.transferStop(source.stops[0], source, target);
    return {draft, source, target};
  }

  test('the target is over the limit and requests no estimate', () => {
    const {target} = createOverLimitDraft();

    expect(target).toMatchObject({excessStopCount: 1, pendingRequest: null});
  });

  test('a transfer back completes the exchange', () => {
    const {draft, source, target} = createOverLimitDraft();

    draft.transferStop(target.stops[0], target, source);

    expect(target).toMatchObject({
      excessStopCount: 0,
      pendingRequest: 'estimate',
    });
  });
});

test('a new stop of a day skips a full route', () => {
  const buyers = times(26, index => buildBuyer(`${index}`));
  const {draft} = createDraft({buyers, driverCount: 2});
  draft.routes[0].setStops(draft.selection.stops.slice(0, 25));

  draft.applySelection();

  expect(listStopIds(draft.routes[1])).toEqual(['25']);
});

test.each([
  {hasEvenWorkloads: true, expectedLimit: 4},
  {hasEvenWorkloads: false, expectedLimit: 25},
])(
  '10 stops for 3 drivers send maxStopsPerRoute $expectedLimit when hasEvenWorkloads is $hasEvenWorkloads',
  ({hasEvenWorkloads, expectedLimit}) => {
    const buyers = times(10, index => buildBuyer(`${index}`));
    const {draft, requests} = createDraft({buyers, driverCount: 3});
    draft.setEvenWorkloads(hasEvenWorkloads);

    draft.splitDay();

    expect(requests[0].body.maxStopsPerRoute).toBe(expectedLimit);
  },
);

test.each([
  {stopCount: 50, driverCount: 2, excessStopCount: 0, missingDriverCount: 0},
  {stopCount: 76, driverCount: 2, excessStopCount: 26, missingDriverCount: 2},
  {stopCount: 501, driverCount: 21, excessStopCount: 1, missingDriverCount: 0},
])(
  '$stopCount stops for $driverCount drivers exceed the limit by $excessStopCount',
  ({stopCount, driverCount, excessStopCount, missingDriverCount}) => {
    const buyers = times(stopCount, index => buildBuyer(`${index}`));

    const {draft} = createDraft({buyers, driverCount});

    expect([draft.excessStopCount, draft.missingDriverCount]).toEqual([
      excessStopCount,
      missingDriverCount,
    ]);
  },
);

describe('hasManualEdits', () => {
  test.each([
    {targetIndex: 0, expected: true},
    {targetIndex: 2, expected: false},
  ])(
    'is $expected after the last of 3 stops moves to index $targetIndex',
    ({targetIndex, expected}) => {
      const {draft, route} = createRouteDraft();

      route.moveStop('c', targetIndex);

      expect(draft.hasManualEdits).toBe(expected);
    },
  );

  test('is false once a reordered route is optimized', async () => {
    const {draft, route, requests} = createRouteDraft();
    route.moveStop('c', 0);

    route.optimizeStops();
    await resolveRequest(requests.at(-1), buildEstimate(['a', 'b', 'c']));

    expect(draft.hasManualEdits).toBe(false);
  });

  function createSwappedDraft() {
    const {draft, requests} = createDraft({
      buyers: [buildBuyer('a')],
      driverCount: 2,
    });
    draft.routes[0].setStops(draft.selection.stops);
    draft.swapDrivers(...draft.routes);
    return {draft, requests};
  }

  test('is true after a driver swap', () => {
    expect(createSwappedDraft().draft.hasManualEdits).toBe(true);
  });

  test('is false after a new split', async () => {
    const {draft, requests} = createSwappedDraft();

    draft.splitDay();
    await resolveRequest(requests.at(-1), {routes: [buildEstimate(['a'])]});

    expect(draft.hasManualEdits).toBe(false);
  });
});
