import {loadAsync as loadFonts} from 'expo-font';
import {del, get, set} from 'idb-keyval';
import {use} from 'react';
import initSqlJs from 'sql.js';
import {createFakeAdapters} from '../adapters/createFakeAdapters';
import {browserFileDialogs} from './browserFileDialogs';
import {ControlPanel} from './ControlPanel';
import {createSimulatedDevice} from './createSimulatedDevice';
import {PhoneFrame} from './PhoneFrame';
import './preview.css';

const DEFAULT_API_BASE_URL = 'http://127.0.0.1:3000';

const FONTS = {
  'Inter-Regular': require('../../src/assets/fonts/Inter-Regular.ttf'),
  'Inter-SemiBold': require('../../src/assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('../../src/assets/fonts/Inter-Bold.ttf'),
};

async function initializePreview(createApp, apiBaseUrl) {
  const [sqlJs] = await Promise.all([
    initSqlJs({locateFile: () => require('sql.js/dist/sql-wasm-browser.wasm')}),
    loadFonts(FONTS),
  ]);
  const adapters = createFakeAdapters({
    sqlJs,
    storage: {get, set, delete: del},
    fileDialogs: browserFileDialogs,
  });
  const device = createSimulatedDevice({adapters, apiBaseUrl});
  // End-to-end tests control the device through this global.
  window.cratelanePreview = {adapters, device};
  return {adapters, device, App: createApp({apiBaseUrl, adapters})};
}

/**
 * Returns the root component of the preview page. Query parameters:
 * `apiBaseUrl` selects the server, and `systemBars` keeps the status bar, home
 * bar and insets on a phone-sized window.
 */
export function createPreview(createApp) {
  const query = new URLSearchParams(window.location.search);
  const apiBaseUrl = query.get('apiBaseUrl') ?? DEFAULT_API_BASE_URL;
  const initialization = initializePreview(createApp, apiBaseUrl);
  document.title = 'Cratelane preview';

  return function Preview() {
    const {adapters, device, App} = use(initialization);
    return (
      <PhoneFrame
        device={device}
        keepsSystemBars={query.has('systemBars')}
        controls={
          <ControlPanel
            adapters={adapters}
            apiBaseUrl={apiBaseUrl}
            device={device}
          />
        }>
        <App />
      </PhoneFrame>
    );
  };
}
