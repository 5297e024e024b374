import {
  canUndoOutcome,
  getRemainingDistanceM,
  listStopStates,
} from './routeProgress';

test('the next stop is the first without an outcome, even after a later one was served', () => {
  const stopOutcomes = ['failed', null, 'delivered', null];

  expect(listStopStates({status: 'in_progress', stopOutcomes})).toEqual([
    'failed',
    'next',
    'delivered',
    'remaining',
  ]);
});

test('the remaining distance is the open stops’ legs plus the return leg', () => {
  const stops = [
    {outcome: 'delivered', legDistanceM: 1000},
    {outcome: null, legDistanceM: 200},
  ];

  expect(getRemainingDistanceM({stops, returnDistanceM: 30})).toBe(230);
});

test('the remaining distance of an unoptimized route is unknown', () => {
  const stops = [{outcome: null, legDistanceM: null}];

  expect(getRemainingDistanceM({stops, returnDistanceM: null})).toBeNull();
});

test.each([
  [null, {status: 'routed'}, false],
  ['delivered', {status: 'delivered'}, true],
  ['delivered', {status: 'archived'}, false],
  ['failed', {status: 'routed'}, true],
  ['failed', {status: 'unrouted', isReturned: true}, false],
])(
  'the outcome %s with the order %j can be undone: %s',
  (outcome, order, expected) => {
    expect(canUndoOutcome({outcome, orders: [order]})).toBe(expected);
  },
);
