import {NewProduct} from '../products/schemas.js';
import {getCodeKey} from './record-index.js';
import {createValidator, listChangedValues} from './record-values.js';

function createMatcher() {
  const productsByCode = new Map();
  return {
    addRecord(product) {
      if (!product.isDeleted) {
        productsByCode.set(getCodeKey(product.productCode), product);
      }
    },
    matchRow: values => ({
      record: productsByCode.get(getCodeKey(values.productCode)),
    }),
  };
}

/** @type {import('./plan-import.js').ImportRules} */
export const PRODUCT_RULES = {
  identifyingFieldSets: [['productCode']],
  uniqueKeys: [
    {
      field: 'productCode',
      subject: 'Product ID',
      getKey: ({values}) => getCodeKey(values.productCode),
    },
  ],
  createMatcher,
  listProblems: createValidator('products', NewProduct),
  buildChanges: listChangedValues,
};
