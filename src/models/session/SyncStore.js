import {flow, getEnv, getParent, types} from 'mobx-state-tree';

import {coalesceCalls} from '../../utils/coalesceCalls';

const LAST_SYNC_KEY = 'lastSyncedAt';
const MAX_SYNC_AGE_MS = 5 * 60 * 1000;
const RETRY_DELAY_MS = 30000;

/** Keeps the offline set current: the profile, then queued captures, then records. */
export const SyncStore = types
  .model('SyncStore', {lastSyncedAt: types.maybeNull(types.number)})
  .volatile(() => ({error: null}))
  .actions(self => {
    const {adapters, cache, createPullers} = getEnv(self);
    const session = getParent(self);
    const pullers = createPullers(() => ({
      user: session.user,
      today: session.getToday(),
    }));
    let retryTimer = null;

    function scheduleRetry() {
      adapters.clock.clearTimeout(retryTimer);
      // Offline, the reconnection starts the next sync.
      if (session.isActive && !session.connection.isOffline) {
        retryTimer = adapters.clock.setTimeout(
          self.synchronize,
          RETRY_DELAY_MS,
        );
      }
    }

    return {
      restoreFromCache: flow(function* () {
        self.lastSyncedAt = yield cache.readValue(LAST_SYNC_KEY);
      }),

      runSync: flow(function* () {
        adapters.clock.clearTimeout(retryTimer);
        self.error = null;
        try {
          yield session.reloadProfile();
          if (session.user.mustChangePassword) {
            return;
          }
          yield session.captures.sendPendingCaptures();
          yield Promise.all(Object.values(pullers).map(pull => pull()));
          self.lastSyncedAt = adapters.clock.now();
          yield session.writeCachedValue(LAST_SYNC_KEY, self.lastSyncedAt);
        } catch (error) {
          self.error = error;
        }
        if (self.error || session.captures.pendingCaptures.length > 0) {
          scheduleRetry();
        }
      }),

      /** Never rejects; a failure is kept in `error` and retried. */
      synchronize: coalesceCalls(() => self.runSync()),

      synchronizeIfStale() {
        if (adapters.clock.now() - self.lastSyncedAt > MAX_SYNC_AGE_MS) {
          self.synchronize();
        }
      },

      /** @param {('buyers' | 'products' | 'orders' | 'routes')[]} resourceNames */
      pullResources(resourceNames) {
        return Promise.all(resourceNames.map(name => pullers[name]())).catch(
          scheduleRetry,
        );
      },

      scheduleRetry,

      stop() {
        adapters.clock.clearTimeout(retryTimer);
      },
    };
  });
