import memoize from 'lodash/memoize';

const ZERO_DIGITS = '0.00';

const formatZeroAmount = memoize(currency =>
  new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  }).format(0),
);

/**
 * Formats an amount with two decimals, whatever the currency's own custom.
 *
 * @param {number | bigint | string} cents A non-negative integer. It is never
 *   divided, so a sum above 2^53 stays exact.
 */
export function formatCents(cents, currencyCode) {
  const digits = String(cents).padStart(3, '0');
  const units = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return formatZeroAmount(currencyCode).replace(
    ZERO_DIGITS,
    `${units}.${digits.slice(-2)}`,
  );
}

export function getCurrencySymbol(currencyCode) {
  return formatZeroAmount(currencyCode).replace(ZERO_DIGITS, '').trim();
}
