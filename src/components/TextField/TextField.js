import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {strings} from '../../constants/strings';
import {radii, sizes, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {FieldMessages} from '../FieldMessages/FieldMessages';
import {PlainInput} from '../PlainInput/PlainInput';
import {ThemedIcon} from '../ThemedIcon/ThemedIcon';
import {ThemedText} from '../ThemedText/ThemedText';

function getFrameStyle(colors, hasError, isFocused) {
  if (!hasError && !isFocused) {
    return {
      backgroundColor: colors.surfaceVariant,
      borderColor: colors.surfaceVariant,
    };
  }
  return {
    backgroundColor: colors.surface,
    borderColor: hasError ? colors.error : colors.primary,
  };
}

/**
 * A labelled input. `style` goes to the container; `ref` and other props go to
 * React Native's `TextInput`.
 *
 * @param {object} props
 * @param {string} props.label Also the input's accessible name.
 * @param {boolean} [props.isOptional]
 * @param {string} [props.error]
 * @param {string} [props.hint]
 * @param {string} [props.icon]
 * @param {string} [props.prefix] For example a currency symbol.
 * @param {React.ReactNode} [props.trailing] An `IconAction`.
 */
export function TextField({
  label,
  isOptional = false,
  error,
  hint,
  icon,
  prefix,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const {colors} = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);

  return (
    <View style={[styles.field, style]}>
      <ThemedText variant="labelLarge" color="onSurfaceBody">
        {label}
        {isOptional && (
          <ThemedText color="onSurfaceVariant">
            {' '}
            {strings.components.optional}
          </ThemedText>
        )}
      </ThemedText>
      <View style={[styles.frame, getFrameStyle(colors, hasError, isFocused)]}>
        {icon && <ThemedIcon name={icon} size={22} style={styles.icon} />}
        {Boolean(prefix) && (
          <ThemedText
            variant="bodyLarge"
            color="onSurfaceVariant"
            style={styles.prefix}>
            {prefix}
          </ThemedText>
        )}
        <PlainInput
          accessibilityLabel={label}
          accessibilityHint={error || hint}
          aria-invalid={hasError}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputProps.editable === false && {color: colors.onSurfaceVariant},
          ]}
          {...inputProps}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
        {hasError && !trailing && (
          <ThemedIcon name="alert-circle" size={22} color="error" />
        )}
      </View>
      <FieldMessages error={error} hint={hint} />
    </View>
  );
}

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  field: {gap: 6},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.control,
  },
  icon: {marginRight: 10},
  prefix: {marginRight: 6},
  input: {flex: 1, minHeight: sizes.control - 2 * BORDER_WIDTH},
  multiline: {
    minHeight: 80,
    maxHeight: 180,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  trailing: {marginRight: -spacing.md},
});
