import maxBy from 'lodash/maxBy';

import {strings} from '../../constants/strings';
import {calculateDistanceM} from '../../utils/calculateDistanceM';
import {buildStopMarker, formatPinText} from './buildStopMarker';
import {getMarkerSize, MarkerBadge} from './MarkerBadge';

const DOT_SHAPE = {width: 6, height: 6};

function buildDotMarker(route, stop) {
  return {
    id: [route.id, stop.id, 'dot', route.color].join(':'),
    lat: stop.lat,
    lng: stop.lng,
    size: getMarkerSize(DOT_SHAPE),
    anchor: 'center',
    zIndex: 1,
    accessibilityLabel: strings.maps.stop.planned(formatPinText(route, stop)),
    element: <MarkerBadge shape={DOT_SHAPE} fillColor={route.color} />,
  };
}

/**
 * Draws the stops of `route` as dots. A route with a `label` shows it once, at
 * the stop farthest from `depot`, where routes overlap least.
 */
export function buildOverviewMarkers(route, depot) {
  const labelledStop =
    route.label && maxBy(route.stops, stop => calculateDistanceM(depot, stop));
  return route.stops.map(stop =>
    stop === labelledStop
      ? buildStopMarker({route, stop, text: route.label})
      : buildDotMarker(route, stop),
  );
}
