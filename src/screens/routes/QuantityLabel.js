import {StyleSheet} from 'react-native';

import {ThemedText} from '../../components/ThemedText/ThemedText';
import {strings} from '../../constants/strings';

/** "12 ×", right-aligned in a column as wide as a tile. */
export function QuantityLabel({quantity, color}) {
  return (
    <ThemedText
      variant="titleNumeric"
      color={color}
      align="right"
      style={styles.label}>
      {strings.routes.quantity(quantity)}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  label: {minWidth: 40},
});
