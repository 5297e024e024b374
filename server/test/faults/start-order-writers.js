import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {waitUntil} from '../support/wait-until.js';

const WRITER_COUNT = 16;
const RETRY_DELAY_MS = 20;
const RESPONSES_PER_PHASE = 2 * WRITER_COUNT;

/**
 * Starts writers that each create orders one after another, and repeat a request
 * with its idempotency key until it is acknowledged, as the app does.
 */
export function startOrderWriters(testContext, client, order) {
  const acknowledgedOrders = [];
  // An HTTP status, or 'no_response', for every attempt.
  const statuses = [];
  let isStopping = false;

  async function postOrder(idempotencyKey) {
    while (!testContext.signal.aborted) {
      const {status, body} = await client
        .post('/orders', order, {'idempotency-key': idempotencyKey})
        .catch(() => ({status: 'no_response'}));
      statuses.push(status);
      if (status === 201) {
        acknowledgedOrders.push({
          id: body.id,
          orderNumber: body.orderNumber,
          idempotencyKey,
        });
        return;
      }
      await setTimeout(RETRY_DELAY_MS);
    }
  }

  const isRunning = () => !isStopping && !testContext.signal.aborted;
  const writers = Array.from({length: WRITER_COUNT}, async () => {
    while (isRunning()) {
      await postOrder(randomUUID());
    }
  });

  return {
    statuses,

    /** Resolves once the latest attempts have all ended with `status`. */
    waitForStatus(status) {
      const startIndex = statuses.length;
      return waitUntil(
        () =>
          statuses.length >= startIndex + RESPONSES_PER_PHASE &&
          statuses
            .slice(-RESPONSES_PER_PHASE)
            .every(latest => latest === status),
        `The writers did not settle on status ${status}`,
      );
    },

    /** Resolves with the acknowledged orders, by number, once no request is pending. */
    async stop() {
      isStopping = true;
      await Promise.all(writers);
      return acknowledgedOrders.toSorted(
        (a, b) => a.orderNumber - b.orderNumber,
      );
    },
  };
}
