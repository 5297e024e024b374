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

test('returns the time zone that Intl resolves', () => {
  jest.useRealTimers();
  const resolvedOptions = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({timeZone: 'Asia/Kathmandu'});

  expect(clock.getTimeZone()).toBe('Asia/Kathmandu');
  resolvedOptions.mockRestore();
});
