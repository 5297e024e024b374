import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';

import {useAppTheme} from '../../hooks/useAppTheme';

/**
 * Text in the type scale. Other props go to React Native's `Text`.
 *
 * @param {object} props
 * @param {string} [props.variant] Key of `typeScale`.
 * @param {string} [props.color] Colour role.
 * @param {boolean} [props.isTabular] Gives all digits the same width.
 * @param {'left' | 'center' | 'right'} [props.align]
 */
export function ThemedText({
  variant = 'bodyMedium',
  color = 'onSurface',
  isTabular = false,
  align = 'auto',
  style,
  ...textProps
}) {
  const {colors} = useAppTheme();
  return (
    <Text
      variant={variant}
      style={[
        {color: colors[color], textAlign: align},
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums']},
});
