import {createListenerSet} from './createListenerSet';

export function createFakeAppStateMonitor() {
  const {subscribe, notifyListeners} = createListenerSet();
  return {
    subscribe,
    setForeground: isForeground => notifyListeners(isForeground),
  };
}
