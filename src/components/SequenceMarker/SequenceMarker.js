import {StyleSheet, View} from 'react-native';

import {fontFamilies, toneRoles} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {ThemedText} from '../ThemedText/ThemedText';

function getColorRoles(variant, color) {
  switch (variant) {
    case 'tonal':
      return {...toneRoles.primary, border: toneRoles.primary.container};
    case 'outlined':
      return {container: 'surface', content: 'onSurface', border: color};
    default:
      return {container: color, content: 'onPrimary', border: color};
  }
}

/**
 * A numbered circle for a stop or a step.
 *
 * @param {object} props
 * @param {number} props.number
 * @param {'filled' | 'tonal' | 'outlined'} [props.variant]
 * @param {string} [props.color] Colour role of the fill or the outline.
 * @param {number} [props.size]
 */
export function SequenceMarker({
  number,
  variant = 'filled',
  color = 'primary',
  size = 28,
}) {
  const {colors} = useAppTheme();
  const {container, content, border} = getColorRoles(variant, color);
  return (
    <View
      style={[
        styles.marker,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors[container],
          borderColor: colors[border],
        },
      ]}>
      <ThemedText
        variant={size > 28 ? 'titleMedium' : 'labelMedium'}
        color={content}
        allowFontScaling={false}
        style={styles.number}>
        {number}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {alignItems: 'center', justifyContent: 'center', borderWidth: 2},
  number: {fontFamily: fontFamilies.bold},
});
