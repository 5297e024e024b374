import {createValidationError} from '../../errors.js';

/** Returns the location columns for coordinates that were typed or imported. */
export function buildEnteredLocation({lat, lng}, userId, receivedAt) {
  return {
    lat,
    lng,
    locationAccuracyM: null,
    locationCapturedAt: receivedAt,
    locationCapturedBy: userId,
    locationDeviceTime: null,
  };
}

function parseTime(capture, key) {
  const time = new Date(capture[key]);
  if (Number.isNaN(time.getTime())) {
    throw createValidationError({[key]: 'must be an ISO 8601 date and time'});
  }
  return time;
}

/**
 * Returns the location columns for a phone's capture. The phone's clock may be
 * wrong, so it supplies only the capture's age, which is subtracted from
 * `receivedAt`. A clock that was set back since the capture gives an age of 0.
 */
export function buildCapturedLocation(capture, userId, receivedAt) {
  const deviceTime = parseTime(capture, 'locationCapturedAt');
  const ageMs = Math.max(0, parseTime(capture, 'sentAt') - deviceTime);
  return {
    lat: capture.lat,
    lng: capture.lng,
    locationAccuracyM: capture.locationAccuracyM,
    locationCapturedAt: new Date(receivedAt - ageMs),
    locationCapturedBy: userId,
    locationDeviceTime: deviceTime,
  };
}
