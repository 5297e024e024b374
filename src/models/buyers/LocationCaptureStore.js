import {getEnv, types} from 'mobx-state-tree';

import {isAccuracySufficient} from '../../utils/locationAccuracy';

const WATCH_DURATION_MS = 30000;
const MAX_FIX_AGE_MS = 5000;

const WAITING_STATUSES = ['requestingAccess', 'searching'];
const BLOCKED_STATUSES = ['denied', 'approximate', 'serviceDisabled'];

/**
 * One attempt to read the phone's position. It keeps the most accurate fix of a
 * 30 s watch, which runs only between `open` and `close` and in the foreground.
 */
export const LocationCaptureStore = types
  .model('LocationCaptureStore', {
    status: types.optional(
      types.enumeration([
        ...WAITING_STATUSES,
        ...BLOCKED_STATUSES,
        'timedOut',
        'unavailable',
      ]),
      'requestingAccess',
    ),
    /** The best fix so far, with the field names of the location endpoint. */
    location: types.frozen(null),
  })
  .views(self => ({
    get canSave() {
      return isAccuracySufficient(self.location?.locationAccuracyM);
    },

    get isBlockedBySettings() {
      return !self.canSave && BLOCKED_STATUSES.includes(self.status);
    },

    get isAwaitingFirstFix() {
      return !self.location && WAITING_STATUSES.includes(self.status);
    },
  }))
  .actions(self => {
    const {appStateMonitor, clock, locationProvider} = getEnv(self).adapters;
    let isForeground = true;
    let unsubscribeFromAppState = null;
    let releaseWatch = null;
    let pendingAccess = null;

    function stopWatch() {
      releaseWatch?.();
      releaseWatch = null;
    }

    function startWatch() {
      const startedAtMs = clock.now();
      const unwatchPosition = locationProvider.watchPosition({
        onFix: fix => self.receiveFix(fix, startedAtMs),
        onError: self.endWatch,
      });
      const timerId = clock.setTimeout(
        () => self.endWatch('timedOut'),
        WATCH_DURATION_MS,
      );
      releaseWatch = () => {
        unwatchPosition();
        clock.clearTimeout(timerId);
      };
    }

    /** An answer that arrives after `close` or after a later attempt is ignored. */
    async function startAttempt(accessReading) {
      stopWatch();
      self.location = null;
      pendingAccess = accessReading;
      const access = await accessReading.catch(() => 'unavailable');
      if (pendingAccess === accessReading) {
        pendingAccess = null;
        self.applyAccess(access);
      }
    }

    return {
      open() {
        isForeground = true;
        unsubscribeFromAppState = appStateMonitor.subscribe(self.setForeground);
        self.status = 'requestingAccess';
        return self.retry();
      },

      close() {
        unsubscribeFromAppState();
        pendingAccess = null;
        stopWatch();
      },

      retry: () => startAttempt(locationProvider.requestAccess()),

      /** The user may have walked on or changed a setting, so a return starts over. */
      setForeground(value) {
        isForeground = value;
        if (!isForeground) {
          stopWatch();
        } else if (!pendingAccess) {
          // Android's permission prompt backgrounds the app; prompting here would loop.
          startAttempt(locationProvider.checkAccess());
        }
      },

      applyAccess(access) {
        self.status = access === 'granted' ? 'searching' : access;
        if (access === 'granted' && isForeground) {
          startWatch();
        }
      },

      receiveFix({lat, lng, accuracyM, timestampMs}, startedAtMs) {
        const isFresh = timestampMs >= startedAtMs - MAX_FIX_AGE_MS;
        const bestAccuracyM = self.location?.locationAccuracyM ?? Infinity;
        if (isFresh && accuracyM > 0 && accuracyM <= bestAccuracyM) {
          self.location = {
            lat,
            lng,
            locationAccuracyM: accuracyM,
            // The server subtracts this from `sentAt`, so both use the same clock.
            locationCapturedAt: new Date(clock.now()).toISOString(),
          };
        }
      },

      endWatch(status) {
        stopWatch();
        self.status = status;
      },
    };
  });
