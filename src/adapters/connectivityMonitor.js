import NetInfo from '@react-native-community/netinfo';
import {appStateMonitor} from './appStateMonitor';

// By default NetInfo polls a Google host on iOS. `configure` drops existing
// listeners, so it runs once, before any subscription.
NetInfo.configure({reachabilityShouldRun: () => false});

const describeConnection = ({type, isConnected, isInternetReachable}) =>
  [type, isConnected, isInternetReachable === true].join();

export const connectivityMonitor = {
  subscribe(listener) {
    // NetInfo also emits on subscription and when only the signal strength changes.
    let lastConnection = null;
    const unsubscribeFromNetwork = NetInfo.addEventListener(state => {
      const previousConnection = lastConnection;
      lastConnection = describeConnection(state);
      if (
        previousConnection !== null &&
        previousConnection !== lastConnection
      ) {
        listener();
      }
    });

    // iOS delivers no network events in the background.
    const unsubscribeFromAppState = appStateMonitor.subscribe(isForeground => {
      if (isForeground) {
        NetInfo.refresh();
      }
    });

    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
    };
  },
};
