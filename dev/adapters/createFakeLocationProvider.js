export const DEMO_TOWN_CENTER = {lat: 37.77, lng: -122.42};

const WATCH_ERROR_BY_ACCESS = {
  undetermined: 'denied',
  denied: 'denied',
  serviceDisabled: 'serviceDisabled',
};

export function createFakeLocationProvider({clock}) {
  const watchers = new Set();
  const pendingRequests = [];
  const openedSettings = [];
  let access = 'granted';

  return {
    async requestAccess() {
      if (access === 'undetermined') {
        await new Promise(resolve => pendingRequests.push(resolve));
      }
      return access;
    },
    checkAccess: async () => (access === 'undetermined' ? 'denied' : access),
    watchPosition({onFix, onError}) {
      const watcher = {onFix, onError};
      const errorCode = WATCH_ERROR_BY_ACCESS[access];
      watchers.add(watcher);
      if (errorCode) {
        // A native module never calls back before `watchPosition` returns.
        queueMicrotask(() => watchers.has(watcher) && onError(errorCode));
      }
      return () => {
        watchers.delete(watcher);
      };
    },
    async openAppSettings() {
      openedSettings.push('app');
    },
    async openLocationSettings() {
      openedSettings.push('location');
    },

    openedSettings,
    get activeWatchCount() {
      return watchers.size;
    },
    /**
     * `value` is a result of `requestAccess`, or 'undetermined', which keeps
     * requests pending like an unanswered prompt until another value is set.
     */
    setAccess(value) {
      access = value;
      if (access !== 'undetermined') {
        pendingRequests.splice(0).forEach(resolve => resolve());
      }
    },
    /** `overrides` replace fields of a fresh 8 m fix at `DEMO_TOWN_CENTER`. */
    emitFix(overrides) {
      const fix = {
        ...DEMO_TOWN_CENTER,
        accuracyM: 8,
        timestampMs: clock.now(),
        ...overrides,
      };
      [...watchers].forEach(({onFix}) => onFix(fix));
    },
    emitError(errorCode) {
      [...watchers].forEach(({onError}) => onError(errorCode));
    },
  };
}
