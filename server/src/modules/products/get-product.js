import {requireRecord} from '../../errors.js';
import {findProduct} from './repository.js';

export async function getProduct(executor, id) {
  return requireRecord(await findProduct(executor, id), 'product', id);
}
