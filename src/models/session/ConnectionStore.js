import {when} from 'mobx';
import {flow, getEnv, types} from 'mobx-state-tree';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30000;

/** The app is offline only while the server's health endpoint fails. */
export const ConnectionStore = types
  .model('ConnectionStore', {isOffline: false, isProbing: false})
  .actions(self => {
    const {publicApi, adapters} = getEnv(self);
    let retryDelayMs = FIRST_RETRY_DELAY_MS;
    let retryTimer = null;
    let isStopped = false;

    function scheduleRetry() {
      retryTimer = adapters.clock.setTimeout(self.probeServer, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }

    return {
      probeServer: flow(function* () {
        if (self.isProbing || isStopped) {
          return;
        }
        adapters.clock.clearTimeout(retryTimer);
        self.isProbing = true;
        try {
          yield publicApi.auth.checkHealth();
          self.isOffline = false;
          retryDelayMs = FIRST_RETRY_DELAY_MS;
        } catch {
          self.isOffline = true;
          if (!isStopped) {
            scheduleRetry();
          }
        }
        self.isProbing = false;
      }),

      /** A probe that is already running may have used the previous network. */
      async handleNetworkChange() {
        await when(() => !self.isProbing);
        await self.probeServer();
      },

      stop() {
        isStopped = true;
        adapters.clock.clearTimeout(retryTimer);
      },
    };
  });
