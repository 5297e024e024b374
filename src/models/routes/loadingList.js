import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

/** Keyed by order, so that an order added to a loaded stop starts out unloaded. */
function listLines(stop, loadedLineKeys) {
  return stop.orders.flatMap(order =>
    order.lines.map(line => {
      const key = `${order.id}:${line.productId}`;
      return {...line, key, isLoaded: loadedLineKeys.has(key)};
    }),
  );
}

/** `isLoaded` is a checkbox state: true, false or 'mixed'. */
function summarizeLines(lines) {
  const loadedLines = lines.filter(line => line.isLoaded);
  const isPartlyLoaded = loadedLines.length > 0 && 'mixed';
  return {
    lineKeys: lines.map(line => line.key),
    quantity: sumBy(lines, 'quantity'),
    loadedQuantity: sumBy(loadedLines, 'quantity'),
    isLoaded: loadedLines.length === lines.length || isPartlyLoaded,
  };
}

/** Lines keep the unit that they were ordered in, and different units do not add up. */
function sumByProduct(lines) {
  const linesByProduct = groupBy(
    lines,
    line => `${line.productId}:${line.unit}`,
  );
  return Object.entries(linesByProduct).map(([id, productLines]) => {
    const {productCode, productName, unit} = productLines[0];
    return {
      id,
      productCode,
      productName,
      unit,
      ...summarizeLines(productLines),
    };
  });
}

/**
 * Returns the stops in loading order, and the totals of the whole vehicle.
 *
 * @param {Set<string>} loadedLineKeys
 */
export function buildLoadingList({stops}, loadedLineKeys) {
  const allLines = stops.flatMap(stop => listLines(stop, loadedLineKeys));
  return {
    entries: sortBy(stops, 'loadingPosition').map(stop => {
      const lines = listLines(stop, loadedLineKeys);
      return {stop, products: sumByProduct(lines), ...summarizeLines(lines)};
    }),
    vehicle: {
      products: sortBy(sumByProduct(allLines), 'productCode'),
      ...summarizeLines(allLines),
    },
  };
}
