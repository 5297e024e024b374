import {splitIntoBatches} from '../batches.js';
import {RESOURCE_FIELDS} from '../fields.js';
import {createRefusal} from '../refusals.js';
import {countUsedCells} from './collect-row.js';
import {findTable} from './find-table.js';
import {matchHeaders} from './match-headers.js';
import {getCellText, parseCell, shortenText} from './parse-cell.js';

const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** Loads only the libraries of the file's format, since every import starts a worker. */
function loadReader(bytes) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw createRefusal('legacy_workbook');
  }
  return signature === ZIP_SIGNATURE
    ? import('./read-workbook.js')
    : import('./read-csv.js');
}

function describeColumns({headerTexts, rows}, fieldKeys) {
  return headerTexts.map((headerText, index) => {
    const sampleRow = rows.find(row => getCellText(row.cells[index]) !== '');
    return {
      columnName: shortenText(headerText) || `Column ${index + 1}`,
      field: fieldKeys[index] || null,
      sampleValue: shortenText(getCellText(sampleRow?.cells[index])) || null,
    };
  });
}

function parseRow({rowNumber, cells}, columns, fields) {
  const row = {rowNumber, values: {}, problems: []};
  if (countUsedCells(cells) > columns.length) {
    row.problems.push({
      message:
        'The row has more values than there are columns. A comma may be splitting a value',
    });
  }
  columns.forEach(({field}, index) => {
    if (!field) {
      return;
    }
    const {value, message} = parseCell(cells[index], fields[field]);
    row.values[field] = value;
    if (message) {
      row.problems.push({field, message});
    }
  });
  return row;
}

/**
 * Converts a file to rows of `{rowNumber, values, problems}`. They are returned
 * as batches of UTF-8 JSON, because receiving them whole would block the main thread.
 *
 * @param {string[]} [assignedFields] A field key or '' per column; overrides the headers.
 * @param {string} [assignedEncoding] Overrides the detected encoding of a CSV file.
 */
export async function readFile({
  bytes,
  resource,
  assignedFields,
  assignedEncoding,
}) {
  const fields = RESOURCE_FIELDS[resource];
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const {readSheets} = await loadReader(buffer);
  const {sheets, encodingCheck = null} = await readSheets(buffer, {
    fields,
    assignedEncoding,
  });
  const table = findTable(sheets, fields);
  const columns = describeColumns(
    table,
    assignedFields ?? matchHeaders(table.headerTexts, fields),
  );
  return {
    sheetName: sheets.length > 1 ? table.sheetName : null,
    encodingCheck,
    headerRowNumber: table.headerRowNumber,
    columns,
    rowBatches: Array.from(splitIntoBatches(table.rows), batch =>
      new TextEncoder().encode(
        JSON.stringify(batch.map(row => parseRow(row, columns, fields))),
      ),
    ),
  };
}
