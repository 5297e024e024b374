import * as z from 'zod';

import {strings} from '../../constants/strings';
import {parseDegrees} from '../../utils/parseCoordinates';

const {coordinates} = strings.capture;

function createDegreesSchema(limit) {
  const message = coordinates.outOfRange(limit);
  return z
    .string()
    .transform(parseDegrees)
    .pipe(z.number(message).min(-limit, message).max(limit, message));
}

/** Turns the two text fields into `{lat, lng}`. */
export const coordinatesSchema = z
  .object({lat: createDegreesSchema(90), lng: createDegreesSchema(180)})
  .refine(({lat, lng}) => lat !== 0 || lng !== 0, {
    path: ['lat'],
    message: coordinates.bothZero,
  });
