import {createListenerSet} from './createListenerSet';

/** Like React Native's Appearance, it reports the override while one is set. */
export function createFakeColorSchemeProvider() {
  const {subscribe, notifyListeners} = createListenerSet();
  const state = {deviceColorScheme: 'light', override: null};
  const getColorScheme = () => state.override ?? state.deviceColorScheme;

  function updateState(changes) {
    const previousColorScheme = getColorScheme();
    Object.assign(state, changes);
    if (getColorScheme() !== previousColorScheme) {
      notifyListeners(getColorScheme());
    }
  }

  return {
    getColorScheme,
    subscribe,
    setOverride: override => updateState({override}),

    setColorScheme: deviceColorScheme => updateState({deviceColorScheme}),
    getOverride: () => state.override,
  };
}
