import {createFakeAppStateMonitor} from '../../../dev/adapters/createFakeAppStateMonitor';
import {createFakeClock} from '../../../dev/adapters/createFakeClock';
import {createFakeLocationProvider} from '../../../dev/adapters/createFakeLocationProvider';
import {LocationCaptureStore} from './LocationCaptureStore';

let appStateMonitor;
let clock;
let locationProvider;
let store;

const flushPromises = () => new Promise(setImmediate);

beforeEach(() => {
  appStateMonitor = createFakeAppStateMonitor();
  clock = createFakeClock();
  locationProvider = createFakeLocationProvider({clock});
  store = LocationCaptureStore.create(
    {},
    {adapters: {appStateMonitor, clock, locationProvider}},
  );
});

afterEach(() => clock.clearAllTimers());

describe('fixes', () => {
  beforeEach(() => store.open());

  test('an 8 m fix that is ten minutes old loses to a fresh 12 m fix', () => {
    locationProvider.emitFix({accuracyM: 8, timestampMs: clock.now() - 600000});
    locationProvider.emitFix({accuracyM: 12});

    expect(store.location.locationAccuracyM).toBe(12);
    expect(store.canSave).toBe(true);
  });

  test('the most accurate fix is kept', () => {
    locationProvider.emitFix({accuracyM: 40, lat: 1});
    locationProvider.emitFix({accuracyM: 9, lat: 2});
    locationProvider.emitFix({accuracyM: 25, lat: 3});

    expect(store.location).toMatchObject({lat: 2, locationAccuracyM: 9});
  });

  test.each([
    [50, true],
    [50.1, false],
    [0, false],
    [-1, false],
  ])('with an accuracy of %d m, canSave is %s', (accuracyM, expected) => {
    locationProvider.emitFix({accuracyM});

    expect(store.canSave).toBe(expected);
  });

  test('an invalid fix does not displace a valid one', () => {
    locationProvider.emitFix({accuracyM: 20});
    locationProvider.emitFix({accuracyM: -1});

    expect(store.location.locationAccuracyM).toBe(20);
  });

  test('the watch times out after 30 s', () => {
    clock.advance(29000);
    expect(store.status).toBe('searching');

    clock.advance(1000);

    expect(store.status).toBe('timedOut');
    expect(locationProvider.activeWatchCount).toBe(0);
  });

  test('a good fix can still be saved after the timeout', () => {
    locationProvider.emitFix({accuracyM: 12});

    clock.advance(30000);

    expect(store.canSave).toBe(true);
  });

  test('a retry discards the fix and runs one watch', async () => {
    locationProvider.emitFix({accuracyM: 5});

    await store.retry();

    expect(store.location).toBeNull();
    expect(locationProvider.activeWatchCount).toBe(1);
  });

  test('closing stops the watch', () => {
    store.close();

    expect(locationProvider.activeWatchCount).toBe(0);
  });

  test('going to the background stops the watch', () => {
    appStateMonitor.setForeground(false);

    expect(locationProvider.activeWatchCount).toBe(0);
  });

  test('switching the service off during the watch blocks the capture', () => {
    locationProvider.emitError('serviceDisabled');

    expect(store.isBlockedBySettings).toBe(true);
  });
});

describe('access', () => {
  test.each(['denied', 'approximate', 'serviceDisabled'])(
    '%s starts no watch',
    async access => {
      locationProvider.setAccess(access);

      await store.open();

      expect(store.status).toBe(access);
      expect(locationProvider.activeWatchCount).toBe(0);
    },
  );

  test('coming back from the settings checks again', async () => {
    locationProvider.setAccess('denied');
    await store.open();

    appStateMonitor.setForeground(false);
    locationProvider.setAccess('granted');
    appStateMonitor.setForeground(true);
    await flushPromises();

    expect(store.status).toBe('searching');
    expect(locationProvider.activeWatchCount).toBe(1);
  });

  test('a prompt that is answered after closing starts no watch', async () => {
    locationProvider.setAccess('undetermined');
    const opening = store.open();

    store.close();
    locationProvider.setAccess('granted');
    await opening;

    expect(locationProvider.activeWatchCount).toBe(0);
  });

  test('a prompt that backgrounds the app starts the watch on return', async () => {
    locationProvider.setAccess('undetermined');
    const opening = store.open();
    appStateMonitor.setForeground(false);
    locationProvider.setAccess('granted');
    await opening;
    expect(locationProvider.activeWatchCount).toBe(0);

    appStateMonitor.setForeground(true);
    await flushPromises();

    expect(locationProvider.activeWatchCount).toBe(1);
  });
});
