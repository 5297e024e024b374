import {act, fireEvent, screen} from '@testing-library/react-native';
import {PixelRatio, Platform, Text} from 'react-native';
import MapView, {Circle, Marker, Polyline} from 'react-native-maps';
import {renderWithTheme} from '../../test/support/renderWithTheme';
import {HasMapsApiKeyContext, MapRenderer} from './MapRenderer';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class MockMapView extends require('react').Component {
    animateToRegion = mockAnimateToRegion;
    render() {
      return this.props.children;
    }
  },
  Circle: 'Circle',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const MARKER = {
  id: 'stop-1',
  lat: 42.36,
  lng: -71.06,
  size: {width: 24, height: 32},
  anchor: 'center',
  element: <Text>Stop 1</Text>,
};

const buildMap = ({hasMapsApiKey = true, ...props} = {}) => (
  <HasMapsApiKeyContext value={hasMapsApiKey}>
    <MapRenderer
      markers={[MARKER]}
      edgePadding={{top: 0, right: 0, bottom: 0, left: 0}}
      minimumSpanM={300}
      colorScheme="light"
      {...props}
    />
  </HasMapsApiKeyContext>
);

function renderNativeMap(props, layout = {width: 390, height: 240}) {
  renderWithTheme(buildMap(props));
  fireEvent(screen.getByTestId('native-map'), 'layout', {
    nativeEvent: {layout},
  });
}

const queryMapView = () => screen.UNSAFE_queryByType(MapView);
const getProps = type => screen.UNSAFE_getByType(type).props;
const emitMapReady = () => act(() => getProps(MapView).onMapReady());

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('choice of map', () => {
  test('Android without a key draws the schematic', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    renderWithTheme(buildMap({hasMapsApiKey: false}));

    expect(screen.queryByTestId('native-map')).toBeNull();
    expect(
      screen.getByText('Stop 1', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  test.each([
    ['android', true],
    ['ios', false],
  ])(
    '%s with hasMapsApiKey %s mounts the native map',
    (platform, hasMapsApiKey) => {
      jest.replaceProperty(Platform, 'OS', platform);

      renderNativeMap({hasMapsApiKey});

      expect(queryMapView()).not.toBeNull();
    },
  );
});

describe('camera', () => {
  test('mounts no map in a view without a size', () => {
    renderNativeMap({}, {width: 390, height: 0});

    expect(queryMapView()).toBeNull();
  });

  test('mounts no map without a location', () => {
    renderNativeMap({markers: []});

    expect(queryMapView()).toBeNull();
  });

  test('follows a moved marker once the map is ready', () => {
    renderNativeMap();
    screen.rerender(buildMap({markers: [{...MARKER, lat: 43}]}));
    expect(mockAnimateToRegion).not.toHaveBeenCalled();

    emitMapReady();

    expect(mockAnimateToRegion.mock.lastCall[0].latitude).toBeCloseTo(43);
  });

  test('stays in place when a re-render moves no marker', () => {
    renderNativeMap();
    emitMapReady();
    mockAnimateToRegion.mockClear();

    screen.rerender(buildMap({markers: [{...MARKER, id: 'stop-1-done'}]}));

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });
});

test('creates a new map when the color scheme changes', () => {
  renderNativeMap();
  const lightMap = queryMapView().instance;

  screen.rerender(buildMap({colorScheme: 'dark'}));

  expect(queryMapView().instance).not.toBe(lightMap);
  expect(getProps(MapView).userInterfaceStyle).toBe('dark');
});

test('a map that is not interactive lets touches through', () => {
  renderNativeMap({isInteractive: false});

  expect(screen.getByTestId('native-map')).toHaveStyle({pointerEvents: 'none'});
});

describe('overlays', () => {
  test.each([
    ['center', {anchor: {x: 0.5, y: 0.5}, centerOffset: {x: 0, y: 0}}],
    ['bottom', {anchor: {x: 0.5, y: 1}, centerOffset: {x: 0, y: -16}}],
  ])(
    'anchors a marker at its %s for both providers',
    (anchor, expectedProps) => {
      renderNativeMap({markers: [{...MARKER, anchor}]});

      expect(getProps(Marker)).toMatchObject(expectedProps);
    },
  );

  test('reports a press on a marker', () => {
    const onPress = jest.fn();
    renderNativeMap({markers: [{...MARKER, onPress}]});

    getProps(Marker).onPress({nativeEvent: {}});

    expect(onPress.mock.calls).toEqual([[]]);
  });

  test.each([
    ['android', [18, 12]],
    ['ios', [6, 4]],
  ])(
    'on %s, draws dashes of 6 and 4 points as %j',
    (platform, lineDashPattern) => {
      jest.replaceProperty(Platform, 'OS', platform);
      jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

      renderNativeMap({
        polylines: [
          {id: 'leg', coordinates: [MARKER], width: 3, dashPattern: [6, 4]},
        ],
      });

      expect(getProps(Polyline)).toMatchObject({
        lineDashPattern,
        lineCap: 'butt',
      });
    },
  );

  test('draws a circle with its radius in meters', () => {
    renderNativeMap({circles: [{id: 'accuracy', lat: 1, lng: 2, radiusM: 12}]});

    expect(getProps(Circle)).toMatchObject({
      center: {latitude: 1, longitude: 2},
      radius: 12,
    });
  });
});
