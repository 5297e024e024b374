import {insertOnce} from '../../database/insert-once.js';
import {ApiError, createValidationError} from '../../errors.js';
import {FIELD_LIMITS} from '../../field-limits.js';
import {findSettings} from '../settings/repository.js';
import {
  checkDriver,
  checkNoDuplicates,
  lockRoutableOrders,
} from './check-plan.js';
import {readRoutes} from './read-route.js';
import {findRouteIdsByOrigin, insertRoute} from './repository.js';
import {saveStops} from './save-stops.js';

function checkStopCount(plans) {
  if (plans.flatMap(plan => plan.stops).length > FIELD_LIMITS.dayStopCount) {
    throw createValidationError({
      routes: `must not have more than ${FIELD_LIMITS.dayStopCount} stops in total`,
    });
  }
}

async function readStartLocation(transaction) {
  const {depotLat, depotLng} = await findSettings(transaction);
  if (depotLat === null) {
    throw new ApiError(
      409,
      'depot_not_set',
      'The settings have no depotLat and depotLng',
    );
  }
  return {startLat: depotLat, startLng: depotLng};
}

async function insertRoutes(transaction, plans, {origin, createdAt}) {
  const startLocation = await readStartLocation(transaction);
  await lockRoutableOrders(
    transaction,
    plans.flatMap(plan => plan.stops),
  );
  const routeIds = [];
  for (const [batchIndex, {stops, ...fields}] of plans.entries()) {
    await checkDriver(transaction, fields.driverId);
    const routeId = await insertRoute(transaction, {
      ...fields,
      ...startLocation,
      ...origin,
      batchIndex,
      createdAt,
    });
    await saveStops(transaction, routeId, {
      stops,
      routedBy: origin.createdBy,
      routedAt: createdAt,
    });
    routeIds.push(routeId);
  }
  return routeIds;
}

/** Creates a route for each of `plans`, or none, and returns them in that order. */
export function createRoutes({database, clock}, origin, plans) {
  checkStopCount(plans);
  checkNoDuplicates(plans);
  return database.runTransaction(async transaction => {
    let routeIds;
    const {isReplay} = await insertOnce(
      transaction,
      'routes',
      origin,
      async () => {
        routeIds = await insertRoutes(transaction, plans, {
          origin,
          createdAt: clock.now(),
        });
        return routeIds[0];
      },
    );
    return readRoutes(
      transaction,
      isReplay ? await findRouteIdsByOrigin(transaction, origin) : routeIds,
    );
  });
}
