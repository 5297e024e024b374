import {addCalendarDays} from '../../utils/calendarDates';

function getMonthStart(calendarDate) {
  return `${calendarDate.slice(0, 8)}01`;
}

/** Returns the `{startDate, endDate}` of each preset, by its key. */
export function getPresetRanges(today) {
  const lastMonthEnd = addCalendarDays(getMonthStart(today), -1);
  return {
    thisMonth: {startDate: getMonthStart(today), endDate: today},
    lastMonth: {startDate: getMonthStart(lastMonthEnd), endDate: lastMonthEnd},
    lastSevenDays: {startDate: addCalendarDays(today, -6), endDate: today},
  };
}

/** Sets one bound of `range`. The other follows where it would be on the wrong side. */
export function changeRangeBound(range, boundKey, date) {
  const {startDate, endDate} = {...range, [boundKey]: date};
  return startDate <= endDate
    ? {startDate, endDate}
    : {startDate: date, endDate: date};
}
