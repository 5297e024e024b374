import {parentPort, workerData} from 'node:worker_threads';
import writeExcelFile from 'write-excel-file/node';
import {escapeWorkbookText} from '../imports/formula-escape.js';

// The text format also keeps 0042 and =1+1 as text when the user edits the cell.
function buildTextCell(text) {
  return {value: escapeWorkbookText(text), type: String, format: '@'};
}

const keepValue = value => value;

const COLUMN_TYPES = {
  boolean: {width: 10, buildCell: keepValue},
  code: {width: 18, buildCell: buildTextCell},
  coordinate: {width: 14, buildCell: keepValue},
  date: {
    width: 14,
    buildCell: date => ({value: new Date(date), format: 'yyyy-mm-dd'}),
  },
  integer: {width: 14, buildCell: keepValue},
  price: {
    width: 14,
    buildCell: cents => ({value: cents / 100, format: '#,##0.00'}),
  },
  text: {width: 30, buildCell: buildTextCell},
  uuid: {width: 38, buildCell: buildTextCell},
};

const {columns, rowBatches} = workerData;
const columnTypes = columns.map(({type}) => COLUMN_TYPES[type]);

function buildRow(values) {
  return values.map((value, index) =>
    value === null ? null : columnTypes[index].buildCell(value),
  );
}

const headerRow = columns.map(({label}) => ({
  value: label,
  fontWeight: 'bold',
}));
const rows = rowBatches.flatMap(batch => JSON.parse(batch).map(buildRow));
const workbook = writeExcelFile([headerRow, ...rows], {
  columns: columnTypes.map(({width}) => ({width})),
  stickyRowsCount: 1,
});
parentPort.postMessage(await workbook.toBuffer());
