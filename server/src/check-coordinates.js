import {createValidationError} from './errors.js';

/**
 * Throws unless `record` holds both coordinates or neither. 0,0 is refused,
 * because devices and spreadsheets use it for "unknown".
 */
export function checkCoordinates(record, latKey = 'lat', lngKey = 'lng') {
  const hasLat = Number.isFinite(record[latKey]);
  const hasLng = Number.isFinite(record[lngKey]);
  if (hasLat !== hasLng) {
    const [missingKey, givenKey] = hasLat ? [lngKey, latKey] : [latKey, lngKey];
    throw createValidationError({[missingKey]: `is required with ${givenKey}`});
  }
  if (record[latKey] === 0 && record[lngKey] === 0) {
    throw createValidationError({[latKey]: `and ${lngKey} must not both be 0`});
  }
}
