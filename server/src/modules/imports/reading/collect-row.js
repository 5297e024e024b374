import {SPREADSHEET_LIMITS} from '../limits.js';
import {createRefusal} from '../refusals.js';
import {HEADER_SEARCH_ROW_COUNT} from './match-headers.js';
import {getCellText} from './parse-cell.js';

// Formatting a number only to find that it is not empty is slow.
function hasValue(cell) {
  return typeof cell === 'number' || getCellText(cell) !== '';
}

/** The number of cells up to and including the last one that has a value. */
export function countUsedCells(cells) {
  return cells.findLastIndex(hasValue) + 1;
}

/** Appends `row` to `rows` unless it is empty. Stops a file that is far too long. */
export function collectRow(rows, row) {
  if (countUsedCells(row.cells) > 0) {
    rows.push(row);
  }
  if (rows.length > SPREADSHEET_LIMITS.rowCount + HEADER_SEARCH_ROW_COUNT) {
    throw createRefusal('too_many_rows');
  }
}
