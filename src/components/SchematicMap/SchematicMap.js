import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Polyline} from 'react-native-svg';

import {useAppTheme} from '../../hooks/useAppTheme';
import {fitMapProjection} from '../../utils/fitMapProjection';
import {formatSvgPoints} from '../../utils/formatSvgPoints';
import {GridBackdrop} from './GridBackdrop';
import {PositionedMarker} from './PositionedMarker';

/** The size assumed until the first layout event. */
const INITIAL_SIZE = {width: 390, height: 240};

const renderGridBackdrop = ({width, height}) => (
  <GridBackdrop width={width} height={height} />
);

function MapShapes({polylines, circles, projection}) {
  const {projectPoint, metersPerPoint} = projection;
  return (
    <>
      {circles.map(circle => (
        <Circle
          key={circle.id}
          cx={projectPoint(circle).x}
          cy={projectPoint(circle).y}
          r={circle.radiusM / metersPerPoint}
          fill={circle.fillColor}
          stroke={circle.strokeColor}
          strokeWidth={1.5}
        />
      ))}
      {polylines.map(polyline => (
        <Polyline
          key={polyline.id}
          points={formatSvgPoints(polyline.coordinates.map(projectPoint))}
          fill="none"
          stroke={polyline.color}
          strokeWidth={polyline.width}
          strokeDasharray={polyline.dashPattern}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}

/**
 * A map without tiles, with the props of the `MapRenderer` adapter. Its camera
 * is fixed on the markers and circles.
 *
 * @param {object} props
 * @param {Function} [props.renderBackdrop] Returns the SVG elements under the
 *   shapes, given `{width, height, projectPoint, metersPerPoint, center}`.
 */
export function SchematicMap({
  markers = [],
  polylines = [],
  circles = [],
  edgePadding,
  minimumSpanM,
  renderBackdrop = renderGridBackdrop,
  style,
}) {
  const {colors} = useAppTheme();
  const [size, setSize] = useState(INITIAL_SIZE);
  const locations = [...markers, ...circles];
  const projection =
    locations.length > 0 &&
    fitMapProjection({...size, locations, edgePadding, minimumSpanM});

  function handleLayout({nativeEvent}) {
    const {width, height} = nativeEvent.layout;
    // A screen that is hidden behind another one can report an empty layout.
    if (width > 0 && height > 0) {
      setSize({width, height});
    }
  }

  return (
    <View
      onLayout={handleLayout}
      style={[styles.map, {backgroundColor: colors.surfaceVariant}, style]}>
      {projection && (
        <>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg {...size}>
              {renderBackdrop({...size, ...projection})}
              <MapShapes
                polylines={polylines}
                circles={circles}
                projection={projection}
              />
            </Svg>
          </View>
          {markers.map(marker => (
            <PositionedMarker
              key={marker.id}
              marker={marker}
              point={projection.projectPoint(marker)}
            />
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // `isolation` keeps the markers' zIndex from competing with views over the map.
  map: {overflow: 'hidden', isolation: 'isolate'},
});
