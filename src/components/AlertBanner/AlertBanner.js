import {StyleSheet, View} from 'react-native';

import {radii, sizes, spacing, toneRoles} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {ThemedIcon} from '../ThemedIcon/ThemedIcon';
import {ThemedText} from '../ThemedText/ThemedText';
import {TouchTarget} from '../TouchTarget/TouchTarget';

const DEFAULT_ICONS = {
  primary: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  error: 'alert-circle',
  inverse: 'information-outline',
};

/**
 * An inline notice. It is one compact line unless it has both `title` and
 * `message`.
 *
 * @param {object} props
 * @param {'primary' | 'success' | 'warning' | 'error' | 'inverse'} [props.tone]
 * @param {string} [props.icon] Defaults to the icon of the tone.
 * @param {string} [props.title]
 * @param {React.ReactNode} [props.message]
 * @param {string} [props.actionLabel]
 * @param {() => void} [props.onAction]
 * @param {React.ReactNode} [props.children] Shown below the text.
 */
export function AlertBanner({
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  children,
  style,
}) {
  const {colors} = useAppTheme();
  const {container, content} = toneRoles[tone];
  const isCompact = !title || !message;
  const isUrgent = tone === 'error';

  return (
    <View style={[styles.banner, {backgroundColor: colors[container]}, style]}>
      <View style={[styles.row, isCompact && styles.compactRow]}>
        <ThemedIcon name={icon} size={isCompact ? 20 : 24} color={content} />
        <View
          accessible
          role={isUrgent ? 'alert' : undefined}
          aria-live={isUrgent ? 'assertive' : 'polite'}
          style={styles.texts}>
          {Boolean(title) && (
            <ThemedText
              variant={isCompact ? 'labelLarge' : 'titleSmall'}
              color={content}>
              {title}
            </ThemedText>
          )}
          {Boolean(message) && (
            <ThemedText color={content}>{message}</ThemedText>
          )}
        </View>
        {Boolean(actionLabel) && (
          <TouchTarget onPress={onAction} style={styles.action}>
            <ThemedText variant="titleSmall" color={content} align="center">
              {actionLabel}
            </ThemedText>
          </TouchTarget>
        )}
      </View>
      {children && <View style={styles.children}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: radii.card},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  compactRow: {gap: spacing.sm, paddingLeft: spacing.md},
  texts: {flex: 1, paddingVertical: 11},
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '50%',
    justifyContent: 'center',
    marginLeft: -spacing.sm,
    marginRight: -spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  children: {gap: spacing.sm, padding: spacing.md, paddingTop: 0},
});
