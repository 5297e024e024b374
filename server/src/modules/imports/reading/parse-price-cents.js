import {FIELD_LIMITS} from '../../../field-limits.js';

// The cent sign is absent, because "99¢" is not 99.00.
const CURRENCY_SIGN = /^[A-Z]{0,3}[$£¥₠-₿]|[$£¥₠-₿]$/;
const NEGATIVE_AMOUNT = /^[-−].*\d/;
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d+))?$/;
// Inner groups of two digits are the Indian style, as in 1,25,000.
const GROUPED_AMOUNT =
  /^([1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;

function splitAmount(amount) {
  const plainMatch = PLAIN_AMOUNT.exec(amount);
  if (plainMatch) {
    const [, unitDigits, fractionDigits = ''] = plainMatch;
    return {unitDigits, fractionDigits};
  }
  const groupedMatch = GROUPED_AMOUNT.exec(amount);
  if (groupedMatch) {
    const [, groupedUnits, , fractionDigits = ''] = groupedMatch;
    return {unitDigits: groupedUnits.replace(/\D/g, ''), fractionDigits};
  }
  return null;
}

/**
 * Parses a price with a decimal point or comma, optional thousands separators
 * and an optional currency sign. It joins digits, so no value is ever rounded.
 * The app has the same parser; test/shared-cases/prices.json holds both to it.
 *
 * @returns {{cents: number} | {error: 'empty' | 'negative' | 'ambiguous' |
 *   'invalid' | 'too_many_decimals' | 'too_large'}}
 */
export function parsePriceCents(text) {
  const amount = text.trim().replace(CURRENCY_SIGN, '').trim();
  if (amount === '') {
    return {error: 'empty'};
  }
  if (NEGATIVE_AMOUNT.test(amount)) {
    return {error: 'negative'};
  }
  if (AMBIGUOUS_AMOUNT.test(amount)) {
    return {error: 'ambiguous'};
  }
  const parts = splitAmount(amount);
  if (!parts) {
    return {error: 'invalid'};
  }
  if (parts.fractionDigits.length > 2) {
    return {error: 'too_many_decimals'};
  }
  const cents = Number(parts.unitDigits + parts.fractionDigits.padEnd(2, '0'));
  return cents > FIELD_LIMITS.priceCents ? {error: 'too_large'} : {cents};
}
