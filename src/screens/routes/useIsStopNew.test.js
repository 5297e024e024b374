import {act, renderHook} from '@testing-library/react-native';

import {useIsStopNew} from './useIsStopNew';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the stop of the first render is not new', () => {
  const {result} = renderHook(useIsStopNew, {initialProps: 'first'});

  expect(result.current).toBe(false);
});

test('a following stop is new for the length of a double tap', () => {
  const {result, rerender} = renderHook(useIsStopNew, {initialProps: 'first'});

  rerender('second');

  act(() => jest.advanceTimersByTime(500));
  expect(result.current).toBe(true);
  act(() => jest.advanceTimersByTime(100));
  expect(result.current).toBe(false);
});
