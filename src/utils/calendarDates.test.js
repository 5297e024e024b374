import {
  addCalendarDays,
  getCalendarDateInZone,
  parseCalendarDate,
  toCalendarDate,
} from './calendarDates';

test('parses a calendar date as local noon', () => {
  expect(parseCalendarDate('2027-01-10')).toEqual(new Date(2027, 0, 10, 12));
});

test.each([0, 23])('formats the local day at hour %i', hour => {
  expect(toCalendarDate(new Date(2027, 0, 5, hour, 30))).toBe('2027-01-05');
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-10', 7, '2027-03-17'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});

test.each([
  ['America/Los_Angeles', '2026-12-31'],
  ['UTC', '2027-01-01'],
  ['Pacific/Auckland', '2027-01-01'],
])(
  'the date in %s at 03:00 UTC on New Year’s Day is %s',
  (timeZone, expected) => {
    expect(getCalendarDateInZone(Date.UTC(2027, 0, 1, 3), timeZone)).toBe(
      expected,
    );
  },
);

test('uses the local date for an unknown time zone', () => {
  const epochMs = new Date(2027, 0, 10, 23).getTime();

  expect(getCalendarDateInZone(epochMs, 'Unknown/Zone')).toBe('2027-01-10');
});
