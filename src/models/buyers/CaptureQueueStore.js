import {flow, getEnv, getParent, types} from 'mobx-state-tree';

import {coalesceCalls} from '../../utils/coalesceCalls';

const REJECTION_STATUSES = [400, 404, 409];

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
          }
        }
        await self.loadCaptures();
      }),

      /**
       * Queues a capture and tries to send it. Resolves with the capture if it is
       * still pending or was rejected, and with undefined once the server stored it.
       */
      async submitCapture(buyer, location) {
        const id = await captureQueue.addCapture({
          userId: session.user.id,
          buyerId: buyer.id,
          buyerName: buyer.name,
          location,
        });
        await self.sendPendingCaptures();
        return self.captures.find(capture => capture.id === id);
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
