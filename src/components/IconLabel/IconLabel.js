import {StyleSheet, View} from 'react-native';

import {ThemedIcon} from '../ThemedIcon/ThemedIcon';
import {ThemedText} from '../ThemedText/ThemedText';

/**
 * A small icon before a fact or a note.
 *
 * @param {object} props
 * @param {string} props.icon
 * @param {React.ReactNode} props.label
 * @param {string} [props.variant]
 * @param {string} [props.color]
 * @param {string} [props.iconColor] Defaults to `color`.
 * @param {number} [props.iconSize]
 */
export function IconLabel({
  icon,
  label,
  variant,
  color = 'onSurfaceVariant',
  iconColor = color,
  iconSize = 16,
  style,
}) {
  return (
    <View style={[styles.row, style]}>
      <ThemedIcon name={icon} size={iconSize} color={iconColor} />
      <ThemedText variant={variant} color={color} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  label: {flexShrink: 1},
});
