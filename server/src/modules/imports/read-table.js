import {setImmediate} from 'node:timers/promises';
import {createValidationError} from '../../errors.js';
import {SPREADSHEET_LIMITS} from './limits.js';
import {createRefusal} from './refusals.js';
import {isWorkerLimitError, runWorker} from './run-worker.js';

const WORKER_URL = new URL('./reading/worker.js', import.meta.url);
const WORKER_LIMITS = {heapLimitMb: 256, timeoutMs: 60_000};

function mapWorkerError(error) {
  throw isWorkerLimitError(error) ? createRefusal('too_complex') : error;
}

/** Reads a CSV or XLSX file in a worker; see `readFile` for the result. */
export async function readTable(
  bytes,
  resource,
  {assignedFields, assignedEncoding},
) {
  if (!bytes?.length) {
    throw createRefusal('empty');
  }
  if (bytes.length > SPREADSHEET_LIMITS.fileBytes) {
    throw createRefusal('too_many_bytes');
  }
  const {table, refusal} = await runWorker(
    WORKER_URL,
    {bytes, resource, assignedFields, assignedEncoding},
    WORKER_LIMITS,
  ).catch(mapWorkerError);
  if (refusal) {
    throw createRefusal(refusal.reason, refusal);
  }

  const {rowBatches, ...layout} = table;
  if (assignedFields && assignedFields.length !== layout.columns.length) {
    throw createValidationError({
      columnFields: `must have ${layout.columns.length} entries, one per column of the file`,
    });
  }
  const rows = [];
  while (rowBatches.length > 0) {
    rows.push(...JSON.parse(new TextDecoder().decode(rowBatches.shift())));
    await setImmediate();
  }
  return {...layout, rows};
}
