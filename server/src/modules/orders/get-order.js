import {requireRecord} from '../../errors.js';
import {findOrder} from './repository.js';

export async function getOrder(executor, id) {
  return requireRecord(await findOrder(executor, id), 'order', id);
}
