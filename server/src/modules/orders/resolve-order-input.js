import {ApiError, createValidationError} from '../../errors.js';
import {trimTextFields} from '../../trim-text-fields.js';
import {calculateTotals} from './calculate-totals.js';
import {
  lockReferencedBuyer,
  lockReferencedProducts,
} from './write-repository.js';

function checkBuyer(buyer) {
  if (!buyer) {
    throw createValidationError({buyerId: 'must be the id of a buyer'});
  }
  if (buyer.deletedAt) {
    throw new ApiError(409, 'buyer_deleted', 'buyerId names a deleted buyer');
  }
}

function checkProductIds(productIds, snapshots) {
  productIds.forEach((productId, index) => {
    const field = `lines.${index}.productId`;
    if (!snapshots.has(productId)) {
      throw createValidationError({[field]: 'must be the id of a product'});
    }
    if (productIds.indexOf(productId) !== index) {
      throw createValidationError({[field]: 'must not repeat an earlier line'});
    }
  });
}

function checkOrderable(products) {
  const inactiveProducts = products.filter(product => !product.isOrderable);
  if (inactiveProducts.length > 0) {
    throw new ApiError(
      409,
      'product_inactive',
      'A product that is new to the order is inactive or deleted',
      {
        productIds: inactiveProducts.map(product => product.productId),
        productNames: inactiveProducts.map(product => product.productName),
      },
    );
  }
}

async function resolveLines(transaction, inputLines, storedLines) {
  const productIds = inputLines.map(line => line.productId);
  const snapshots = new Map(storedLines.map(line => [line.productId, line]));
  const newProducts = await lockReferencedProducts(
    transaction,
    productIds.filter(productId => !snapshots.has(productId)),
  );
  for (const product of newProducts) {
    snapshots.set(product.productId, product);
  }
  checkProductIds(productIds, snapshots);
  checkOrderable(newProducts);
  return inputLines.map(line => ({...snapshots.get(line.productId), ...line}));
}

/**
 * Returns the columns and lines to store for a request body. A product of
 * `storedLines` keeps its snapshot; any other is read at its current price.
 */
export async function resolveOrderInput(transaction, input, storedLines = []) {
  const {buyerId, notes = null} = trimTextFields(input);
  checkBuyer(await lockReferencedBuyer(transaction, buyerId));
  const lines = await resolveLines(transaction, input.lines, storedLines);
  return {buyerId, notes, lines, ...calculateTotals(lines)};
}
