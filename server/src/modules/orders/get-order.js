import {createNotFoundError} from '../../errors.js';
import {findOrder} from './repository.js';

export async function getOrder(executor, id) {
  const order = await findOrder(executor, id);
  if (!order) {
    throw createNotFoundError('order', id);
  }
  return order;
}
