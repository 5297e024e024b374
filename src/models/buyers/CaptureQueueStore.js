import {flow, getEnv, getParent, types} from 'mobx-state-tree';

import {coalesceCalls} from '../../utils/coalesceCalls';

const REJECTION_STATUSES = [400, 404, 409];
const SUBMIT_TIMEOUT_MS = 3000;

/** A rejection is final. Any other failure leaves the capture pending. */
function isRejection(error) {
  return (
    REJECTION_STATUSES.includes(error.status) || error.code === 'forbidden'
  );
}

/**
 * The user's location captures that the server has not stored. A capture is
 * written to the phone before it is sent, so no failure or restart loses it.
 */
export const CaptureQueueStore = types
  .model('CaptureQueueStore', {captures: types.frozen([])})
  .views(self => ({
    get pendingCaptures() {
      return self.captures.filter(capture => capture.rejectionCode === null);
    },

    get rejectedCaptures() {
      return self.captures.filter(capture => capture.rejectionCode !== null);
    },

    findPendingLocation(buyerId) {
      return self.pendingCaptures.find(capture => capture.buyerId === buyerId)
        ?.location;
    },
  }))
  .actions(self => {
    const {adapters, api, captureQueue} = getEnv(self);
    const session = getParent(self);

    async function sendCapture({id, buyerId, location}) {
      const sentAt = new Date(adapters.clock.now()).toISOString();
      try {
        await api.buyers.saveLocation(buyerId, {...location, sentAt});
        await captureQueue.deleteCapture(id);
        session.handleWrite(['buyers', 'orders', 'routes']);
      } catch (error) {
        if (isRejection(error)) {
          await captureQueue.rejectCapture(id, error.code);
        } else {
          session.sync.scheduleRetry();
        }
      }
    }

    function waitWithTimeout(promise) {
      let timerId;
      const timeout = new Promise(resolve => {
        timerId = adapters.clock.setTimeout(resolve, SUBMIT_TIMEOUT_MS);
      });
      return Promise.race([promise, timeout]).finally(() =>
        adapters.clock.clearTimeout(timerId),
      );
    }

    return {
      loadCaptures: flow(function* () {
        if (session.user) {
          self.captures = yield captureQueue.listCaptures(session.user.id);
        }
      }),

      sendPendingCaptures: coalesceCalls(async () => {
        await self.loadCaptures();
        for (const capture of self.pendingCaptures) {
          if (!session.isOffline) {
            await sendCapture(capture);
            await self.loadCaptures();
          }
        }
      }),

      /**
       * Queues a capture and tries to send it. On a slow connection it resolves
       * after `SUBMIT_TIMEOUT_MS`, while the sending continues.
       *
       * @returns {Promise<'stored' | 'pending' | 'rejected'>}
       */
      async submitCapture(buyer, location) {
        const id = await captureQueue.addCapture({
          userId: session.user.id,
          buyerId: buyer.id,
          buyerName: buyer.name,
          location,
        });
        await self.loadCaptures();
        await waitWithTimeout(self.sendPendingCaptures());

        const capture = self.captures.find(queued => queued.id === id);
        if (!capture) {
          return 'stored';
        }
        return capture.rejectionCode === null ? 'pending' : 'rejected';
      },

      async dismissCapture(id) {
        await captureQueue.deleteCapture(id);
        await self.loadCaptures();
      },

      async deleteCaptures() {
        if (session.user) {
          await captureQueue.deleteUserCaptures(session.user.id);
        }
      },
    };
  });
