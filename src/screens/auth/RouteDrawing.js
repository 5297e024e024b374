import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Polyline, Rect, Text} from 'react-native-svg';

import {fontFamilies} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {formatSvgPoints} from '../../utils/formatSvgPoints';

const MIN_LEGIBLE_HEIGHT = 90;
const DEPOT = {x: 56, y: 112};
const STOPS = [
  {x: 104, y: 40},
  {x: 186, y: 28},
  {x: 168, y: 108},
  {x: 256, y: 140},
];
const DESTINATION = {x: 322, y: 86};

const WAREHOUSE_PATH =
  'M0-9l9 4v13h-3v-9h-12v9h-3v-13zM-4 1h8v2h-8zM-4 5h8v3h-8z';
const PIN_PATH =
  'M0-7c-6-8-16-19-16-29a16 16 0 0 1 32 0c0 10-10 21-16 29zM0-42a6 6 0 0 0 0 12a6 6 0 0 0 0-12z';

function RouteSvg() {
  const {brandSurface, onBrandSurface, illustrationAccent} =
    useAppTheme().colors;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 164">
      <Polyline
        points={formatSvgPoints([DEPOT, ...STOPS, DESTINATION])}
        fill="none"
        stroke={onBrandSurface}
        strokeWidth={3}
      />
      <G transform={`translate(${DEPOT.x} ${DEPOT.y})`}>
        <Rect
          x={-16}
          y={-16}
          width={32}
          height={32}
          rx={9}
          fill={onBrandSurface}
        />
        <Path d={WAREHOUSE_PATH} fill={brandSurface} />
      </G>
      {STOPS.map(({x, y}, index) => (
        <G key={index} transform={`translate(${x} ${y})`}>
          <Circle
            r={12}
            fill={brandSurface}
            stroke={onBrandSurface}
            strokeWidth={2}
          />
          <Text
            y={4.5}
            fill={onBrandSurface}
            fontFamily={fontFamilies.bold}
            fontSize={12}
            textAnchor="middle">
            {String(index + 1)}
          </Text>
        </G>
      ))}
      <G transform={`translate(${DESTINATION.x} ${DESTINATION.y})`}>
        <Circle r={4.5} fill={onBrandSurface} />
        <Path d={PIN_PATH} fill={illustrationAccent} fillRule="evenodd" />
      </G>
    </Svg>
  );
}

/** A decorative route, scaled to the height that the rest of the screen leaves. */
export function RouteDrawing() {
  const [height, setHeight] = useState(0);
  return (
    <View
      aria-hidden
      style={styles.area}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {height >= MIN_LEGIBLE_HEIGHT && (
        <View style={StyleSheet.absoluteFill}>
          <RouteSvg />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flexGrow: 1},
});
