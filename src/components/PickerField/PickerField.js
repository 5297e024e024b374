import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {getTitleLineCount} from '../../utils/getTitleLineCount';
import {FieldMessages} from '../FieldMessages/FieldMessages';
import {ThemedIcon} from '../ThemedIcon/ThemedIcon';
import {ThemedText} from '../ThemedText/ThemedText';
import {TouchTarget} from '../TouchTarget/TouchTarget';

/**
 * A field that opens a picker. Its accessible name is "label, value".
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.value]
 * @param {string} [props.placeholder] Shown while there is no `value`.
 * @param {string} [props.icon]
 * @param {string} [props.error]
 * @param {string} [props.hint]
 * @param {() => void} props.onPress
 * @param {boolean} [props.isDisabled]
 */
export function PickerField({
  label,
  value,
  placeholder,
  icon,
  error,
  hint,
  onPress,
  isDisabled = false,
  style,
}) {
  const {colors} = useAppTheme();
  const text = value || placeholder;
  const frameStyle = error
    ? {backgroundColor: colors.surface, borderColor: colors.error}
    : {
        backgroundColor: colors.surfaceVariant,
        borderColor: colors.surfaceVariant,
      };

  return (
    <View style={[styles.field, style]}>
      <TouchTarget
        aria-label={text ? `${label}, ${text}` : label}
        isDisabled={isDisabled}
        onPress={onPress}
        style={[styles.frame, frameStyle]}>
        {icon && <ThemedIcon name={icon} size={20} />}
        <View style={styles.texts}>
          <ThemedText
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={1}>
            {label}
          </ThemedText>
          <ThemedText
            variant="titleSmall"
            color={value && !isDisabled ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={getTitleLineCount()}>
            {text}
          </ThemedText>
        </View>
        {!isDisabled && (
          <ThemedIcon name="chevron-down" size={20} style={styles.chevron} />
        )}
      </TouchTarget>
      <FieldMessages error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  frame: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.control,
  },
  texts: {flex: 1, gap: 2},
  chevron: {marginLeft: -spacing.sm, marginRight: -spacing.xs},
});
