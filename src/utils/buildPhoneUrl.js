/**
 * Returns the `tel:` URL of the first number in the free text `phone`. An
 * extension or a second number is dropped, as its digits would dial another line.
 */
export function buildPhoneUrl(phone) {
  const [firstNumber = ''] =
    phone.match(/\+?[\s(]*\d(?:[\d\s().\u2010-\u2015-]|\/(?=\d))*/) ?? [];
  // "+44 (0)20…" shows a trunk prefix that an international call omits.
  const withoutTrunkPrefix = firstNumber.replace(/^(\+[\d\s]+)\(0\)/, '$1');
  return `tel:${withoutTrunkPrefix.replace(/[^\d+]/g, '')}`;
}
