import {FIELD_LIMITS} from '../constants/fieldLimits';
import {strings} from '../constants/strings';

/** A phone reports 0 for an unknown accuracy and a negative value for an invalid fix. */
export function isAccuracySufficient(accuracyM) {
  return accuracyM > 0 && accuracyM <= FIELD_LIMITS.locationAccuracyM;
}

/** "±12 m". It rounds up, so a fix just over the limit never reads as the limit. */
export function formatAccuracy(accuracyM) {
  return strings.capture.accuracy.value(Math.ceil(accuracyM));
}
