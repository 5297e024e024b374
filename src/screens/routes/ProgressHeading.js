import {StyleSheet, View} from 'react-native';

import {ThemedText} from '../../components/ThemedText/ThemedText';
import {spacing} from '../../constants/theme';

/** The headline of a tab, with `children` on its right. */
export function ProgressHeading({title, children}) {
  return (
    <View style={styles.row}>
      <ThemedText role="heading" variant="headlineSmall">
        {title}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
