import {Platform} from 'react-native';

import {listMapApps} from '../../utils/mapApps';

// Two preferences, so that Waze can serve single stops and another app routes.
const PREFERENCE_KEYS = {point: 'pointMapApp', route: 'routeMapApp'};

async function detectMapApps(urlLauncher) {
  const isIos = Platform.OS === 'ios';
  const [hasGoogleMaps, hasWaze] = await Promise.all([
    urlLauncher.canOpenUrl(
      isIos ? 'comgooglemaps://' : 'google.navigation:q=0,0',
    ),
    urlLauncher.canOpenUrl('waze://'),
  ]);
  const iosVersion = isIos ? String(Platform.Version) : null;
  return listMapApps({iosVersion, hasGoogleMaps, hasWaze});
}

/**
 * Resolves with the device's `mapApps`, and the ones that open a single point
 * (`pointApp`) and a route (`routeApp`). A choice that was uninstalled is ignored.
 */
export async function readMapAppSelection({preferenceStorage, urlLauncher}) {
  const [mapApps, pointAppId, routeAppId] = await Promise.all([
    detectMapApps(urlLauncher),
    preferenceStorage.getItem(PREFERENCE_KEYS.point).catch(() => null),
    preferenceStorage.getItem(PREFERENCE_KEYS.route).catch(() => null),
  ]);
  const routeApp = mapApps.find(({id}) => id === routeAppId) ?? mapApps[0];
  const pointApp = mapApps.find(({id}) => id === pointAppId) ?? routeApp;
  return {mapApps, pointApp, routeApp};
}

/** @param {('point' | 'route')[]} purposes */
export function saveMapAppChoice({preferenceStorage}, mapAppId, purposes) {
  return Promise.all(
    purposes.map(purpose =>
      preferenceStorage.setItem(PREFERENCE_KEYS[purpose], mapAppId),
    ),
  );
}
