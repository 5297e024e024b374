import {Pressable, StyleSheet, View} from 'react-native';

import {radii, sizes, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {ThemedIcon} from '../ThemedIcon/ThemedIcon';
import {ThemedText} from '../ThemedText/ThemedText';

/**
 * One of a row of exclusive choices: a radio named "label" or "label, count".
 *
 * @param {object} props
 * @param {string} props.label
 * @param {number} [props.count]
 * @param {string} [props.icon]
 * @param {string} [props.iconColor] Colour role while not selected.
 * @param {boolean} props.isSelected
 * @param {() => void} props.onPress
 * @param {boolean} [props.isDisabled]
 */
export function FilterChip({
  label,
  count,
  icon,
  iconColor,
  isSelected,
  onPress,
  isDisabled = false,
  style,
}) {
  const {colors} = useAppTheme();
  const countText = count?.toLocaleString('en-US');
  const unselectedColor = isDisabled ? 'onSurfaceVariant' : 'onSurface';
  const contentColor = isSelected ? 'inverseOnSurface' : unselectedColor;
  const chipColors = isSelected
    ? {
        backgroundColor: colors.inverseSurface,
        borderColor: colors.inverseSurface,
      }
    : {backgroundColor: colors.surface, borderColor: colors.outlineVariant};

  // The target is taller than the chip, so a ripple would spill outside it.
  return (
    <Pressable
      role="radio"
      aria-label={countText ? `${label}, ${countText}` : label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={({pressed}) => [styles.target, pressed && styles.pressed, style]}>
      <View style={[styles.chip, chipColors]}>
        {icon && (
          <ThemedIcon
            name={icon}
            size={16}
            color={isSelected ? contentColor : iconColor}
          />
        )}
        <ThemedText
          variant="labelLarge"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </ThemedText>
        {countText && <ThemedText color={contentColor}>{countText}</ThemedText>}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  pressed: {opacity: 0.7},
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  label: {flexShrink: 1},
});
