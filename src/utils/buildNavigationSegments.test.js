import range from 'lodash/range';

import {buildNavigationSegments} from './buildNavigationSegments';
import {listMapApps} from './mapApps';

const DEPOT = {lat: -1, lng: -1};
const IPHONE = {iosVersion: '18.4', hasGoogleMaps: true, hasWaze: true};

/** A stop's latitude is its sequence. */
const createStops = count =>
  range(1, count + 1).map(sequence => ({buyer: {lat: sequence, lng: 0}}));

/** Reads the stop sequences from a URL of any of the map apps. */
function parseSequences(url) {
  const {searchParams} = new URL(url);
  return ['waypoints', 'waypoint', 'destination', 'daddr', 'll']
    .flatMap(name => searchParams.getAll(name))
    .flatMap(points => points.split('|'))
    .map(point => parseFloat(point));
}

describe.each([
  ['googleMaps', {}, 9],
  ['googleMaps', {hasGoogleMaps: false}, 4],
  ['appleMaps', {}, 9],
  ['appleMaps', {iosVersion: '18.3'}, 1],
  ['waze', {}, 1],
])('%s on the device %j', (mapAppId, device, stopLimit) => {
  const mapApp = listMapApps({...IPHONE, ...device}).find(
    ({id}) => id === mapAppId,
  );

  test.each(range(1, 26))(
    `the URLs of %i stops join to their sequence, ${stopLimit} at most in each`,
    stopCount => {
      const sequencesByUrl = buildNavigationSegments(
        mapApp,
        createStops(stopCount),
        DEPOT,
      ).map(segment => parseSequences(segment.url));

      expect(sequencesByUrl.flat()).toEqual(range(1, stopCount + 1));
      expect(Math.max(...sequencesByUrl.map(({length}) => length))).toBe(
        Math.min(stopCount, stopLimit),
      );
    },
  );
});

test('only the first segment starts at the origin', () => {
  const [googleMaps] = listMapApps(IPHONE);

  const segments = buildNavigationSegments(googleMaps, createStops(25), DEPOT);

  expect(
    segments.map(({url}) => new URL(url).searchParams.get('origin')),
  ).toEqual(['-1.000000,-1.000000', null, null]);
});
