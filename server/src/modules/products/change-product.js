import {ApiError} from '../../errors.js';
import {hasPermission} from '../../permissions.js';
import {trimTextFields} from '../../trim-text-fields.js';
import {getProduct} from './get-product.js';
import {updateProduct} from './repository.js';

export async function changeProduct({database}, id, input, user) {
  // Deactivating has the same effect as deleting a product that has order lines.
  if (input.active === false && !hasPermission(user, 'products.delete')) {
    throw new ApiError(
      403,
      'forbidden',
      'Setting active to false requires products.delete',
    );
  }
  await updateProduct(database, id, trimTextFields(input));
  return getProduct(database, id);
}
