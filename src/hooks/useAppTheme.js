import {useTheme} from 'react-native-paper';

/** @returns {typeof import('../constants/theme').lightTheme} The active theme. */
export function useAppTheme() {
  return useTheme();
}
