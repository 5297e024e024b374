import sumBy from 'lodash/sumBy';

export function calculateLineCents({quantity, unitPriceCents}) {
  return quantity * unitPriceCents;
}

/** FIELD_LIMITS keeps both sums below 2^53, so they are exact. */
export function calculateOrderTotals(lines) {
  return {
    itemCount: sumBy(lines, 'quantity'),
    totalCents: sumBy(lines, calculateLineCents),
  };
}

/** Returns a BigInt, because the totals of several orders can exceed 2^53. */
export function sumOrderTotals(orders) {
  return orders.reduce(
    (sum, order) => sum + BigInt(order.totalCents),
    BigInt(0),
  );
}
