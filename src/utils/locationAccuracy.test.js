import {formatAccuracy} from './locationAccuracy';

test.each([
  [12, '±12 m'],
  [50.1, '±51 m'],
  [1500, '±1,500 m'],
])('formats an accuracy of %d m as %s', (accuracyM, expected) => {
  expect(formatAccuracy(accuracyM)).toBe(expected);
});
