import {StyleSheet, View} from 'react-native';

import {radii, spacing, toneRoles} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {TouchTarget} from '../TouchTarget/TouchTarget';

/**
 * A card. With `onPress` or `onLongPress` it is one button and must contain no
 * other. Other props (`role`, `aria-*`) go to the container.
 *
 * @param {object} props
 * @param {boolean} [props.isPadded] Omit when the children are `ListRow`s.
 * @param {boolean} [props.isSelected]
 * @param {string} [props.tone] Key of `toneRoles`; makes the card flat and tinted.
 * @param {() => void} [props.onPress]
 * @param {() => void} [props.onLongPress]
 */
export function ListCard({
  isPadded = false,
  isSelected = false,
  tone,
  style,
  children,
  ...containerProps
}) {
  const {colors, shadows} = useAppTheme();
  const Container =
    containerProps.onPress || containerProps.onLongPress ? TouchTarget : View;
  const surfaceStyle = tone
    ? {backgroundColor: colors[toneRoles[tone].container]}
    : {
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: isSelected ? colors.primary : colors.outlineVariant,
        boxShadow: shadows.level1,
      };

  return (
    <Container
      style={[styles.card, isPadded && styles.padded, surfaceStyle, style]}
      {...containerProps}>
      {children}
      {isSelected && (
        // An overlay thickens the border without moving the content.
        <View style={[styles.selection, {borderColor: colors.primary}]} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, overflow: 'hidden'},
  padded: {padding: spacing.lg},
  selection: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderRadius: radii.card - 1,
    pointerEvents: 'none',
  },
});
