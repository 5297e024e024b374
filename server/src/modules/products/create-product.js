import {insertOnce} from '../../database/insert-once.js';
import {trimTextFields} from '../../trim-text-fields.js';
import {getProduct} from './get-product.js';
import {insertProduct} from './repository.js';

export function createProduct({database}, input, origin) {
  return database.runTransaction(async transaction => {
    const {id} = await insertOnce(transaction, 'products', origin, () =>
      insertProduct(transaction, {...trimTextFields(input), ...origin}),
    );
    return getProduct(transaction, id);
  });
}
