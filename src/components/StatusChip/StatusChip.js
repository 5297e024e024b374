import {StyleSheet, View} from 'react-native';

import {radii, spacing, toneRoles} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {ThemedIcon} from '../ThemedIcon/ThemedIcon';
import {ThemedText} from '../ThemedText/ThemedText';

/**
 * @param {object} props
 * @param {string} props.label
 * @param {'neutral' | 'primary' | 'success' | 'warning' | 'error'} [props.tone]
 * @param {string} [props.icon]
 * @param {boolean} [props.isFilled] False leaves coloured text with no fill.
 */
export function StatusChip({
  label,
  tone = 'neutral',
  icon,
  isFilled = true,
  style,
}) {
  const {colors} = useAppTheme();
  const {container, content} = toneRoles[tone];
  return (
    <View
      style={[
        styles.chip,
        isFilled && [styles.filled, {backgroundColor: colors[container]}],
        style,
      ]}>
      {icon && (
        <ThemedIcon name={icon} size={14} color={content} style={styles.icon} />
      )}
      <ThemedText
        variant="labelMedium"
        color={content}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  filled: {paddingHorizontal: spacing.sm, borderRadius: radii.badge},
  icon: {marginLeft: -2},
});
