import {checkCoordinates} from '../../check-coordinates.js';
import {insertOnce} from '../../database/insert-once.js';
import {trimTextFields} from '../../trim-text-fields.js';
import {buildEnteredLocation} from './build-location.js';
import {getBuyer} from './get-buyer.js';
import {insertBuyer} from './repository.js';

export function createBuyer({database, clock}, input, origin) {
  checkCoordinates(input);
  const location = Number.isFinite(input.lat)
    ? buildEnteredLocation(input, origin.createdBy, clock.now())
    : {};
  const buyer = {...trimTextFields(input), ...location, ...origin};

  return database.runTransaction(async transaction => {
    const {id} = await insertOnce(transaction, 'buyers', origin, () =>
      insertBuyer(transaction, buyer),
    );
    return getBuyer(transaction, id);
  });
}
