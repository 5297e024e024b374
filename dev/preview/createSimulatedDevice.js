import {autorun, observable, reaction, runInAction} from 'mobx';
import {DEMO_TOWN_CENTER} from '../adapters/createFakeLocationProvider';
import {MAP_APP_SCHEMES} from '../adapters/createFakeUrlLauncher';
import {interceptRequests} from './interceptRequests';

const STORAGE_KEY = 'cratelane-preview-device';
const FIX_INTERVAL_MS = 1000;

const DEFAULT_SETTINGS = {
  isOnline: true,
  isForeground: true,
  locationAccess: 'granted',
  isLocationServiceEnabled: true,
  fixAccuracyM: 8,
  position: DEMO_TOWN_CENTER,
  installedMapApps: Object.keys(MAP_APP_SCHEMES),
};

function connectLocationProvider(locationProvider, settings) {
  const getAccess = () =>
    settings.isLocationServiceEnabled
      ? settings.locationAccess
      : 'serviceDisabled';

  autorun(() => locationProvider.setAccess(getAccess()));
  setInterval(() => {
    const access = getAccess();
    if (access === 'denied' || access === 'serviceDisabled') {
      locationProvider.emitError(access);
    } else if (access === 'granted' && settings.fixAccuracyM !== null) {
      locationProvider.emitFix({
        ...settings.position,
        accuracyM: settings.fixAccuracyM,
      });
    }
  }, FIX_INTERVAL_MS);
}

/**
 * Holds what a phone would supply as observable `settings` and drives the
 * stand-in adapters from them. The settings survive a reload of the tab.
 */
export function createSimulatedDevice({adapters, apiBaseUrl}) {
  const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');
  const getBrowserColorScheme = () =>
    darkSchemeQuery.matches ? 'dark' : 'light';
  const settings = observable(
    {
      ...DEFAULT_SETTINGS,
      colorScheme: getBrowserColorScheme(),
      ...JSON.parse(sessionStorage.getItem(STORAGE_KEY)),
    },
    {},
    {deep: false},
  );

  function updateSettings(changes) {
    const savedChanges = JSON.parse(sessionStorage.getItem(STORAGE_KEY));
    sessionStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({...savedChanges, ...changes}),
    );
    runInAction(() => Object.assign(settings, changes));
  }

  darkSchemeQuery.addEventListener('change', () =>
    updateSettings({colorScheme: getBrowserColorScheme()}),
  );
  window.addEventListener('online', () => updateSettings({isOnline: true}));
  window.addEventListener('offline', () => updateSettings({isOnline: false}));

  // The control panel's own requests, under /dev/, are not the phone's.
  interceptRequests(
    url =>
      !settings.isOnline &&
      url.startsWith(apiBaseUrl) &&
      !url.startsWith(`${apiBaseUrl}/dev/`),
  );
  reaction(() => settings.isOnline, adapters.connectivityMonitor.emitChange);
  reaction(() => settings.isForeground, adapters.appStateMonitor.setForeground);
  autorun(() =>
    adapters.colorSchemeProvider.setColorScheme(settings.colorScheme),
  );
  autorun(() =>
    adapters.urlLauncher.setInstalledSchemes(
      settings.installedMapApps.flatMap(name => MAP_APP_SCHEMES[name]),
    ),
  );
  connectLocationProvider(adapters.locationProvider, settings);

  return {settings, updateSettings};
}
