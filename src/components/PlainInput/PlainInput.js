import {StyleSheet, TextInput} from 'react-native';

import {useAppTheme} from '../../hooks/useAppTheme';

/**
 * A `TextInput` with the theme's font and colours and no frame of its own.
 *
 * @param {import('react-native').TextInputProps & {variant?: string}} props
 */
export function PlainInput({variant = 'bodyLarge', style, ...inputProps}) {
  const {colors, fonts, dark} = useAppTheme();
  // A line height shifts the text of a single-line input down on iOS.
  const {lineHeight, ...font} = fonts[variant];
  return (
    <TextInput
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[
        styles.input,
        font,
        inputProps.multiline && {lineHeight},
        {color: colors.onSurface},
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0},
});
