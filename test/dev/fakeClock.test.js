import {createFakeClock} from '../../dev/adapters/createFakeClock';

const MINUTE_MS = 60000;
const clock = createFakeClock();

afterEach(() => clock.clearAllTimers());

test('advance fires the due timers in order, including ones they set', () => {
  const events = [];
  clock.setTimeout(() => events.push('third'), 3 * MINUTE_MS);
  clock.setTimeout(() => events.push('not due'), 9 * MINUTE_MS);
  clock.setTimeout(() => {
    events.push('first');
    clock.setTimeout(() => events.push('second'), MINUTE_MS);
  }, MINUTE_MS);

  clock.advance(5 * MINUTE_MS);

  expect(events).toEqual(['first', 'second', 'third']);
});

test('setNow changes the date without firing a timer', () => {
  const callback = jest.fn();
  clock.setTimeout(callback, MINUTE_MS);

  clock.setNow(new Date('2040-06-01T12:00:00Z'));
  clock.advance(0);

  expect(new Date(clock.now()).getUTCFullYear()).toBe(2040);
  expect(callback).not.toHaveBeenCalled();
});
