import {setImmediate} from 'node:timers/promises';
import {BATCH_SIZE} from './limits.js';

export function* splitIntoBatches(items) {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    yield items.slice(index, index + BATCH_SIZE);
  }
}

/** Calls `visitItem` for each item, and lets other requests run between batches. */
export async function forEachInBatches(items, visitItem) {
  for (const batch of splitIntoBatches(items)) {
    batch.forEach(item => visitItem(item));
    await setImmediate();
  }
}
