import isEqual from 'lodash/isEqual';
import {reaction} from 'mobx';
import {flow, getEnv, types} from 'mobx-state-tree';

import {getCalendarDateInZone} from '../../utils/calendarDates';
import {coalesceCalls} from '../../utils/coalesceCalls';
import {CaptureQueueStore} from '../buyers/CaptureQueueStore';
import {ConnectionStore} from './ConnectionStore';
import {SyncStore} from './SyncStore';

const PROFILE_KEY = 'profile';

/** Everything that belongs to the signed-in user. */
export const SessionStore = types
  .model('SessionStore', {
    /** Null until the cache or the server supplies the profile. */
    user: types.frozen(null),
    /** Null while `user` is, and while the password is a temporary one. */
    settings: types.frozen(null),
    connection: types.optional(ConnectionStore, {}),
    sync: types.optional(SyncStore, {}),
    captures: types.optional(CaptureQueueStore, {}),
    /** Incremented whenever the data on screen may be out of date. */
    dataVersion: 0,
    isActive: true,
  })
  .views(self => ({
    get isAdmin() {
      return self.user.role === 'admin';
    },

    get isOffline() {
      return self.connection.isOffline;
    },

    hasPermission(key) {
      return self.user.permissions.includes(key);
    },

    /** Today's date in the organization's time zone. */
    getToday() {
      const {clock} = getEnv(self).adapters;
      return getCalendarDateInZone(clock.now(), self.settings.timeZone);
    },
  }))
  .actions(self => {
    const {adapters, api, cache, abortReads, closeHttpClient} = getEnv(self);
    let subscriptions = [];

    function handleAppStateChange(isForeground) {
      if (isForeground) {
        self.invalidateData();
        self.sync.synchronizeIfStale();
      }
    }

    return {
      restoreFromCache: flow(function* () {
        Object.assign(self, yield cache.readValue(PROFILE_KEY));
        yield Promise.all([
          self.sync.restoreFromCache(),
          self.captures.loadCaptures(),
        ]);
      }),

      start() {
        cache.setRebuildListener(self.sync.synchronize);
        subscriptions = [
          adapters.connectivityMonitor.subscribe(
            self.connection.handleNetworkChange,
          ),
          adapters.appStateMonitor.subscribe(handleAppStateChange),
          reaction(
            () => self.isOffline,
            isOffline => !isOffline && self.sync.synchronize(),
          ),
        ];
        self.sync.synchronize();
      },

      stop() {
        self.isActive = false;
        closeHttpClient();
        subscriptions.forEach(unsubscribe => unsubscribe());
        self.connection.stop();
        self.sync.stop();
      },

      /** Writes nothing once the session has ended, when the cache may be another user's. */
      async writeCachedValue(key, value) {
        if (self.isActive) {
          await cache.writeValue(key, value);
        }
      },

      loadProfile: flow(function* () {
        const user = yield api.auth.getSignedInUser();
        const settings = user.mustChangePassword
          ? null
          : yield api.settings.getSettings();
        const havePermissionsChanged =
          self.user !== null &&
          !isEqual(self.user.permissions, user.permissions);

        self.user = user;
        self.settings = settings;
        if (havePermissionsChanged) {
          // A read that was allowed when it started must not refill the cache.
          abortReads();
          self.invalidateData();
          yield cache.deleteRecords();
        }
        yield self.writeCachedValue(PROFILE_KEY, {user, settings});
      }),

      /** The sync caches `settings`, and supersedes a profile read still in flight. */
      replaceSettings(settings) {
        self.settings = settings;
        self.sync.synchronize();
      },

      /** Loads never overlap, so an older profile cannot replace a newer one. */
      reloadProfile: coalesceCalls(() => self.loadProfile()),

      /**
       * Applies a change of the user's own account without waiting for a running
       * sync, then syncs. Rejects when the profile cannot be loaded.
       */
      async refreshAccount() {
        try {
          await self.reloadProfile();
        } finally {
          self.sync.synchronize();
        }
      },

      invalidateData() {
        self.dataVersion += 1;
      },

      /** Reloads the visible screen, and pulls `resourceNames` into the cache. */
      handleWrite(resourceNames) {
        self.invalidateData();
        self.sync.pullResources(resourceNames);
      },
    };
  });
