import {requireRecord} from '../../errors.js';
import {findBuyer} from './repository.js';

export async function getBuyer(executor, id) {
  return requireRecord(await findBuyer(executor, id), 'buyer', id);
}
