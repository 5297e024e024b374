import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

import {radii, sizes, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useSelectionTransition} from '../../hooks/useSelectionTransition';
import {useToastClearance} from '../../hooks/useToastClearance';
import {ThemedIcon} from '../ThemedIcon/ThemedIcon';
import {ThemedText} from '../ThemedText/ThemedText';
import {TouchTarget} from '../TouchTarget/TouchTarget';

function Tab({options, isSelected, onPress}) {
  const {
    title,
    tabBarIconName,
    tabBarActiveIconName = tabBarIconName,
  } = options;
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  return (
    <TouchTarget
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      <View style={styles.iconBox}>
        <ThemedIcon
          name={isSelected ? tabBarActiveIconName : tabBarIconName}
          color={color}
        />
      </View>
      <ThemedText
        variant="labelMedium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}>
        {title}
      </ThemedText>
    </TouchTarget>
  );
}

/**
 * Use as `tabBar={props => <MainTabBar {...props} />}`. Reads the screen
 * options `title`, `tabBarIconName`, `tabBarActiveIconName` and
 * `isTabBarHidden`.
 *
 * @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props
 */
export function MainTabBar({state, descriptors, navigation, insets}) {
  const {colors} = useAppTheme();
  const transition = useSelectionTransition('left');
  const focusedRoute = state.routes[state.index];
  const tabWidthPercent = 100 / state.routes.length;
  useToastClearance(useIsFocused());

  if (descriptors[focusedRoute.key].options.isTabBarHidden) {
    return null;
  }

  function selectTab(route) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (route !== focusedRoute && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}>
      <View role="tablist" style={styles.tabs}>
        <Animated.View
          style={[
            styles.indicatorSlot,
            transition,
            {
              width: `${tabWidthPercent}%`,
              left: `${state.index * tabWidthPercent}%`,
            },
          ]}>
          <View
            style={[styles.iconBox, {backgroundColor: colors.primaryContainer}]}
          />
        </Animated.View>
        {state.routes.map(route => (
          <Tab
            key={route.key}
            options={descriptors[route.key].options}
            isSelected={route === focusedRoute}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const ICON_TOP = 7;

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1, paddingHorizontal: spacing.sm},
  tabs: {flexDirection: 'row'},
  tab: {
    flex: 1,
    minHeight: sizes.tabBar - 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: ICON_TOP,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
  },
  indicatorSlot: {position: 'absolute', top: ICON_TOP, alignItems: 'center'},
  iconBox: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
