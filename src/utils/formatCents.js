import memoize from 'lodash/memoize';

const getCurrencyFormat = memoize(
  currency =>
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    }),
);

/** Formats an amount with two decimals, whatever the currency's own custom. */
export function formatCents(cents, currencyCode) {
  return getCurrencyFormat(currencyCode).format(cents / 100);
}

export function getCurrencySymbol(currencyCode) {
  return formatCents(0, currencyCode).replace('0.00', '').trim();
}
