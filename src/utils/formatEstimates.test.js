import {formatDistance, formatDuration} from './formatEstimates';

test.each([
  [42649, 'km', '≈ 42.6 km'],
  [16093, 'mi', '≈ 10.0 mi'],
  [0, 'km', '≈ 0.0 km'],
  [null, 'km', '–'],
])('formats %s m in %s as "%s"', (distanceM, distanceUnit, expected) => {
  expect(formatDistance(distanceM, distanceUnit)).toBe(expected);
});

test.each([
  [1, '≈ 5 min'],
  [300, '≈ 5 min'],
  [3301, '≈ 1 h'],
  [10861, '≈ 3 h 5 min'],
  [null, '–'],
])('formats %s s as "%s"', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});
