import {View} from 'react-native';

import {ThemedText} from '../ThemedText/ThemedText';

/**
 * The live total of an inline `ActionFooter`.
 *
 * @param {object} props
 * @param {string} props.caption
 * @param {string} props.amount Already formatted.
 */
export function TotalSummary({caption, amount}) {
  return (
    <View accessible aria-live="polite">
      <ThemedText color="onSurfaceVariant">{caption}</ThemedText>
      <ThemedText variant="headlineSmall" color="primary" isTabular>
        {amount}
      </ThemedText>
    </View>
  );
}
