import {Readable} from 'node:stream';
import {NEEDS_CSV_ESCAPE} from '../imports/formula-escape.js';
import {iteratePages} from './sources.js';

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

function formatCents(cents) {
  const digits = String(cents).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

async function* generateCsv(source) {
  const {default: Papa} = await import('papaparse');
  const formatRows = rows =>
    `${Papa.unparse(rows, {quotes: true, escapeFormulae: NEEDS_CSV_ESCAPE})}\r\n`;
  const formatValue = (value, index) =>
    source.columns[index].type === 'price' ? formatCents(value) : value;

  yield BYTE_ORDER_MARK + formatRows([source.columns.map(({label}) => label)]);
  for await (const rows of iteratePages(source)) {
    yield formatRows(rows.map(row => row.map(formatValue)));
  }
}

/** The next page is read only once the client has taken the previous one. */
export function createCsvStream(source) {
  return Readable.from(generateCsv(source), {objectMode: false});
}
