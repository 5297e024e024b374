import {Piscina} from 'piscina';
import {ApiError} from '../../errors.js';

const THREAD_COUNT = 2;
const MAX_QUEUE_SIZE = 4;
const IDLE_TIMEOUT_MS = 1000;

/** Runs `optimizeFleet` in worker threads, which exist only while there is work. */
export function createFleetPool() {
  const pool = new Piscina({
    filename: new URL('./fleet-worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  // Piscina's `queueSize` is too low while the second worker starts.
  let unfinishedTaskCount = 0;

  async function runTask(task) {
    unfinishedTaskCount++;
    try {
      return await pool.run(task);
    } finally {
      unfinishedTaskCount--;
    }
  }

  /** Returns the promise of the `routes`, and `cancel`, which ends the search early. */
  function startTask(fleetRequest, searchOptions) {
    if (unfinishedTaskCount >= THREAD_COUNT + MAX_QUEUE_SIZE) {
      throw new ApiError(
        503,
        'optimizer_busy',
        `The queue of ${MAX_QUEUE_SIZE} fleet optimizations is full`,
      );
    }
    // Piscina's `signal` option terminates the worker, and with minThreads 0 it
    // starts no replacement for the queued tasks. The search polls a flag instead.
    const cancellationFlag = new Uint8Array(new SharedArrayBuffer(1));
    return {
      routes: runTask({fleetRequest, searchOptions, cancellationFlag}),
      cancel: () => Atomics.store(cancellationFlag, 0, 1),
    };
  }

  return {startTask, close: () => pool.close()};
}
