import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

// A form line has the fields of a stored line that the form shows.
const SNAPSHOT_FIELDS = [
  'productId',
  'productCode',
  'productName',
  'unit',
  'unitPriceCents',
];

/** Returns what a line would store of a `ProductOption` today. */
export function createSnapshot(product) {
  return {
    productId: product.id,
    productCode: product.productCode,
    productName: product.name,
    unit: product.unit,
    unitPriceCents: product.priceCents,
  };
}

export function createLine(snapshot, quantity) {
  return {...pick(snapshot, SNAPSHOT_FIELDS), quantity};
}

/** Returns `lines` with one line for the product of `snapshot`, or none at `quantity` 0. */
export function setLineQuantity(lines, snapshot, quantity) {
  const isOfProduct = line => line.productId === snapshot.productId;
  if (quantity === 0) {
    return lines.filter(line => !isOfProduct(line));
  }
  return lines.some(isOfProduct)
    ? lines.map(line => (isOfProduct(line) ? {...line, quantity} : line))
    : [...lines, createLine(snapshot, quantity)];
}

/** Returns the quantities by which `lines` exceed every line of their product in `baseLines`. */
export function listAddedLines(lines, baseLines) {
  // `keyBy` keeps the last line of a product, which the sort makes its largest.
  const baseByProductId = keyBy(sortBy(baseLines, 'quantity'), 'productId');
  return lines
    .map(line => {
      const baseQuantity = baseByProductId[line.productId]?.quantity ?? 0;
      return createLine(line, line.quantity - baseQuantity);
    })
    .filter(line => line.quantity > 0);
}

/** Lists the products that the server stored at another price than the form showed. */
export function listPriceChanges(shownLines, savedLines) {
  const shownByProductId = keyBy(shownLines, 'productId');
  return savedLines
    .map(line => ({
      productName: line.productName,
      shownCents: shownByProductId[line.productId].unitPriceCents,
      savedCents: line.unitPriceCents,
    }))
    .filter(({shownCents, savedCents}) => shownCents !== savedCents);
}
