import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView from 'react-native-maps';
import {calculateMapRegion} from './calculateMapRegion';
import {NativeCircle, NativeMarker, NativePolyline} from './NativeMapOverlays';

const CAMERA_DURATION_MS = 400;

/** Moves the camera only when `region` changes in value, so a re-render keeps the user's pan. */
function RegionMapView({region, colorScheme, isInteractive, children}) {
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region;
  const mapRef = useRef(null);
  const [initialRegion] = useState(region);
  const [isMapReady, setIsMapReady] = useState(false);

  useEffect(() => {
    // Android drops camera commands that arrive before the map is ready.
    if (isMapReady) {
      mapRef.current.animateToRegion(
        {latitude, longitude, latitudeDelta, longitudeDelta},
        CAMERA_DURATION_MS,
      );
    }
  }, [isMapReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={colorScheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapReady(true)}>
      {children}
    </MapView>
  );
}

/** Apple Maps on iOS and Google Maps on Android, mounted once the view has a size. */
export function NativeMap({
  markers = [],
  polylines = [],
  circles = [],
  edgePadding,
  minimumSpanM,
  colorScheme,
  isInteractive = false,
  style,
}) {
  const [{width, height}, setLayout] = useState({width: 0, height: 0});
  const locations = [...markers, ...circles];
  const canFitCamera = width > 0 && height > 0 && locations.length > 0;

  return (
    <View
      testID="native-map"
      style={[style, !isInteractive && styles.static]}
      onLayout={event => setLayout(event.nativeEvent.layout)}>
      {canFitCamera && (
        <RegionMapView
          // Android reads the color scheme only when it creates the map.
          key={colorScheme}
          region={calculateMapRegion({
            locations,
            width,
            height,
            edgePadding,
            minimumSpanM,
          })}
          colorScheme={colorScheme}
          isInteractive={isInteractive}>
          {circles.map(circle => (
            <NativeCircle key={circle.id} circle={circle} />
          ))}
          {polylines.map((polyline, index) => (
            <NativePolyline
              key={polyline.id}
              polyline={polyline}
              zIndex={index}
            />
          ))}
          {markers.map(marker => (
            <NativeMarker key={marker.id} marker={marker} />
          ))}
        </RegionMapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  static: {pointerEvents: 'none'},
});
