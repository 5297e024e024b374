import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {connectivityMonitor} from './connectivityMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const WIFI = {type: 'wifi', isConnected: true, isInternetReachable: null};

/** Like NetInfo, emits the current state on subscription. */
function subscribeOnWifi() {
  const listener = jest.fn();
  connectivityMonitor.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState(WIFI);
  return {listener, emitState};
}

test('disables the reachability probe to an outside host', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  ['the connection drops', {type: 'none', isConnected: false}],
  ['the network type changes', {type: 'cellular'}],
  ['Android validates the network', {isInternetReachable: true}],
])('notifies once when %s', (_, changes) => {
  const {listener, emitState} = subscribeOnWifi();

  emitState({...WIFI, ...changes});

  expect(listener.mock.calls).toEqual([[]]);
});

test('ignores a change of signal strength', () => {
  const {listener, emitState} = subscribeOnWifi();

  emitState({...WIFI, details: {strength: 40}});

  expect(listener).not.toHaveBeenCalled();
});

test('refreshes the state on return to the foreground', () => {
  subscribeOnWifi();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('removes both listeners on unsubscribe', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);
  AppState.addEventListener.mockReturnValueOnce({remove: removeListener});

  connectivityMonitor.subscribe(jest.fn())();

  expect(removeListener).toHaveBeenCalledTimes(2);
});
