import {createValidationError} from '../../errors.js';

export function checkUniqueStopIds(stops) {
  const ids = new Set();
  for (const [index, {id}] of stops.entries()) {
    if (ids.has(id)) {
      throw createValidationError({[`stops.${index}.id`]: 'must be unique'});
    }
    ids.add(id);
  }
}

export function checkFleetCapacity({stops, driverCount, maxStopsPerRoute}) {
  const requiredDriverCount = Math.ceil(stops.length / maxStopsPerRoute);
  if (driverCount < requiredDriverCount) {
    const error = createValidationError({
      driverCount: `must be at least ${requiredDriverCount} for ${stops.length} stops with maxStopsPerRoute ${maxStopsPerRoute}`,
    });
    error.details.requiredDriverCount = requiredDriverCount;
    throw error;
  }
}
