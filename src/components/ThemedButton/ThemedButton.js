import {ActivityIndicator, StyleSheet} from 'react-native';

import {radii, sizes, spacing, toneRoles} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {ThemedIcon} from '../ThemedIcon/ThemedIcon';
import {ThemedText} from '../ThemedText/ThemedText';
import {TouchTarget} from '../TouchTarget/TouchTarget';

const FILLED_ROLES = {
  primary: {container: 'primary', content: 'onPrimary'},
  error: {container: 'error', content: 'onError'},
  success: {container: 'success', content: 'onSuccess'},
  neutral: toneRoles.inverse,
};

function getColorRoles(variant, tone, isDisabled) {
  if (variant === 'filled' || variant === 'tonal') {
    if (isDisabled) {
      return {container: 'outlineVariant', content: 'onSurfaceVariant'};
    }
    return variant === 'filled' ? FILLED_ROLES[tone] : toneRoles[tone];
  }
  const enabledContent = tone === 'neutral' ? 'onSurface' : tone;
  return {
    container: variant === 'outlined' ? 'surface' : undefined,
    content: isDisabled ? 'onSurfaceVariant' : enabledContent,
  };
}

/**
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {'filled' | 'tonal' | 'outlined' | 'text'} [props.variant]
 * @param {'primary' | 'error' | 'success' | 'neutral'} [props.tone] Defaults
 *   to neutral when outlined and to primary otherwise.
 * @param {string} [props.icon]
 * @param {boolean} [props.isCompact]
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 * @param {boolean} [props.isDisabled]
 * @param {string} [props.accessibilityLabel] Defaults to `label`.
 */
export function ThemedButton({
  label,
  onPress,
  variant = 'filled',
  tone = variant === 'outlined' ? 'neutral' : 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}) {
  const {colors} = useAppTheme();
  const {container, content} = getColorRoles(variant, tone, isDisabled);
  const isSmall = isCompact || variant === 'text';

  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isSmall && styles.small,
        variant === 'outlined' && styles.outlined,
        {
          backgroundColor: colors[container],
          borderColor: colors.outlineVariant,
        },
        style,
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && (
        <ThemedIcon name={icon} size={20} color={content} />
      )}
      <ThemedText
        variant={isSmall ? 'titleSmall' : 'titleMedium'}
        color={content}
        align="center"
        style={styles.label}>
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  small: {minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: spacing.md},
  outlined: {borderWidth: 1},
  label: {flexShrink: 1},
});
