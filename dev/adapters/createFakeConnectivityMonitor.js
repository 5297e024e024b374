import {createListenerSet} from './createListenerSet';

export function createFakeConnectivityMonitor() {
  const {subscribe, notifyListeners} = createListenerSet();
  return {subscribe, emitChange: () => notifyListeners()};
}
