// A spreadsheet program evaluates a CSV value that starts with one of these.
const FORMULA_START = '[=+\\-@\\t\\r\\n＝＋－＠]';

/**
 * Matches the text that gets a leading apostrophe in a CSV file. Text that already
 * looks escaped gets one more, so that `removeFormulaEscape` restores it exactly.
 */
export const NEEDS_CSV_ESCAPE = new RegExp(`^'*${FORMULA_START}`);

const ESCAPED_TEXT = new RegExp(`^'+${FORMULA_START}`);

/** A text cell of a workbook is never evaluated, so only lookalikes are escaped. */
export function escapeWorkbookText(text) {
  return ESCAPED_TEXT.test(text) ? `'${text}` : text;
}

export function removeFormulaEscape(text) {
  return ESCAPED_TEXT.test(text) ? text.slice(1) : text;
}
