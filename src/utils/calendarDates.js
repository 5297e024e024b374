import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import memoize from 'lodash/memoize';

// A calendar date is a 'yyyy-MM-dd' string. It never passes through UTC, which
// would shift the day.

export function toCalendarDate(localDate) {
  return format(localDate, 'yyyy-MM-dd');
}

/** Returns local noon of `calendarDate`, which no daylight saving change moves. */
export function parseCalendarDate(calendarDate) {
  const [year, month, day] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

// Constructing a formatter costs far more than using one.
const getZoneFormatter = memoize(
  timeZone =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);

/** Returns the date at `epochMs` in `timeZone`, or in the phone's zone if it lacks that one. */
export function getCalendarDateInZone(epochMs, timeZone) {
  try {
    const [month, day, year] = getZoneFormatter(timeZone)
      .format(epochMs)
      .match(/\d+/g);
    return `${year}-${month}-${day}`;
  } catch {
    return toCalendarDate(epochMs);
  }
}
