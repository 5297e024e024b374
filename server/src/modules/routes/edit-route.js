import {isDeepStrictEqual} from 'node:util';
import {ApiError} from '../../errors.js';
import {
  checkDriver,
  checkNoDuplicates,
  lockRoutableOrders,
} from './check-plan.js';
import {checkRouteEditable} from './check-route-editable.js';
import {readRoute} from './read-route.js';
import {lockRoute, updateRoute} from './repository.js';
import {saveStops} from './save-stops.js';

// A route that was completed and then fully undone still holds that completion's estimate.
const CLEARED_ESTIMATE = {
  totalDistanceM: null,
  totalDurationS: null,
  legDistancesM: null,
  geometry: null,
};

function normalizePlan({date, driverId, optimizationFailed, stops}) {
  return {
    date,
    driverId,
    optimizationFailed,
    stops: stops.map(stop => [stop.buyerId, stop.orderIds.toSorted()]),
  };
}

function isStoredPlan(route, plan) {
  return isDeepStrictEqual(
    normalizePlan(route),
    normalizePlan({...route, ...plan}),
  );
}

function checkVersion(route, version) {
  if (version !== route.version) {
    throw new ApiError(
      409,
      'version_conflict',
      `version is ${version}, but the stored version is ${route.version}`,
      {version: route.version},
    );
  }
}

export function editRoute({database, clock}, user, id, {version, ...plan}) {
  checkNoDuplicates([plan]);
  return database.runTransaction(async transaction => {
    await lockRoute(transaction, id);
    const route = await readRoute(transaction, id);
    if (isStoredPlan(route, plan)) {
      return route;
    }
    checkRouteEditable(route);
    checkVersion(route, version);

    const {stops, ...fields} = plan;
    await lockRoutableOrders(transaction, stops, id);
    // A route that needs a driver can be edited before it gets one.
    if (fields.driverId !== route.driverId) {
      await checkDriver(transaction, fields.driverId);
    }
    await updateRoute(transaction, id, {
      ...fields,
      ...CLEARED_ESTIMATE,
      version: version + 1,
    });
    await saveStops(transaction, id, {
      stops,
      routedBy: user.id,
      routedAt: clock.now(),
    });
    return readRoute(transaction, id);
  });
}
