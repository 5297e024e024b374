import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const ACCURACY_PURPOSE_KEY = 'CaptureLocation';

const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;
const {LOCATION_WHEN_IN_USE} = PERMISSIONS.IOS;

/** Android 12 and later may ignore a request for fine location alone. */
const ANDROID_PERMISSIONS = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];

/** Android reports a disabled location service only to a position watch. */
function toAndroidAccess(statuses) {
  if (statuses[ACCESS_FINE_LOCATION] === RESULTS.GRANTED) {
    return 'granted';
  }
  return statuses[ACCESS_COARSE_LOCATION] === RESULTS.GRANTED
    ? 'approximate'
    : 'denied';
}

async function resolveIosAccess(status, getAccuracy) {
  if (status === RESULTS.GRANTED) {
    return (await getAccuracy()) === 'full' ? 'granted' : 'approximate';
  }
  if (status === RESULTS.BLOCKED) {
    // iOS reports a disabled service as a refusal. This call tells the two
    // apart, and does not prompt because the status is already determined.
    const authorization = await Geolocation.requestAuthorization('whenInUse');
    return authorization === 'disabled' ? 'serviceDisabled' : 'denied';
  }
  return 'denied';
}

/** The library rejects when iOS declines to show the prompt. */
function requestFullAccuracy() {
  return requestLocationAccuracy({purposeKey: ACCURACY_PURPOSE_KEY}).catch(
    () => 'reduced',
  );
}

export async function requestAccess() {
  return Platform.OS === 'android'
    ? toAndroidAccess(await requestMultiple(ANDROID_PERMISSIONS))
    : resolveIosAccess(
        await request(LOCATION_WHEN_IN_USE),
        requestFullAccuracy,
      );
}

export async function checkAccess() {
  return Platform.OS === 'android'
    ? toAndroidAccess(await checkMultiple(ANDROID_PERMISSIONS))
    : resolveIosAccess(
        await check(LOCATION_WHEN_IN_USE),
        checkLocationAccuracy,
      );
}
