const FIRST_NUMBER = /\+?[\s(]*\d[\d\s()./\u2010-\u2015-]*/;

/** A slash follows an area code, unless a whole number precedes it. */
const MIN_WHOLE_NUMBER_LENGTH = 7;

/**
 * Returns the `tel:` URL of the first number in the free text `phone`. An
 * extension or a second number is dropped, as its digits would dial another line.
 */
export function buildPhoneUrl(phone) {
  const [firstNumber = ''] = phone.match(FIRST_NUMBER) ?? [];
  const [beforeSlash, afterSlash = ''] = firstNumber
    // "+44 (0)20…" shows a trunk prefix that an international call omits.
    .replace(/^(\+[\d\s]+)\(0\)/, '$1')
    .replace(/[^\d+/]/g, '')
    .split('/');
  const isWholeNumber =
    beforeSlash.replace(/^\+\d{1,2}/, '').length >= MIN_WHOLE_NUMBER_LENGTH;
  return `tel:${beforeSlash}${isWholeNumber ? '' : afterSlash}`;
}
