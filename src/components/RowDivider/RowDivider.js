import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../hooks/useAppTheme';

/**
 * A line along the top edge of its parent; it takes no space.
 *
 * @param {object} props
 * @param {number} [props.inset] Distance from the left edge.
 */
export function RowDivider({inset = 0}) {
  const {colors} = useAppTheme();
  return (
    <View
      style={[
        styles.divider,
        {left: inset, backgroundColor: colors.outlineVariant},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  divider: {position: 'absolute', top: 0, right: 0, height: 1},
});
