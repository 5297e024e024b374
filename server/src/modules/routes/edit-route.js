import {isDeepStrictEqual} from 'node:util';
import {checkVersion} from '../../check-version.js';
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
    // A route that needs a driver can be edited before it gets one.
    if (fields.driverId !== route.driverId) {
      await checkDriver(transaction, fields.driverId);
    }
    await lockRoutableOrders(transaction, stops, id);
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
