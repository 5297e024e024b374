import fc from 'fast-check';

import {FIELD_LIMITS} from '../constants/fieldLimits';
import {formatCents, getCurrencySymbol} from './formatCents';

const MAX_TOTAL_CENTS =
  FIELD_LIMITS.priceCents * FIELD_LIMITS.quantity * FIELD_LIMITS.orderLineCount;

test.each([
  [0, 'USD', '$0.00'],
  [5, 'EUR', '€0.05'],
  [123456789, 'USD', '$1,234,567.89'],
  [2750, 'JPY', '¥27.50'],
  [2750, 'KWD', 'KWD\u00a027.50'],
])('formats %i cents of %s as %s', (cents, currencyCode, expected) => {
  expect(formatCents(cents, currencyCode)).toBe(expected);
});

test('keeps every digit up to the largest order total', () => {
  fc.assert(
    fc.property(fc.integer({min: 100, max: MAX_TOTAL_CENTS}), cents => {
      expect(formatCents(cents, 'USD').replace(/\D/g, '')).toBe(String(cents));
    }),
    {seed: 1, numRuns: 1000},
  );
});

test.each([
  ['digit string', '9999899900001005'],
  ['BigInt', BigInt('9999899900001005')],
])('keeps every digit of a %s above 2^53', (description, cents) => {
  expect(formatCents(cents, 'USD')).toBe('$99,998,999,000,010.05');
});

test.each([
  ['GBP', '£'],
  ['CAD', 'CA$'],
  ['CHF', 'CHF'],
])('the symbol of %s is %s', (currencyCode, expected) => {
  expect(getCurrencySymbol(currencyCode)).toBe(expected);
});
