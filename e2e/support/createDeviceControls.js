import {expect} from '@playwright/test';

async function readLastSyncRow({cacheDatabase}) {
  const connection = await cacheDatabase.openDatabase('cache.db');
  return connection.getFirstAsync(
    "SELECT value FROM cached_values WHERE key = 'lastSyncedAt'",
    [],
  );
}

/** Controls the simulated phone of the preview that is open in `page`. */
export function createDeviceControls(page) {
  const waitForPreview = () =>
    page.waitForFunction(() => Boolean(window.cratelanePreview));

  /** Runs `callback(adapters, argument)` in the page, on the stand-in adapters. */
  async function evaluateAdapters(callback, argument) {
    const adapters = await page.evaluateHandle(
      () => window.cratelanePreview.adapters,
    );
    return adapters.evaluate(callback, argument);
  }

  return {
    evaluateAdapters,
    async launchApp(url) {
      await page.goto(url);
      await waitForPreview();
    },
    /** A cold start: the keychain, the cache and the settings persist. */
    async restartApp() {
      await page.reload();
      await waitForPreview();
    },
    /** `changes` are settings of dev/preview/createSimulatedDevice.js. */
    updateSettings: changes =>
      page.evaluate(
        values => window.cratelanePreview.device.updateSettings(values),
        changes,
      ),
    waitForFirstSync: () =>
      expect.poll(() => evaluateAdapters(readLastSyncRow)).not.toBeNull(),
    advanceClock: durationMs =>
      evaluateAdapters(({clock}, value) => clock.advance(value), durationMs),
    getOpenedUrls: () =>
      evaluateAdapters(({urlLauncher}) => urlLauncher.openedUrls),
    getSharedTexts: () =>
      evaluateAdapters(({shareSheet}) => shareSheet.sharedTexts),
    /** `content` is a string or a Buffer. */
    setNextFile: (name, content) =>
      evaluateAdapters(
        ({fileTransfer}, file) => fileTransfer.setNextFile(file),
        {name, bytes: [...Buffer.from(content)]},
      ),
  };
}
