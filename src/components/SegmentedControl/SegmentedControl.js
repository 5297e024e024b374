import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

import {radii, sizes, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useSelectionTransition} from '../../hooks/useSelectionTransition';
import {ThemedText} from '../ThemedText/ThemedText';
import {TouchTarget} from '../TouchTarget/TouchTarget';

function Segment({label, count, isSelected, isDisabled, onPress}) {
  const hasCount = Number.isFinite(count);
  return (
    <TouchTarget
      role="tab"
      aria-label={hasCount ? `${label}, ${count}` : label}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.segment}>
      <ThemedText
        variant="labelLarge"
        color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
        align="center"
        maxFontSizeMultiplier={1.5}>
        {label}
      </ThemedText>
      {hasCount && (
        <ThemedText
          variant={isSelected ? 'labelLarge' : 'bodyMedium'}
          color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={1.5}>
          {count}
        </ThemedText>
      )}
    </TouchTarget>
  );
}

/**
 * Chooses one of a few options. Each is a tab named "label" or "label, count".
 *
 * @param {object} props
 * @param {{value: *, label: string, count?: number}[]} props.options
 * @param {*} props.value
 * @param {(value: *) => void} props.onChange
 * @param {string} [props.accessibilityLabel] Name of the group.
 * @param {boolean} [props.isDisabled]
 */
export function SegmentedControl({
  options,
  value,
  onChange,
  accessibilityLabel,
  isDisabled = false,
  style,
}) {
  const {colors, shadows} = useAppTheme();
  const transition = useSelectionTransition('left');
  const selectedIndex = options.findIndex(option => option.value === value);
  const widthPercent = 100 / options.length;

  return (
    <View
      style={[styles.track, {backgroundColor: colors.surfaceVariant}, style]}>
      <View
        role="tablist"
        aria-label={accessibilityLabel}
        style={styles.segments}>
        {selectedIndex >= 0 && (
          <Animated.View
            style={[
              styles.thumb,
              transition,
              {
                width: `${widthPercent}%`,
                left: `${selectedIndex * widthPercent}%`,
                backgroundColor: colors.surfaceRaised,
                boxShadow: shadows.thumb,
              },
            ]}
          />
        )}
        {options.map((option, index) => (
          <Segment
            key={option.label}
            label={option.label}
            count={option.count}
            isSelected={index === selectedIndex}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {paddingHorizontal: spacing.xs, borderRadius: radii.control},
  segments: {flexDirection: 'row'},
  thumb: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    borderRadius: radii.checkbox,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
