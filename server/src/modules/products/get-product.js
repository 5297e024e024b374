import {createNotFoundError} from '../../errors.js';
import {findProduct} from './repository.js';

export async function getProduct(executor, id) {
  const product = await findProduct(executor, id);
  if (!product) {
    throw createNotFoundError('product', id);
  }
  return product;
}
