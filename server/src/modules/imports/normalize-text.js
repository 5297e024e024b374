// These arrive with pasted text, and a workbook cannot hold the control characters.
// eslint-disable-next-line no-control-regex
const INVISIBLE_CHARACTERS = /[\x01-\x08\x0e-\x1f\x7f\u200b\ufeff]/g;
const PRINTABLE_ASCII_TEXT = /^[ -~]*$/;

/** Removes the differences that depend only on the program that saved `text`. */
export function normalizeText(text) {
  // Most cells take this path, which is several times as fast.
  if (PRINTABLE_ASCII_TEXT.test(text)) {
    return text.trim();
  }
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .normalize('NFC')
    .trim();
}
