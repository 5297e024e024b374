import assert from 'node:assert/strict';
import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const MAX_POLL_COUNT = 3000;

/** Resolves once `isMet()` resolves with true, or fails with `failureMessage`. */
export async function waitUntil(isMet, failureMessage) {
  for (let pollIndex = 0; pollIndex < MAX_POLL_COUNT; pollIndex++) {
    if (await isMet()) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  assert.fail(failureMessage);
}
