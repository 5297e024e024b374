import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Returns the bottom safe-area inset, or 0 on a tab, whose bar covers it. */
export function useUncoveredBottomInset() {
  const {bottom} = useSafeAreaInsets();
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isInsideTab ? 0 : bottom;
}
