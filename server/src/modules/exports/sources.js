import {createValidationError} from '../../errors.js';
import {findSettings} from '../settings/repository.js';
import {EXPORT_COLUMNS} from './columns.js';
import {
  countDeliveredLines,
  countRecords,
  findOrderNumberBounds,
  listDeliveredLines,
  listRecordPage,
  summarizeDeliveries,
} from './repository.js';

/**
 * What an export writes, in either format.
 *
 * @typedef {object} ExportSource
 * @property {string} name The file name without its extension.
 * @property {import('./columns.js').ExportColumn[]} columns
 * @property {() => Promise<number>} countRows
 * @property {(lastRow?: object) => Promise<object[]>} listPage Empty after the last row.
 */

/** @returns {ExportSource} */
export function createRecordSource({database}, resource) {
  return {
    name: resource,
    columns: EXPORT_COLUMNS[resource],
    countRows: () => countRecords(database, resource),
    listPage: lastRecord => listRecordPage(database, resource, lastRecord),
  };
}

async function resolveRange(database, {startDate, endDate}) {
  if (endDate < startDate) {
    throw createValidationError({endDate: 'must not be before startDate'});
  }
  const {timeZone} = await findSettings(database);
  return {startDate, endDate, timeZone};
}

export async function summarizeOrderExport({database}, query) {
  return summarizeDeliveries(database, await resolveRange(database, query));
}

/** @returns {Promise<ExportSource>} */
export async function createOrderSource({database}, query) {
  const range = await resolveRange(database, query);
  const {firstNumber, lastNumber} = await findOrderNumberBounds(
    database,
    range,
  );
  return {
    name: `delivered-orders-${range.startDate}-to-${range.endDate}`,
    columns: EXPORT_COLUMNS.orders,
    countRows: () => countDeliveredLines(database, range),
    listPage: lastLine =>
      listDeliveredLines(database, range, {
        firstNumber: lastLine ? lastLine.orderNumber + 1 : firstNumber,
        lastNumber,
      }),
  };
}

/** Yields the pages of `source`, each row as an array in column order. */
export async function* iteratePages({columns, listPage}) {
  let rows = await listPage();
  while (rows.length > 0) {
    yield rows.map(row => columns.map(column => row[column.key]));
    rows = await listPage(rows.at(-1));
  }
}
