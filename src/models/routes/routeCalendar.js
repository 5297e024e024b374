import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';

import {
  addCalendarDays,
  parseCalendarDate,
  toCalendarDate,
} from '../../utils/calendarDates';

export const WEEK_DAY_COUNT = 7;

const STATUS_ORDER = ['in_progress', 'planned', 'completed'];

/** Returns Monday to Sunday of the week of `date`. */
export function listWeekDates(date) {
  const monday = toCalendarDate(startOfISOWeek(parseCalendarDate(date)));
  return times(WEEK_DAY_COUNT, index => addCalendarDays(monday, index));
}

/** The user's own routes come first, then the order is by status, age and driver. */
export function listDayRoutes(routes, date, userId) {
  return sortBy(
    routes.filter(route => route.date === date),
    route => route.driverId !== userId,
    route => STATUS_ORDER.indexOf(route.status),
    'createdAt',
    'driverName',
    'id',
  );
}

/** The user's routes of earlier dates that are not completed, oldest first. */
export function listOverdueRoutes(routes, today, userId) {
  return sortBy(
    routes.filter(
      ({date, driverId, status}) =>
        driverId === userId && date < today && status !== 'completed',
    ),
    'date',
  );
}
