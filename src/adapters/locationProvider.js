import {Linking, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {openSettings} from 'react-native-permissions';
import {checkAccess, requestAccess} from './locationAccess';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const SETTINGS_NOT_SATISFIED = 5;
const IOS_SERVICE_DISABLED_MESSAGE = 'Location service is turned off';

const WATCH_OPTIONS = {
  accuracy: {android: 'high', ios: 'best'},
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 500,
  forceRequestLocation: true,
  // Google's dialog pauses the activity, which the app sees as backgrounding.
  showLocationDialog: false,
};

/** Returns null for a transient error, after which the watch still delivers fixes. */
function classifyWatchError({code, message}) {
  if (code === PERMISSION_DENIED) {
    return 'denied';
  }
  if (code === POSITION_UNAVAILABLE && Platform.OS === 'ios') {
    return message === IOS_SERVICE_DISABLED_MESSAGE ? 'serviceDisabled' : null;
  }
  if (code === POSITION_UNAVAILABLE || code === SETTINGS_NOT_SATISFIED) {
    return 'serviceDisabled';
  }
  return 'unavailable';
}

function watchPosition({onFix, onError}) {
  let watchId = Geolocation.watchPosition(
    ({coords, timestamp}) =>
      onFix({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        timestampMs: timestamp,
      }),
    error => {
      const reason = classifyWatchError(error);
      if (reason) {
        onError(reason);
      }
    },
    WATCH_OPTIONS,
  );

  // The library reuses ids, so clearing one twice could end a later watch.
  return () => {
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  };
}

const openAppSettings = () => openSettings('application');

/** iOS has no public link to the location switch, and some Android builds lack the screen. */
function openLocationSettings() {
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS').catch(
        openAppSettings,
      )
    : openAppSettings();
}

export const locationProvider = {
  requestAccess,
  checkAccess,
  watchPosition,
  openAppSettings,
  openLocationSettings,
};
