import {checkCoordinates} from '../../check-coordinates.js';
import {ApiError, createValidationError, requireRecord} from '../../errors.js';
import {buildCapturedLocation, buildEnteredLocation} from './build-location.js';
import {getBuyer} from './get-buyer.js';
import {lockBuyer, updateBuyer} from './repository.js';

const CAPTURE_KEYS = ['locationAccuracyM', 'locationCapturedAt', 'sentAt'];

function parseLocation(input, userId, receivedAt) {
  checkCoordinates(input);
  const givenKey = CAPTURE_KEYS.find(key => key in input);
  if (!givenKey) {
    return buildEnteredLocation(input, userId, receivedAt);
  }
  const missingKey = CAPTURE_KEYS.find(key => !(key in input));
  if (missingKey) {
    throw createValidationError({[missingKey]: `is required with ${givenKey}`});
  }
  return buildCapturedLocation(input, userId, receivedAt);
}

// locationCapturedAt cannot identify a capture: it varies with each attempt's latency.
function isStoredCapture(buyer, location) {
  return (
    location.locationDeviceTime !== null &&
    location.locationDeviceTime.getTime() ===
      buyer.locationDeviceTime?.getTime() &&
    location.locationCapturedBy === buyer.locationCapturedBy &&
    location.lat === buyer.lat &&
    location.lng === buyer.lng
  );
}

function checkNotSuperseded({locationCapturedAt: storedAt}, location) {
  if (storedAt && storedAt > location.locationCapturedAt) {
    throw new ApiError(
      409,
      'location_superseded',
      `The stored location of ${storedAt.toISOString()} is newer`,
    );
  }
}

/** The newest location wins. Repeating the stored capture changes nothing. */
export function setBuyerLocation({database, clock}, id, input, user) {
  const location = parseLocation(input, user.id, clock.now());

  return database.runTransaction(async transaction => {
    const buyer = await lockBuyer(transaction, id);
    requireRecord(buyer && !buyer.deletedAt, 'buyer', id);
    if (!isStoredCapture(buyer, location)) {
      checkNotSuperseded(buyer, location);
      await updateBuyer(transaction, id, location);
    }
    return getBuyer(transaction, id);
  });
}
