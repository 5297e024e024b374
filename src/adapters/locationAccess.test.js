import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import * as Permissions from 'react-native-permissions';
import {checkAccess, requestAccess} from './locationAccess';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

beforeEach(() => jest.resetAllMocks());

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test.each([
    ['granted', 'granted', 'granted'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'denied'],
  ])('fine %s with coarse %s is %s', async (fine, coarse, expectedAccess) => {
    Permissions.requestMultiple.mockResolvedValue({
      [FINE]: fine,
      [COARSE]: coarse,
    });

    expect(await requestAccess()).toBe(expectedAccess);
  });

  test('requests fine and coarse location together', async () => {
    Permissions.requestMultiple.mockResolvedValue({});

    await requestAccess();

    expect(Permissions.requestMultiple.mock.calls).toEqual([[[FINE, COARSE]]]);
  });

  test('checks access without prompting', async () => {
    Permissions.checkMultiple.mockResolvedValue({
      [FINE]: 'denied',
      [COARSE]: 'granted',
    });

    expect(await checkAccess()).toBe('approximate');
    expect(Permissions.requestMultiple).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ])('a grant with %s accuracy is %s', async (accuracy, expectedAccess) => {
    Permissions.request.mockResolvedValue('granted');
    Permissions.requestLocationAccuracy.mockResolvedValue(accuracy);

    expect(await requestAccess()).toBe(expectedAccess);
  });

  test('access is approximate when iOS withholds the accuracy prompt', async () => {
    Permissions.request.mockResolvedValue('granted');
    Permissions.requestLocationAccuracy.mockRejectedValue(
      new Error('Declined'),
    );

    expect(await requestAccess()).toBe('approximate');
  });

  test.each([
    ['disabled', 'serviceDisabled'],
    ['denied', 'denied'],
  ])(
    'a block with authorization %s is %s',
    async (authorization, expectedAccess) => {
      Permissions.request.mockResolvedValue('blocked');
      Geolocation.requestAuthorization.mockResolvedValue(authorization);

      expect(await requestAccess()).toBe(expectedAccess);
    },
  );

  test('a restriction by policy is denied', async () => {
    Permissions.request.mockResolvedValue('unavailable');

    expect(await requestAccess()).toBe('denied');
  });

  test('checks an undetermined permission without prompting', async () => {
    Permissions.check.mockResolvedValue('denied');

    expect(await checkAccess()).toBe('denied');
    expect(Permissions.request).not.toHaveBeenCalled();
    expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
  });

  test('checks reduced accuracy without prompting', async () => {
    Permissions.check.mockResolvedValue('granted');
    Permissions.checkLocationAccuracy.mockResolvedValue('reduced');

    expect(await checkAccess()).toBe('approximate');
    expect(Permissions.requestLocationAccuracy).not.toHaveBeenCalled();
  });
});
