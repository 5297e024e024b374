import {removeFormulaEscape} from '../formula-escape.js';
import {normalizeText} from '../normalize-text.js';
import {parsePriceCents} from './parse-price-cents.js';

// Spreadsheet programs keep 15 significant digits; the rest is binary noise.
const SIGNIFICANT_DIGIT_COUNT = 15;
// Past every field's limit, so cutting here bounds the work and hides no problem.
const MAX_CELL_LENGTH = 5000;
const MAX_QUOTED_LENGTH = 40;
const TEXT_TYPES = ['code', 'text'];
const REPLACEMENT_CHARACTER = '\ufffd';
const FORMULA_ERROR = /^#(N\/A|(REF|VALUE|DIV\/0|NUM|NULL|SPILL)!|NAME\?)$/;
const ROUNDED_NUMBER = /^\d([.,]\d+)?e\+\d+$/i;
const DECIMAL_DEGREES = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const PRICE_PROBLEMS = {
  ambiguous: 'is ambiguous. Write it with two decimals, like 1250.00 or 1.25',
  empty: 'has no amount',
  invalid: 'is not an amount like 4.35',
  negative: 'is negative',
  too_large: 'is more than 999,999.99',
  too_many_decimals: 'has more than two decimals',
};

/** Returns a cell of either format as trimmed text; an empty cell gives ''. */
export function getCellText(cell) {
  if (typeof cell === 'number') {
    return String(Number(cell.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  }
  if (cell instanceof Date) {
    return cell.toJSON()?.slice(0, 10) ?? '';
  }
  const text = normalizeText(removeFormulaEscape(String(cell ?? '').trim()));
  return text.slice(0, MAX_CELL_LENGTH);
}

export function shortenText(text) {
  const characters = [...text.slice(0, 2 * MAX_QUOTED_LENGTH + 2)];
  return characters.length > MAX_QUOTED_LENGTH
    ? `${characters.slice(0, MAX_QUOTED_LENGTH).join('')}…`
    : text;
}

function parseCode(text, cell) {
  const hasLostDigits =
    ROUNDED_NUMBER.test(text) ||
    (typeof cell === 'number' && cell >= 10 ** SIGNIFICANT_DIGIT_COUNT);
  return hasLostDigits
    ? {problem: 'lost digits in the spreadsheet. Format the column as text'}
    : {value: text};
}

function parseCoordinate(text) {
  // No coordinate reaches 1,000, so a comma can only be a decimal one.
  const degrees = text.replace(/\s*°$/, '').replace('−', '-').replace(',', '.');
  return DECIMAL_DEGREES.test(degrees) && Number.isFinite(Number(degrees))
    ? {value: Number(degrees)}
    : {problem: 'is not in decimal degrees, like 42.3601'};
}

function parsePrice(text, cell) {
  const {cents, error} = parsePriceCents(text);
  if (!error) {
    return {value: cents};
  }
  // The point of a numeric cell is always a decimal one.
  const hasThreeDecimals = error === 'ambiguous' && typeof cell === 'number';
  return {
    problem: PRICE_PROBLEMS[hasThreeDecimals ? 'too_many_decimals' : error],
  };
}

const PARSERS = {
  code: parseCode,
  coordinate: parseCoordinate,
  price: parsePrice,
  text: text => ({value: text}),
  uuid: text =>
    UUID.test(text)
      ? {value: text.toLowerCase()}
      : {problem: 'is not one that Cratelane exported'},
};

function parseText(text, cell, type) {
  if (cell instanceof Date) {
    return {problem: 'was saved as a date. Format the column as text'};
  }
  if (FORMULA_ERROR.test(text)) {
    return {problem: 'is a formula error'};
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    return {problem: 'has a damaged character'};
  }
  return PARSERS[type](text, cell);
}

/**
 * Converts a cell to the value of a field; an empty cell gives null. Suspect text
 * has both a `value` and a `message`, because it may be what is already stored.
 *
 * @returns {{value?: string | number | null, message?: string}}
 */
export function parseCell(cell, {label, type}) {
  const text = getCellText(cell);
  if (text === '') {
    return {value: null};
  }
  const {value, problem} = parseText(text, cell, type);
  if (!problem) {
    return {value};
  }
  const message = `${label} “${shortenText(text)}” ${problem}`;
  return TEXT_TYPES.includes(type) ? {value: text, message} : {message};
}
