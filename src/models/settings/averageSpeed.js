import {METERS_PER_UNIT} from '../../utils/formatEstimates';

// The server stores km/h. The form shows a whole number of distance units per hour.

const MIN_SPEED_KMH = 5;
const MAX_SPEED_KMH = 130;

function getKilometersPerUnit(distanceUnit) {
  return METERS_PER_UNIT[distanceUnit] / METERS_PER_UNIT.km;
}

export function toDisplayedSpeed(speedKmh, distanceUnit) {
  return Math.round(speedKmh / getKilometersPerUnit(distanceUnit));
}

/** Returns `storedKmh` while `speed` is its displayed value, so that rounding never alters it. */
export function toSpeedKmh(speed, distanceUnit, storedKmh) {
  return speed === toDisplayedSpeed(storedKmh, distanceUnit)
    ? storedKmh
    : speed * getKilometersPerUnit(distanceUnit);
}

export function getSpeedRange(distanceUnit) {
  const kilometersPerUnit = getKilometersPerUnit(distanceUnit);
  return {
    min: Math.ceil(MIN_SPEED_KMH / kilometersPerUnit),
    max: Math.floor(MAX_SPEED_KMH / kilometersPerUnit),
  };
}
