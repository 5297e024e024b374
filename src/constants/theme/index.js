import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';

import {darkColors, lightColors} from './colors';
import {fontFamilies, typeScale} from './typography';

export {logoColors, toneRoles} from './colors';
export {fontFamilies} from './typography';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {
  badge: 6,
  checkbox: 7,
  control: 10,
  card: 12,
  floating: 16,
  sheet: 20,
};

/** Heights are minimums; they grow with the font scale. */
export const sizes = {
  touchTarget: 48,
  control: 52,
  floatingButton: 56,
  tabBar: 62,
  floatingButtonClearance: 88,
};

/** Durations are in milliseconds; `curve` holds cubic Bézier control points. */
export const motion = {
  selectionMs: 180,
  enterMs: 260,
  exitMs: 200,
  pulseMs: 900,
  curve: [0.2, 0, 0, 1],
};

function createTheme(baseTheme, colors, shadows) {
  return {
    ...baseTheme,
    colors: {...baseTheme.colors, ...colors},
    fonts: {
      ...baseTheme.fonts,
      ...typeScale,
      default: {fontFamily: fontFamilies.regular},
    },
    shadows,
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors, {
  level1: '0 2px 8px rgba(27, 33, 50, 0.05)',
  level2: '0 6px 16px rgba(27, 33, 50, 0.18)',
  thumb: '0 1px 3px rgba(27, 33, 50, 0.16)',
});

export const darkTheme = createTheme(MD3DarkTheme, darkColors, {
  level1: undefined,
  level2: '0 6px 16px rgba(0, 0, 0, 0.55)',
  thumb: undefined,
});
