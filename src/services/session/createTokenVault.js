import {createTaskQueue} from '../../utils/createTaskQueue';

const INSTALL_MARKER_KEY = 'installMarker';

/** Keychain access. Calls are serialized, because an iOS write is not atomic. */
export function createTokenVault({
  tokenStorage,
  preferenceStorage,
  appStateMonitor,
}) {
  const enqueueTask = createTaskQueue();

  function waitForForeground() {
    return new Promise(resolve => {
      const unsubscribe = appStateMonitor.subscribe(isForeground => {
        if (isForeground) {
          unsubscribe();
          resolve();
        }
      });
    });
  }

  // The iOS keychain outlives an uninstall; the marker does not. A failure to
  // read the marker does not show that it is absent.
  async function isFirstLaunch() {
    try {
      return (await preferenceStorage.getItem(INSTALL_MARKER_KEY)) === null;
    } catch {
      return false;
    }
  }

  /** Resolves with null when there are no tokens of this install that can be read. */
  async function readTokens() {
    try {
      if (await isFirstLaunch()) {
        await tokenStorage.clearTokens();
        await preferenceStorage.setItem(INSTALL_MARKER_KEY, 'true');
      }
      return await tokenStorage.readTokens();
    } catch (error) {
      if (error.code === 'device_locked') {
        await waitForForeground();
        return readTokens();
      }
      return null;
    }
  }

  return {
    readTokens: () => enqueueTask(readTokens),
    writeTokens: tokens => enqueueTask(() => tokenStorage.writeTokens(tokens)),
    clearTokens: () => enqueueTask(() => tokenStorage.clearTokens()),
  };
}
