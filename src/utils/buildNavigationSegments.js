import chunk from 'lodash/chunk';

/**
 * Splits `stops` into runs that fit one URL of `mapApp`. Only the first starts
 * at `origin`: a URL without one starts guidance instead of a preview.
 *
 * @param {import('./mapApps').MapApp} mapApp
 * @param {{buyer: import('./mapApps').Point}[]} stops In driving order.
 * @param {import('./mapApps').Point} [origin]
 * @returns {{stops: object[], url: string}[]}
 */
export function buildNavigationSegments(mapApp, stops, origin) {
  return chunk(stops, mapApp.maxStopCount).map((segmentStops, index) => ({
    stops: segmentStops,
    url: mapApp.buildUrl(
      segmentStops.map(stop => stop.buyer),
      index === 0 ? origin : undefined,
    ),
  }));
}
