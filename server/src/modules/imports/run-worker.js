import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import pLimit from 'p-limit';

// One worker at a time, so that its heap limit also bounds the process.
const enqueue = pLimit(1);

/** Whether `runWorker` rejected because the worker exceeded one of its limits. */
export function isWorkerLimitError(error) {
  return ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'].includes(error.code);
}

/**
 * Runs a script in a new thread and resolves with the one message that it posts.
 * The thread then ends, which frees the libraries and the memory that it used.
 */
export function runWorker(scriptUrl, workerData, {heapLimitMb, timeoutMs}) {
  return enqueue(async () => {
    const worker = new Worker(scriptUrl, {
      workerData,
      resourceLimits: {
        maxOldGenerationSizeMb: heapLimitMb,
        maxYoungGenerationSizeMb: 4,
      },
    });
    try {
      const signal = AbortSignal.timeout(timeoutMs);
      const [message] = await once(worker, 'message', {signal});
      return message;
    } finally {
      await worker.terminate();
    }
  });
}
