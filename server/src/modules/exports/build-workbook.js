import {ApiError} from '../../errors.js';
import {SPREADSHEET_LIMITS} from '../imports/limits.js';
import {isWorkerLimitError, runWorker} from '../imports/run-worker.js';
import {iteratePages} from './sources.js';

const WORKER_URL = new URL('./workbook-worker.js', import.meta.url);
const WORKER_LIMITS = {heapLimitMb: 768, timeoutMs: 120_000};

function createTooLargeError(rowCount) {
  const limit = SPREADSHEET_LIMITS.rowCount;
  return new ApiError(
    400,
    'xlsx_too_large',
    `${rowCount} rows are too much for format xlsx, which holds at most ${limit}; use format csv`,
    {rowCount, limit},
  );
}

/** Resolves with the bytes of an XLSX file, which a worker builds in memory. */
export async function buildWorkbook(source) {
  const rowCount = await source.countRows();
  if (rowCount > SPREADSHEET_LIMITS.rowCount) {
    throw createTooLargeError(rowCount);
  }
  // JSON text is smaller than the rows, and is copied to the worker much faster.
  const rowBatches = [];
  for await (const rows of iteratePages(source)) {
    rowBatches.push(JSON.stringify(rows));
  }
  const workerData = {columns: source.columns, rowBatches};
  const bytes = await runWorker(WORKER_URL, workerData, WORKER_LIMITS).catch(
    error => {
      throw isWorkerLimitError(error) ? createTooLargeError(rowCount) : error;
    },
  );
  return Buffer.from(bytes);
}
