import {normalizeHeader} from '../fields.js';
import {getCellText} from './parse-cell.js';

/** The header is looked for in this many non-empty rows, below any title. */
export const HEADER_SEARCH_ROW_COUNT = 30;

// A title can hold one column name by chance, as in "Customer: Fernhill".
const MIN_MATCH_COUNT = 2;

/** Returns the field key that each of `cells` names, or null. */
export function matchHeaders(cells, fields) {
  const cellHeaders = cells.map(cell => normalizeHeader(getCellText(cell)));
  const fieldKeys = cells.map(() => null);
  for (const [key, {headers, secondaryHeaders}] of Object.entries(fields)) {
    const matchedHeaders = [headers, secondaryHeaders].find(names =>
      cellHeaders.some(header => names.has(header)),
    );
    cellHeaders.forEach((header, index) => {
      if (matchedHeaders?.has(header)) {
        fieldKeys[index] = key;
      }
    });
  }
  return fieldKeys;
}

function scoreRow(cells, fields) {
  const matchCount = new Set(matchHeaders(cells, fields).filter(Boolean)).size;
  return {
    matchCount: matchCount >= MIN_MATCH_COUNT ? matchCount : 0,
    cellCount: cells.filter(cell => getCellText(cell) !== '').length,
  };
}

/**
 * Finds the first row that names the most fields. Where none does, it is the
 * first of the fullest rows, whose columns the user then assigns.
 *
 * @param {unknown[][]} cellRows At least one row.
 * @returns {{index: number, matchCount: number, cellCount: number}}
 */
export function findHeaderRow(cellRows, fields) {
  const scores = cellRows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((cells, index) => ({index, ...scoreRow(cells, fields)}));
  const scoreKey = scores.some(score => score.matchCount > 0)
    ? 'matchCount'
    : 'cellCount';
  return scores.toSorted((left, right) => right[scoreKey] - left[scoreKey])[0];
}
