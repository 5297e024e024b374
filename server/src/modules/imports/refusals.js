import {ApiError} from '../../errors.js';
import {SPREADSHEET_LIMITS} from './limits.js';

const formatMegabytes = byteCount => `${byteCount / 1024 / 1024} MB`;

// The app shows these messages to users.
const REFUSALS = {
  empty: () => [400, 'The file has no rows below its column names.'],
  not_spreadsheet: () => [
    400,
    'The file is not a spreadsheet, or it is damaged. Save it as XLSX or CSV UTF-8.',
  ],
  legacy_workbook: () => [
    400,
    'The file is in an old Office format or has a password. Save it as XLSX or CSV, without a password.',
  ],
  unbalanced_quote: ({rowNumber}) => [
    400,
    `Row ${rowNumber} has a quotation mark that does not enclose a whole value. Correct it, or save the file as XLSX.`,
  ],
  ambiguous_sheet: ({sheetNames: [firstName, secondName]}) => [
    400,
    `The sheets “${firstName}” and “${secondName}” both hold such a list. Save each one as a file of its own.`,
  ],
  too_many_bytes: () => [
    413,
    `The file is larger than ${formatMegabytes(SPREADSHEET_LIMITS.fileBytes)}. Split it into smaller files.`,
  ],
  too_many_rows: () => [
    413,
    `The file has more than ${SPREADSHEET_LIMITS.rowCount.toLocaleString('en-US')} rows. Split it into smaller files.`,
  ],
  too_many_columns: () => [
    413,
    `The file has more than ${SPREADSHEET_LIMITS.columnCount} columns. Remove the ones you don’t need.`,
  ],
  unpacks_too_large: () => [
    413,
    `The workbook unpacks to more than ${formatMegabytes(SPREADSHEET_LIMITS.unpackedBytes)}. Copy the list into a new workbook, or save it as CSV.`,
  ],
  too_complex: () => [
    413,
    'The file takes too much time or memory to read. Copy the list into a new workbook, or split it.',
  ],
};

export const REFUSAL_CODE = 'file_refused';

/** Creates the error for a file of which no row can be imported. */
export function createRefusal(reason, details = {}) {
  const [statusCode, message] = REFUSALS[reason](details);
  return new ApiError(statusCode, REFUSAL_CODE, message, {reason, ...details});
}
