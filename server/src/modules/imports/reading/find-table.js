import {SPREADSHEET_LIMITS} from '../limits.js';
import {createRefusal} from '../refusals.js';
import {countUsedCells} from './collect-row.js';
import {findHeaderRow} from './match-headers.js';
import {getCellText} from './parse-cell.js';

// A printed report repeats its header on every page.
function isRepeatedHeader(cells, headerTexts) {
  return headerTexts.every((text, index) => getCellText(cells[index]) === text);
}

function splitAtHeader({name, rows}, fields) {
  const {index, matchCount, cellCount} = findHeaderRow(
    rows.map(row => row.cells),
    fields,
  );
  const headerTexts = rows[index].cells.map(getCellText);
  return {
    sheetName: name,
    matchCount,
    cellCount,
    headerRowNumber: rows[index].rowNumber,
    headerTexts,
    rows: rows
      .slice(index + 1)
      .filter(row => !isRepeatedHeader(row.cells, headerTexts)),
  };
}

function chooseTable(tables) {
  const [table, nextTable] = tables
    .filter(({rows}) => rows.length > 0)
    .toSorted(
      (left, right) =>
        right.matchCount - left.matchCount || right.cellCount - left.cellCount,
    );
  if (!table) {
    throw createRefusal('empty');
  }
  if (table.matchCount > 0 && table.matchCount === nextTable?.matchCount) {
    throw createRefusal('ambiguous_sheet', {
      sheetNames: [table.sheetName, nextTable.sheetName],
    });
  }
  return table;
}

/** Drops the empty columns at the right, which spreadsheet programs often save. */
function listHeaderTexts({headerTexts, rows}) {
  const columnCount = rows.reduce(
    (count, row) => Math.max(count, countUsedCells(row.cells)),
    countUsedCells(headerTexts),
  );
  return headerTexts.slice(0, columnCount);
}

/** Finds the sheet and the header row that name the most `fields`, and the rows below. */
export function findTable(sheets, fields) {
  const table = chooseTable(
    sheets
      .filter(sheet => sheet.rows.length > 0)
      .map(sheet => splitAtHeader(sheet, fields)),
  );
  const headerTexts = listHeaderTexts(table);
  if (table.rows.length > SPREADSHEET_LIMITS.rowCount) {
    throw createRefusal('too_many_rows');
  }
  if (headerTexts.length > SPREADSHEET_LIMITS.columnCount) {
    throw createRefusal('too_many_columns');
  }
  return {...table, headerTexts};
}
