import {
  formatCalendarDate,
  formatDay,
  formatRecentInstant,
} from './formatDates';

const NOW_MS = new Date(2027, 0, 14, 0, 10).getTime();

test('formats a calendar date with its weekday', () => {
  expect(formatCalendarDate('2027-01-14')).toBe('Thu, Jan 14');
});

test.each([
  ['Jan 2', new Date(2027, 0, 2)],
  ['Dec 30, 2026', new Date(2026, 11, 30)],
])(
  'shows the year only when it is not the current one: %s',
  (expected, date) => {
    expect(formatDay(date.toISOString(), NOW_MS)).toBe(expected);
  },
);

test.each([
  ['today at 12:05 AM', new Date(2027, 0, 14, 0, 5)],
  ['yesterday at 11:55 PM', new Date(2027, 0, 13, 23, 55)],
  ['Jan 12 at 2:18 PM', new Date(2027, 0, 12, 14, 18)],
])('names a recent instant by its calendar day: %s', (expected, date) => {
  expect(formatRecentInstant(date.toISOString(), NOW_MS)).toBe(expected);
});
