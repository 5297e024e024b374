import {Linking, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {openSettings} from 'react-native-permissions';
import {locationProvider} from './locationProvider';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  watchPosition: jest.fn(() => 0),
  clearWatch: jest.fn(),
}));

function startWatch() {
  const listeners = {onFix: jest.fn(), onError: jest.fn()};
  const stopWatch = locationProvider.watchPosition(listeners);
  const [emitPosition, emitError, options] =
    Geolocation.watchPosition.mock.lastCall;
  return {...listeners, stopWatch, emitPosition, emitError, options};
}

beforeEach(() => jest.clearAllMocks());

describe('watchPosition', () => {
  test('asks for the best accuracy, also while the device stands still', () => {
    expect(startWatch().options).toMatchObject({
      accuracy: {android: 'high', ios: 'best'},
      distanceFilter: 0,
    });
  });

  test('translates a position to a fix', () => {
    const {emitPosition, onFix} = startWatch();

    emitPosition({
      coords: {latitude: 42.36, longitude: -71.06, accuracy: 12.5},
      timestamp: 1000,
    });

    expect(onFix.mock.calls).toEqual([
      [{lat: 42.36, lng: -71.06, accuracyM: 12.5, timestampMs: 1000}],
    ]);
  });

  test.each([
    ['android', 1, 'Location permission not granted.', 'denied'],
    ['android', 2, 'No location provider available.', 'serviceDisabled'],
    ['android', 5, 'Location settings are not satisfied.', 'serviceDisabled'],
    ['android', -1, 'Internal error occurred', 'unavailable'],
    ['ios', 1, 'Location permission denied', 'denied'],
    ['ios', 2, 'Location service is turned off', 'serviceDisabled'],
  ])(
    'on %s, error %i "%s" is %s',
    (platform, code, message, expectedReason) => {
      jest.replaceProperty(Platform, 'OS', platform);
      const {emitError, onError} = startWatch();

      emitError({code, message});

      expect(onError.mock.calls).toEqual([[expectedReason]]);
    },
  );

  test('on iOS, a transient failure is not reported', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const {emitError, onError} = startWatch();

    emitError({
      code: 2,
      message: 'Unable to retrieve location due to a network failure',
    });

    expect(onError).not.toHaveBeenCalled();
  });

  test('clears watch id 0 exactly once', () => {
    const {stopWatch} = startWatch();

    stopWatch();
    stopWatch();

    expect(Geolocation.clearWatch.mock.calls).toEqual([[0]]);
  });
});

describe('openLocationSettings', () => {
  test('opens the location switch on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    Linking.sendIntent.mockResolvedValue();

    await locationProvider.openLocationSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
    expect(openSettings).not.toHaveBeenCalled();
  });

  test('opens the app settings when Android cannot resolve the intent', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    Linking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));

    await locationProvider.openLocationSettings();

    expect(openSettings).toHaveBeenCalledWith('application');
  });

  test('opens the app settings on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await locationProvider.openLocationSettings();

    expect(openSettings).toHaveBeenCalledWith('application');
  });
});
