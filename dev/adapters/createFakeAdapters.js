import {createFakeAppStateMonitor} from './createFakeAppStateMonitor';
import {createFakeCacheDatabase} from './createFakeCacheDatabase';
import {createFakeClock} from './createFakeClock';
import {createFakeColorSchemeProvider} from './createFakeColorSchemeProvider';
import {createFakeConnectivityMonitor} from './createFakeConnectivityMonitor';
import {createFakeFileTransfer} from './createFakeFileTransfer';
import {createFakeLocationProvider} from './createFakeLocationProvider';
import {createFakePreferenceStorage} from './createFakePreferenceStorage';
import {createFakeShareSheet} from './createFakeShareSheet';
import {createFakeTokenStorage} from './createFakeTokenStorage';
import {createFakeUrlLauncher} from './createFakeUrlLauncher';
import {FakeCalendarPicker} from './FakeCalendarPicker';
import {FakeMapRenderer} from './FakeMapRenderer';

/**
 * Returns a stand-in for every adapter of `createApp`. The set is one phone:
 * passing it to a second `createApp` simulates a restart of the app.
 *
 * @param {object} options
 * @param {object} options.sqlJs The initialized sql.js module.
 * @param {object} [options.storage] A persistent store with the `get`, `set` and
 *   `delete` of a Map, which may be async. Without it, state stays in memory.
 * @param {object} [options.fileDialogs] See `createFakeFileTransfer`.
 */
export function createFakeAdapters({
  sqlJs,
  storage: persistentStorage,
  fileDialogs,
}) {
  const storage = persistentStorage ?? new Map();
  const clock = createFakeClock();
  return {
    appStateMonitor: createFakeAppStateMonitor(),
    cacheDatabase: createFakeCacheDatabase({
      sqlJs,
      storage: persistentStorage,
    }),
    clock,
    colorSchemeProvider: createFakeColorSchemeProvider(),
    connectivityMonitor: createFakeConnectivityMonitor(),
    createUuid: () => crypto.randomUUID(),
    fileTransfer: createFakeFileTransfer({fileDialogs}),
    locationProvider: createFakeLocationProvider({clock}),
    preferenceStorage: createFakePreferenceStorage({storage}),
    shareSheet: createFakeShareSheet(),
    tokenStorage: createFakeTokenStorage({storage}),
    urlLauncher: createFakeUrlLauncher(),
    CalendarPicker: FakeCalendarPicker,
    MapRenderer: FakeMapRenderer,
  };
}
