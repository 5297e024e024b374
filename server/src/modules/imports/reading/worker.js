import {parentPort, workerData} from 'node:worker_threads';
import {REFUSAL_CODE} from '../refusals.js';
import {readFile} from './read-file.js';

try {
  const table = await readFile(workerData);
  const transferList = table.rowBatches.map(batch => batch.buffer);
  parentPort.postMessage({table}, transferList);
} catch (error) {
  if (error.code !== REFUSAL_CODE) {
    throw error;
  }
  // An error loses its class on the way to the main thread.
  parentPort.postMessage({refusal: error.details});
}
