import {clock} from './clock';

beforeEach(() => jest.useFakeTimers({now: 5000}));
afterEach(() => jest.useRealTimers());

test('runs a callback at the current time plus the delay', () => {
  const callTimesMs = [];
  clock.setTimeout(() => callTimesMs.push(clock.now()), 300);

  jest.runAllTimers();

  expect(callTimesMs).toEqual([5300]);
});

test('does not run a cleared callback', () => {
  const callback = jest.fn();
  clock.clearTimeout(clock.setTimeout(callback, 300));

  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
