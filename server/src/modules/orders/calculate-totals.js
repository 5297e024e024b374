/** FIELD_LIMITS keeps both sums below 2^53, so they are exact. */
export function calculateTotals(lines) {
  return {
    itemCount: lines.reduce((sum, line) => sum + line.quantity, 0),
    totalCents: lines.reduce(
      (sum, line) => sum + line.quantity * line.unitPriceCents,
      0,
    ),
  };
}
