import {listMapApps} from './mapApps';

const ORIGIN = {lat: 1, lng: -2};
const STOPS = [
  {lat: 3.5, lng: 4},
  {lat: -5, lng: 1e-7},
  {lat: 7, lng: 8},
];
const IPHONE = {iosVersion: '18.4', hasGoogleMaps: true, hasWaze: true};

function findMapApp(id, device) {
  return listMapApps({...IPHONE, ...device}).find(mapApp => mapApp.id === id);
}

test('a Google Maps URL has the origin, the waypoints in order and the destination', () => {
  expect(findMapApp('googleMaps').buildUrl(STOPS, ORIGIN)).toBe(
    'https://www.google.com/maps/dir/?api=1&origin=1.000000%2C-2.000000' +
      '&destination=7.000000%2C8.000000' +
      '&waypoints=3.500000%2C4.000000%7C-5.000000%2C0.000000' +
      '&travelmode=driving&dir_action=navigate',
  );
});

test('a Google Maps URL of one point has no origin and no waypoints', () => {
  expect(findMapApp('googleMaps').buildUrl([STOPS[2]])).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=7.000000%2C8.000000' +
      '&travelmode=driving&dir_action=navigate',
  );
});

test('an Apple Maps URL repeats the waypoint parameter', () => {
  expect(findMapApp('appleMaps').buildUrl(STOPS, ORIGIN)).toBe(
    'https://maps.apple.com/directions?source=1.000000%2C-2.000000' +
      '&waypoint=3.500000%2C4.000000&waypoint=-5.000000%2C0.000000' +
      '&destination=7.000000%2C8.000000&mode=driving',
  );
});

test('before iOS 18.4, an Apple Maps URL has one destination', () => {
  const appleMaps = findMapApp('appleMaps', {iosVersion: '18.3.2'});

  expect(appleMaps.buildUrl([STOPS[2]], ORIGIN)).toBe(
    'https://maps.apple.com/?saddr=1.000000%2C-2.000000&daddr=7.000000%2C8.000000&dirflg=d',
  );
});

test.each([
  ['17.6', 1],
  ['18', 1],
  ['18.3.2', 1],
  ['18.4', 9],
  ['18.10', 9],
  ['26.0', 9],
])('on iOS %s, Apple Maps takes %i stops', (iosVersion, expectedCount) => {
  expect(findMapApp('appleMaps', {iosVersion}).maxStopCount).toBe(
    expectedCount,
  );
});

test.each([
  [{}, ['googleMaps', 'appleMaps', 'waze']],
  [{hasGoogleMaps: false, hasWaze: false}, ['appleMaps', 'googleMaps']],
  [{iosVersion: null, hasGoogleMaps: false}, ['googleMaps', 'waze']],
])('the device %j lists %j', (device, expectedIds) => {
  const mapApps = listMapApps({...IPHONE, ...device});

  expect(mapApps.map(mapApp => mapApp.id)).toEqual(expectedIds);
});
