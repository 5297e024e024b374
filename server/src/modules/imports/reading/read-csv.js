import Papa from 'papaparse';
import {DEFAULT_CODE_PAGE} from '../encodings.js';
import {createRefusal} from '../refusals.js';
import {collectRow} from './collect-row.js';
import {decodeText} from './decode-text.js';
import {findEncodingSample} from './find-encoding-sample.js';
import {findHeaderRow, HEADER_SEARCH_ROW_COUNT} from './match-headers.js';

// PDF, HTML, XML, JSON and RTF, or a run of control characters, as binary files have.
const OTHER_FORMAT =
  // eslint-disable-next-line no-control-regex
  /^\s*(%PDF|<[!?a-z]|{|\[\s*[{["])|^(.{0,50}[\0-\x08]){3}/is;
// Some programs write ="0042" to keep the zeros.
const TEXT_FORMULA = /^\s*="([^"]*)"\s*$/;
const MAX_HEADER_LINE_LENGTH = 10_000;
// Empty rows do not count toward the limit, but no spreadsheet has more than this.
const MAX_SHEET_ROW_COUNT = 2 ** 20;

/** Papa reads it from the header: titles and decimal commas would mislead it. */
function detectDelimiter(text, fields) {
  const lineResults = text
    .trimStart()
    .split(/\n+/, HEADER_SEARCH_ROW_COUNT)
    .map(line => Papa.parse(line.slice(0, MAX_HEADER_LINE_LENGTH)));
  const cellRows = lineResults.map(result => result.data[0] ?? []);
  return lineResults[findHeaderRow(cellRows, fields).index].meta.delimiter;
}

/** Papa takes a quote for text when a space precedes it, as in `a, "b, c"`. */
function trimQuotedValues(text, delimiter) {
  const paddedValue = new RegExp(
    `(^|[${delimiter}])[ \u00a0]*("[^"]*(?:""[^"]*){0,2000}")[ \u00a0]*(?=[${delimiter}]|$)`,
    'gm',
  );
  return text.replace(paddedValue, '$1$2');
}

function parseRows(text, fields) {
  if (OTHER_FORMAT.test(text)) {
    throw createRefusal('not_spreadsheet');
  }
  const delimiter = detectDelimiter(text, fields);
  const rows = [];
  let rowNumber = 0;
  Papa.parse(trimQuotedValues(text, delimiter), {
    delimiter,
    newline: '\n',
    step({data, errors}) {
      rowNumber++;
      if (rowNumber > MAX_SHEET_ROW_COUNT) {
        throw createRefusal('too_many_rows');
      }
      if (errors.length > 0) {
        throw createRefusal('unbalanced_quote', {rowNumber});
      }
      const cells = data.map(cell => cell.replace(TEXT_FORMULA, '$1'));
      collectRow(rows, {rowNumber, cells});
    },
  });
  return rows;
}

/**
 * Reads the file as one sheet. `encodingCheck` is set when `assignedEncoding`
 * or DEFAULT_CODE_PAGE decoded non-ASCII text, so that the user can confirm it.
 *
 * @returns {{sheets: {name: null, rows: object[]}[], encodingCheck: object | null}}
 */
export function readSheets(bytes, {fields, assignedEncoding}) {
  const {text, encoding} = decodeText(bytes, assignedEncoding);
  const rows = parseRows(text.replace(/\r\r?\n|\r/g, '\n'), fields);
  const isUncertain = assignedEncoding || encoding === DEFAULT_CODE_PAGE;
  const sampleText = isUncertain && findEncodingSample(rows);
  return {
    sheets: [{name: null, rows}],
    encodingCheck: sampleText ? {encoding, sampleText} : null,
  };
}
