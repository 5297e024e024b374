import {StyleSheet, View} from 'react-native';

import {strings} from '../../constants/strings';
import {radii, sizes, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {IconAction} from '../IconAction/IconAction';
import {PlainInput} from '../PlainInput/PlainInput';
import {ThemedIcon} from '../ThemedIcon/ThemedIcon';

/**
 * `style` goes to the container; other props go to React Native's `TextInput`.
 *
 * @param {object} props
 * @param {string} props.value
 * @param {(text: string) => void} props.onChangeText
 * @param {string} props.placeholder Also the input's accessible name.
 */
export function SearchField({style, ...inputProps}) {
  const {colors} = useAppTheme();
  const {value, onChangeText, placeholder} = inputProps;
  return (
    <View
      style={[styles.field, {backgroundColor: colors.surfaceVariant}, style]}>
      <ThemedIcon name="magnify" size={22} />
      <PlainInput
        role="searchbox"
        accessibilityLabel={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {Boolean(value) && (
        <IconAction
          icon="close-circle"
          label={strings.components.clearSearch}
          color="onSurfaceVariant"
          size={20}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
  input: {flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm},
});
