import {checkCoordinates} from '../../check-coordinates.js';
import {createValidationError} from '../../errors.js';
import {trimTextFields} from '../../trim-text-fields.js';
import {isKnownTimeZone, updateSettings} from './repository.js';

export async function changeSettings({database}, input) {
  const changes = trimTextFields(input);
  checkCoordinates(changes, 'depotLat', 'depotLng');
  if (
    changes.timeZone &&
    !(await isKnownTimeZone(database, changes.timeZone))
  ) {
    throw createValidationError({timeZone: 'must be an IANA time zone name'});
  }
  return updateSettings(database, changes);
}
