import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';

/** Buttons that share a row's width and wrap when their labels do not fit. */
export function ButtonRow({children, style}) {
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map(button => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {flexGrow: 1, maxWidth: '100%'},
});
