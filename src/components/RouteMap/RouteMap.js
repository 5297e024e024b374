import sumBy from 'lodash/sumBy';

import {useAdapters} from '../../hooks/useAdapters';
import {useAppTheme} from '../../hooks/useAppTheme';
import {buildDepotMarker} from '../MapMarker/buildDepotMarker';
import {buildOverviewMarkers} from '../MapMarker/buildOverviewMarkers';
import {buildStopMarker} from '../MapMarker/buildStopMarker';
import {buildRoutePolylines} from './buildRoutePolylines';

/** The bottom value allows for a panel that overlaps the map by 20. */
const DEFAULT_EDGE_PADDING = {top: 30, right: 36, bottom: 50, left: 36};
const MINIMUM_SPAN_M = 900;

/** More numbered pins than this cover each other and the legs. */
const MAX_PIN_COUNT = 40;

/**
 * @typedef {object} MapRoute
 * @property {string} id
 * @property {string} color Colour role, such as 'routeColor1'.
 * @property {string} [label] One or two characters before each pin's number.
 * @property {Array<{id: string, lat: number, lng: number, sequence: number,
 *   state: 'planned' | 'dragged' | 'remaining' | 'next' | 'delivered' | 'failed'}>} stops
 *   In driving order. The states also select the style of the legs.
 */

/**
 * Routes as numbered pins, or dots when there are many, on straight legs.
 * `style` must give it a height.
 *
 * @param {object} props
 * @param {?{lat: number, lng: number}} props.depot
 * @param {MapRoute[]} props.routes
 * @param {object} [props.edgePadding] Replaces the default of each given side.
 * @param {(stop: object, route: MapRoute) => void} [props.onStopPress]
 * @param {boolean} [props.isInteractive] Allows panning and zooming. A phone's
 *   map ignores all touches without it, so `onStopPress` turns it on by default.
 */
export function RouteMap({
  depot,
  routes,
  edgePadding,
  onStopPress,
  isInteractive = Boolean(onStopPress),
  style,
}) {
  const {MapRenderer} = useAdapters();
  const {colors, dark} = useAppTheme();
  const isOverview = sumBy(routes, 'stops.length') > MAX_PIN_COUNT;
  const stopMarkers = routes.flatMap(route =>
    isOverview
      ? buildOverviewMarkers(route, depot)
      : route.stops.map(stop =>
          buildStopMarker({
            route,
            stop,
            onPress: onStopPress && (() => onStopPress(stop, route)),
          }),
        ),
  );

  return (
    <MapRenderer
      markers={depot ? [buildDepotMarker(depot), ...stopMarkers] : stopMarkers}
      polylines={buildRoutePolylines({depot, routes, colors})}
      circles={[]}
      edgePadding={{...DEFAULT_EDGE_PADDING, ...edgePadding}}
      minimumSpanM={MINIMUM_SPAN_M}
      colorScheme={dark ? 'dark' : 'light'}
      isInteractive={isInteractive}
      style={style}
    />
  );
}
