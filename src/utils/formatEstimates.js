import {strings} from '../constants/strings';

export const METERS_PER_UNIT = {km: 1000, mi: 1609.344};
const DURATION_STEP_MIN = 5;

/** "≈ 42.6 km", or "–" for a null `distanceM`. */
export function formatDistance(distanceM, distanceUnit) {
  if (distanceM === null) {
    return strings.common.unknownValue;
  }
  const distance = distanceM / METERS_PER_UNIT[distanceUnit];
  return `≈ ${distance.toFixed(1)} ${distanceUnit}`;
}

/** "≈ 3 h 5 min", rounded up to five minutes, or "–" for a null `durationS`. */
export function formatDuration(durationS) {
  if (durationS === null) {
    return strings.common.unknownValue;
  }
  const stepCount = Math.ceil(durationS / 60 / DURATION_STEP_MIN);
  const totalMinutes = stepCount * DURATION_STEP_MIN;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `≈ ${minutes} min`;
  }
  return minutes === 0 ? `≈ ${hours} h` : `≈ ${hours} h ${minutes} min`;
}
