import {getSpeedRange, toDisplayedSpeed, toSpeedKmh} from './averageSpeed';

test('displays km/h as whole miles per hour', () => {
  expect(toDisplayedSpeed(35, 'mi')).toBe(22);
});

test('converts a typed speed to km/h', () => {
  expect(toSpeedKmh(30, 'mi', 35)).toBeCloseTo(48.28, 2);
});

test('keeps the stored speed while its displayed value is unchanged', () => {
  expect(toSpeedKmh(22, 'mi', 36)).toBe(36);
});

test.each([
  ['km', {min: 5, max: 130}],
  ['mi', {min: 4, max: 80}],
])(
  'limits a speed in %s to what the server accepts',
  (distanceUnit, expected) => {
    expect(getSpeedRange(distanceUnit)).toEqual(expected);
  },
);
