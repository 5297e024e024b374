/**
 * @typedef {{lat: number, lng: number}} Point
 *
 * @typedef {object} MapApp
 * @property {'googleMaps' | 'appleMaps' | 'waze'} id
 * @property {number} maxStopCount Stops per URL, the destination included. An
 *   app drops any further waypoint without an error.
 * @property {boolean} supportsRoutes False when a URL cannot carry an origin.
 * @property {(stops: Point[], origin?: Point) => string} buildUrl Without
 *   `origin`, the directions start at the device's position.
 */

const APP_STOP_LIMIT = 9;
const BROWSER_STOP_LIMIT = 4;

function formatPoint({lat, lng}) {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/** `parameters` are `[name, value]` pairs; those with an empty value are omitted. */
function formatUrl(baseUrl, parameters) {
  const query = parameters
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return `${baseUrl}?${query.join('&')}`;
}

function buildGoogleUrl(stops, origin) {
  return formatUrl('https://www.google.com/maps/dir/', [
    ['api', '1'],
    ['origin', origin && formatPoint(origin)],
    ['destination', formatPoint(stops.at(-1))],
    ['waypoints', stops.slice(0, -1).map(formatPoint).join('|')],
    ['travelmode', 'driving'],
    ['dir_action', 'navigate'],
  ]);
}

function buildAppleUrl(stops, origin) {
  return formatUrl('https://maps.apple.com/directions', [
    ['source', origin && formatPoint(origin)],
    ...stops.slice(0, -1).map(stop => ['waypoint', formatPoint(stop)]),
    ['destination', formatPoint(stops.at(-1))],
    ['mode', 'driving'],
  ]);
}

function buildLegacyAppleUrl([stop], origin) {
  return formatUrl('https://maps.apple.com/', [
    ['saddr', origin && formatPoint(origin)],
    ['daddr', formatPoint(stop)],
    ['dirflg', 'd'],
  ]);
}

function buildWazeUrl([stop]) {
  return formatUrl('https://waze.com/ul', [
    ['ll', formatPoint(stop)],
    ['navigate', 'yes'],
  ]);
}

/** Apple Maps accepts waypoints from iOS 18.4. */
function describeAppleMaps(iosVersion) {
  const [major, minor = 0] = iosVersion.split('.').map(Number);
  const hasWaypoints = major > 18 || (major === 18 && minor >= 4);
  return {
    id: 'appleMaps',
    maxStopCount: hasWaypoints ? APP_STOP_LIMIT : 1,
    supportsRoutes: true,
    buildUrl: hasWaypoints ? buildAppleUrl : buildLegacyAppleUrl,
  };
}

/**
 * Returns the device's map apps, the default first. Google Maps is always one
 * of them, since its URLs also open in a browser.
 *
 * @param {object} device
 * @param {?string} device.iosVersion Null on Android.
 * @param {boolean} device.hasGoogleMaps
 * @param {boolean} device.hasWaze
 * @returns {MapApp[]}
 */
export function listMapApps({iosVersion, hasGoogleMaps, hasWaze}) {
  const googleMaps = {
    id: 'googleMaps',
    maxStopCount: hasGoogleMaps ? APP_STOP_LIMIT : BROWSER_STOP_LIMIT,
    supportsRoutes: true,
    buildUrl: buildGoogleUrl,
  };
  const appleMaps = iosVersion !== null && describeAppleMaps(iosVersion);
  const waze = hasWaze && {
    id: 'waze',
    maxStopCount: 1,
    supportsRoutes: false,
    buildUrl: buildWazeUrl,
  };
  const mapApps = hasGoogleMaps
    ? [googleMaps, appleMaps, waze]
    : [appleMaps, googleMaps, waze];
  return mapApps.filter(Boolean);
}
