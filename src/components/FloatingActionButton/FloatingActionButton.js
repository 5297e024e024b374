import {useIsFocused} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {radii, sizes, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useToastClearance} from '../../hooks/useToastClearance';
import {useUncoveredBottomInset} from '../../hooks/useUncoveredBottomInset';
import {ThemedIcon} from '../ThemedIcon/ThemedIcon';
import {ThemedText} from '../ThemedText/ThemedText';
import {TouchTarget} from '../TouchTarget/TouchTarget';

/**
 * The main action of a list, in the bottom right corner of its parent.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.icon]
 * @param {() => void} props.onPress
 * @param {boolean} [props.isDisabled]
 */
export function FloatingActionButton({
  label,
  icon = 'plus',
  onPress,
  isDisabled = false,
}) {
  const {colors, shadows} = useAppTheme();
  const bottomInset = useUncoveredBottomInset();
  const contentColor = isDisabled ? 'onSurfaceVariant' : 'onPrimary';
  useToastClearance(useIsFocused());

  return (
    <TouchTarget
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        {bottom: spacing.lg + bottomInset},
        isDisabled
          ? {backgroundColor: colors.outlineVariant}
          : {backgroundColor: colors.primary, boxShadow: shadows.level2},
      ]}>
      <ThemedIcon name={icon} size={22} color={contentColor} />
      <ThemedText
        variant={isDisabled ? 'bodyLarge' : 'titleMedium'}
        color={contentColor}>
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    minHeight: sizes.floatingButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.floating,
  },
});
