import * as z from 'zod';

import {FIELD_LIMITS} from '../../constants/fieldLimits';
import {strings} from '../../constants/strings';
import {
  getSpeedRange,
  toDisplayedSpeed,
  toSpeedKmh,
} from '../../models/settings/averageSpeed';
import {
  DEFAULT_TIME_ZONE,
  findTimeZone,
} from '../../models/settings/regionalOptions';
import {isOrganizationConfigured} from '../../models/settings/setupSteps';
import {createRequiredTextSchema} from '../../utils/textSchemas';

const text = strings.settings.organization;
const STOP_DURATION_RANGE = {min: 0, max: 240};

/** Returns NaN unless `typedText` is digits only. */
export function parseWholeNumber(typedText) {
  return /^\d+$/.test(typedText.trim()) ? Number(typedText) : NaN;
}

function checkRanges(values, context) {
  const rangesByField = {
    averageSpeed: getSpeedRange(values.distanceUnit),
    stopDurationMin: STOP_DURATION_RANGE,
  };
  for (const [fieldName, {min, max}] of Object.entries(rangesByField)) {
    const number = parseWholeNumber(values[fieldName]);
    if (Number.isNaN(number) || number < min || number > max) {
      context.addIssue({
        code: 'custom',
        path: [fieldName],
        message: text.outOfRange(min, max),
      });
    }
  }
}

export const organizationSchema = z
  .object({
    organizationName: createRequiredTextSchema(
      FIELD_LIMITS.nameLength,
      text.nameRequired,
    ),
    currencyCode: z.string(),
    timeZone: z.string(),
    distanceUnit: z.string(),
    averageSpeed: z.string(),
    stopDurationMin: z.string(),
  })
  .superRefine(checkRanges);

/** Returns the phone's zone for an organization that never chose one, else undefined. */
export function proposeTimeZone(settings, deviceTimeZone) {
  const hasChosenTimeZone =
    isOrganizationConfigured(settings) ||
    settings.timeZone !== DEFAULT_TIME_ZONE;
  return hasChosenTimeZone ? undefined : findTimeZone(deviceTimeZone)?.name;
}

export function toFormValues(settings, proposedTimeZone) {
  return {
    organizationName: settings.organizationName ?? '',
    currencyCode: settings.currencyCode,
    timeZone: proposedTimeZone ?? settings.timeZone,
    distanceUnit: settings.distanceUnit,
    averageSpeed: String(
      toDisplayedSpeed(settings.averageSpeedKmh, settings.distanceUnit),
    ),
    stopDurationMin: String(settings.stopDurationMin),
  };
}

export function toSettingsFields(
  {averageSpeed, stopDurationMin, ...fields},
  settings,
) {
  return {
    ...fields,
    averageSpeedKmh: toSpeedKmh(
      Number(averageSpeed),
      fields.distanceUnit,
      settings.averageSpeedKmh,
    ),
    stopDurationMin: Number(stopDurationMin),
  };
}
