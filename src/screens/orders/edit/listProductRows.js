import differenceBy from 'lodash/differenceBy';

import {strings} from '../../../constants/strings';

const {productPicker} = strings.orders;

function listSectionRows(heading, products) {
  const productRows = products.map((product, index) => ({
    type: 'product',
    id: product.id,
    product,
    isFirst: index === 0,
    isLast: index === products.length - 1,
  }));
  return products.length > 0
    ? [{type: 'heading', id: heading.title, ...heading}, ...productRows]
    : [];
}

/** Returns the picker's rows: the buyer's recent products, then all the others. */
export function listProductRows({items, recentItems}, q) {
  const otherHeading = {
    title: recentItems.length > 0 ? productPicker.other : productPicker.all,
    detail: q ? undefined : productPicker.sortOrder,
  };
  return [
    ...listSectionRows({title: productPicker.recent}, recentItems),
    ...listSectionRows(otherHeading, differenceBy(items, recentItems, 'id')),
  ];
}
