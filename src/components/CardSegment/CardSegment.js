import {StyleSheet, View} from 'react-native';

import {radii} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';

/**
 * Wraps a row of a virtualized list so that adjacent rows form one card.
 *
 * @param {object} props
 * @param {boolean} props.isFirst
 * @param {boolean} props.isLast
 */
export function CardSegment({isFirst, isLast, style, children}) {
  const {colors} = useAppTheme();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        {backgroundColor: colors.surface, borderColor: colors.outlineVariant},
        style,
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden'},
  // The margins cancel the borders: rows one point apart leave gaps in FlashList.
  first: {
    borderTopWidth: 1,
    marginTop: -1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    marginBottom: -1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
