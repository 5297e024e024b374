import {createValidationError} from '../../errors.js';
import {buildRoute} from './build-route.js';
import {findOrganizationDate, findRouteRowsByDate} from './read-repository.js';

// The list is not paged, so the range bounds its size.
const MAX_RANGE_DAY_COUNT = 62;
const MS_PER_DAY = 86_400_000;

function checkRange({date, startDate, endDate}) {
  if (date) {
    throw createValidationError({date: 'must not be combined with a range'});
  }
  if (!startDate) {
    throw createValidationError({startDate: 'is required with endDate'});
  }
  if (!endDate) {
    throw createValidationError({endDate: 'is required with startDate'});
  }
  const dayCount =
    (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY + 1;
  if (dayCount < 1 || dayCount > MAX_RANGE_DAY_COUNT) {
    throw createValidationError({
      endDate: `must end a range of 1 to ${MAX_RANGE_DAY_COUNT} days from startDate`,
    });
  }
}

async function resolveDateFilter({database, clock}, query) {
  const {startDate, endDate} = query;
  if (startDate || endDate) {
    checkRange(query);
    return {startDate, endDate, includeUnfinished: true};
  }
  const date =
    query.date ?? (await findOrganizationDate(database, clock.now()));
  return {startDate: date, endDate: date, includeUnfinished: false};
}

export async function listRoutes(server, user, {includeStops, ...query}) {
  const rows = await findRouteRowsByDate(server.database, {
    ...(await resolveDateFilter(server, query)),
    userId: user.id,
    includeStops,
  });
  const routes = rows.map(buildRoute);
  return includeStops ? routes : routes.map(({stops, ...summary}) => summary);
}
