import {PixelRatio, Platform, View} from 'react-native';
import {Circle, Marker, Polyline} from 'react-native-maps';

const toLatLng = ({lat, lng}) => ({latitude: lat, longitude: lng});

export function NativeMarker({marker}) {
  const {size, anchor, zIndex, element, onPress, accessibilityLabel} = marker;
  const isBottomAnchored = anchor === 'bottom';

  // Google Maps reads `anchor` and Apple Maps reads `centerOffset`. Android
  // draws the child to a bitmap, which needs one fixed-size native view.
  return (
    <Marker
      coordinate={toLatLng(marker)}
      anchor={{x: 0.5, y: isBottomAnchored ? 1 : 0.5}}
      centerOffset={{x: 0, y: isBottomAnchored ? -size.height / 2 : 0}}
      zIndex={zIndex}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress?.()}>
      <View collapsable={false} style={size}>
        {element}
      </View>
    </Marker>
  );
}

export function NativePolyline({polyline, zIndex}) {
  const {coordinates, color, width, dashPattern} = polyline;

  // Android measures dashes in pixels, and turns each into a dot if caps are round.
  const dashScale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  const hasLongDashes = dashPattern?.[0] > width;

  return (
    <Polyline
      coordinates={coordinates.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap={hasLongDashes ? 'butt' : 'round'}
      lineJoin="round"
      lineDashPattern={dashPattern?.map(length => length * dashScale)}
      zIndex={zIndex}
    />
  );
}

export function NativeCircle({circle}) {
  return (
    <Circle
      center={toLatLng(circle)}
      radius={circle.radiusM}
      strokeColor={circle.strokeColor}
      fillColor={circle.fillColor}
    />
  );
}
