import {createNotFoundError} from '../../errors.js';
import {findBuyer} from './repository.js';

export async function getBuyer(executor, id) {
  const buyer = await findBuyer(executor, id);
  if (!buyer) {
    throw createNotFoundError('buyer', id);
  }
  return buyer;
}
