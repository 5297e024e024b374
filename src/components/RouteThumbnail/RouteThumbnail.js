import {decode} from '@mapbox/polyline';
import isEqual from 'lodash/isEqual';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Polyline, Rect} from 'react-native-svg';

import {radii} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {fitMapProjection} from '../../utils/fitMapProjection';
import {formatSvgPoints} from '../../utils/formatSvgPoints';

const SIZE = {width: 72, height: 52};
const EDGE_PADDING = {top: 7, right: 7, bottom: 7, left: 7};
const MINIMUM_SPAN_M = 200;
const DEPOT_SIZE = 6.5;

const decodeLocations = polyline =>
  decode(polyline ?? '').map(([lat, lng]) => ({lat, lng}));

/** Returns the depot and the stops, without a closing return to the depot. */
function projectLocations(locations) {
  const {projectPoint} = fitMapProjection({
    ...SIZE,
    locations,
    edgePadding: EDGE_PADDING,
    minimumSpanM: MINIMUM_SPAN_M,
  });
  const points = locations.map(projectPoint);
  const isClosed = points.length > 1 && isEqual(points[0], points.at(-1));
  return isClosed ? points.slice(0, -1) : points;
}

function RouteOutline({points, color, highlightedRange}) {
  const {colors} = useAppTheme();
  const [depot] = points;
  const {firstSequence = 1, lastSequence = points.length - 1} =
    highlightedRange ?? {};
  const highlightedPoints = points.slice(firstSequence - 1, lastSequence + 1);

  return (
    <G fill="none" strokeLinejoin="round" strokeWidth={1.5}>
      <G
        stroke={colors[highlightedRange ? 'outline' : color]}
        opacity={highlightedRange ? 0.5 : 1}>
        {highlightedRange && <Polyline points={formatSvgPoints(points)} />}
        <Polyline
          points={formatSvgPoints([points.at(-1), depot])}
          strokeDasharray={[2, 2]}
        />
      </G>
      <Polyline
        points={formatSvgPoints(highlightedPoints)}
        stroke={colors[color]}
      />
      {highlightedPoints.slice(1).map(({x, y}, index) => (
        <Circle key={index} cx={x} cy={y} r={1.8} fill={colors[color]} />
      ))}
      <Rect
        x={depot.x - DEPOT_SIZE / 2}
        y={depot.y - DEPOT_SIZE / 2}
        width={DEPOT_SIZE}
        height={DEPOT_SIZE}
        rx={2}
        fill={colors.inverseSurface}
      />
    </G>
  );
}

/**
 * A decorative outline of a route, from `points` or an encoded `polyline`.
 * Either starts at the depot and may end there.
 *
 * @param {object} props
 * @param {Array<{lat: number, lng: number}>} [props.points]
 * @param {?string} [props.polyline]
 * @param {string} [props.color] Colour role.
 * @param {{firstSequence: number, lastSequence: number}} [props.highlightedRange]
 *   Inclusive stop numbers, from 1. The other legs are drawn in grey.
 */
export function RouteThumbnail({
  points,
  polyline,
  color = 'primary',
  highlightedRange,
}) {
  const {colors} = useAppTheme();
  const locations = points ?? decodeLocations(polyline);
  return (
    <View
      aria-hidden
      style={[styles.tile, {backgroundColor: colors.surfaceVariant}]}>
      {locations.length > 0 && (
        <Svg {...SIZE}>
          <RouteOutline
            points={projectLocations(locations)}
            color={color}
            highlightedRange={highlightedRange}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {...SIZE, borderRadius: radii.control},
});
