import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../../constants/theme';

/**
 * Two fields side by side, or stacked when a large font leaves them no room.
 *
 * @param {object} props
 * @param {number} [props.minRowWidth] The least window width per unit of font scale.
 * @param {number} [props.widthRatio] The second field's width over the first one's.
 */
export function FieldPair({
  minRowWidth = 300,
  widthRatio = 1,
  children: [firstField, secondField],
}) {
  const {width, fontScale} = useWindowDimensions();
  const isRow = width / fontScale >= minRowWidth;
  return (
    <View style={isRow ? styles.row : styles.column}>
      <View style={isRow && styles.firstCell}>{firstField}</View>
      <View style={isRow && {flex: widthRatio}}>{secondField}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  column: {gap: spacing.md},
  firstCell: {flex: 1},
});
