import * as z from 'zod';

import {FIELD_LIMITS} from '../../constants/fieldLimits';
import {strings} from '../../constants/strings';
import {createTextSchema} from '../../utils/textSchemas';

export const depotSchema = z.object({
  depotLabel: createTextSchema(FIELD_LIMITS.nameLength),
  location: z.object(
    {lat: z.number(), lng: z.number()},
    strings.settings.depot.locationRequired,
  ),
});

export function toFormValues({depotLabel, depotLat, depotLng}) {
  return {
    depotLabel: depotLabel ?? '',
    location: depotLat === null ? null : {lat: depotLat, lng: depotLng},
  };
}

/** Maps changed form values to settings. The server takes the coordinates only as a pair. */
export function toSettingsFields({location, ...fields}) {
  return {
    ...fields,
    ...(location && {depotLat: location.lat, depotLng: location.lng}),
  };
}
