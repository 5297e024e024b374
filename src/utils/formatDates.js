import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';

import {strings} from '../constants/strings';
import {parseCalendarDate} from './calendarDates';

const {formats} = strings.common;

/** '2027-01-14' becomes "Thu, Jan 14". */
export function formatCalendarDate(calendarDate) {
  return format(parseCalendarDate(calendarDate), 'EEE, MMM d');
}

/** "Jan 14", with the year when it is not that of `nowMs`. */
export function formatDay(instant, nowMs) {
  return format(instant, isSameYear(instant, nowMs) ? 'MMM d' : 'MMM d, yyyy');
}

/** "2:18 PM" */
export function formatTime(instant) {
  return format(instant, 'h:mm a');
}

/** "today at 2:18 PM", "yesterday at 2:18 PM" or "Jan 11 at 2:18 PM" */
export function formatRecentInstant(instant, nowMs) {
  const time = formatTime(instant);
  switch (differenceInCalendarDays(nowMs, instant)) {
    case 0:
      return formats.todayAt(time);
    case 1:
      return formats.yesterdayAt(time);
    default:
      return formats.dayAt(formatDay(instant, nowMs), time);
  }
}
