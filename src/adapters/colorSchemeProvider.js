import {Appearance} from 'react-native';

/** While an override is set, this is the override and not the device's setting. */
const getColorScheme = () =>
  Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';

export const colorSchemeProvider = {
  getColorScheme,

  subscribe(listener) {
    const subscription = Appearance.addChangeListener(() =>
      listener(getColorScheme()),
    );
    return () => subscription.remove();
  },

  setOverride(colorScheme) {
    Appearance.setColorScheme(colorScheme ?? 'unspecified');
  },
};
