import totalCases from '../../server/test/shared-cases/order-totals.json';
import {
  calculateLineCents,
  calculateOrderTotals,
  sumOrderTotals,
} from './orderTotals';

test.each(totalCases)('$description', ({lines, itemCount, totalCents}) => {
  expect(lines.map(calculateLineCents)).toEqual(
    lines.map(line => line.lineCents),
  );
  expect(calculateOrderTotals(lines)).toEqual({itemCount, totalCents});
});

test('the sum of several orders is exact above 2^53', () => {
  const orders = Array(5).fill({totalCents: 1999979980000201});

  expect(String(sumOrderTotals(orders))).toBe('9999899900001005');
});
