import {trimTextFields} from '../../trim-text-fields.js';
import {getBuyer} from './get-buyer.js';
import {updateBuyer} from './repository.js';

export async function changeBuyer({database}, id, input) {
  await updateBuyer(database, id, trimTextFields(input));
  return getBuyer(database, id);
}
