const {defineConfig} = require('@playwright/test');
const which = require('which');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath = CHROMIUM_COMMANDS.map(command =>
    which.sync(command, {nothrow: true}),
  ).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Set CHROMIUM_PATH to a Chromium executable.`,
    );
  }
  return executablePath;
}

// Workers load this file again and inherit the value from the main process.
process.env.E2E_RUN_ID ??= String(process.pid);

module.exports = defineConfig({
  globalSetup: './e2e/support/servePreview.js',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 180000,
  expect: {timeout: 15000},
  use: {
    actionTimeout: 20000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    viewport: {width: 390, height: 844},
  },
  projects: [
    {name: 'journeys', testDir: 'e2e/journeys'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: {deviceScaleFactor: 2},
    },
  ],
});
