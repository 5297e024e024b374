import {parentPort, workerData} from 'node:worker_threads';
import {REFUSAL_CODE} from '../refusals.js';
import {readFile} from './read-file.js';

try {
  parentPort.postMessage({table: await readFile(workerData)});
} catch (error) {
  if (error.code !== REFUSAL_CODE) {
    throw error;
  }
  // An error loses its class on the way to the main thread.
  parentPort.postMessage({refusal: error.details});
}
