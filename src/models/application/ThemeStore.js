import {flow, getEnv, types} from 'mobx-state-tree';

const PREFERENCE_KEY = 'themePreference';

export const THEME_PREFERENCES = ['light', 'dark', 'system'];

export const ThemeStore = types
  .model('ThemeStore', {
    preference: types.optional(types.enumeration(THEME_PREFERENCES), 'system'),
    deviceColorScheme: 'light',
  })
  .views(self => ({
    get colorScheme() {
      return self.preference === 'system'
        ? self.deviceColorScheme
        : self.preference;
    },
  }))
  .actions(self => {
    const {colorSchemeProvider, preferenceStorage} = getEnv(self).adapters;

    function applyPreference(preference) {
      self.preference = preference;
      colorSchemeProvider.setOverride(
        preference === 'system' ? null : preference,
      );
      self.readDeviceColorScheme();
    }

    return {
      afterCreate() {
        self.readDeviceColorScheme();
      },

      readDeviceColorScheme() {
        self.deviceColorScheme = colorSchemeProvider.getColorScheme();
      },

      restorePreference: flow(function* () {
        const stored = yield preferenceStorage
          .getItem(PREFERENCE_KEY)
          .catch(() => null);
        applyPreference(THEME_PREFERENCES.includes(stored) ? stored : 'system');
      }),

      choosePreference(preference) {
        applyPreference(preference);
        return preferenceStorage.setItem(PREFERENCE_KEY, preference);
      },
    };
  });
