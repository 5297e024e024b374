import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {ThemedText} from '../ThemedText/ThemedText';

/**
 * A centred graphic, headline and sentence.
 *
 * @param {object} props
 * @param {React.ReactNode} [props.graphic] An `IconTile` or an `Illustration`.
 * @param {string} props.title
 * @param {string} [props.titleVariant]
 * @param {React.ReactNode} [props.message]
 */
export function CenteredMessage({
  graphic,
  title,
  titleVariant = 'headlineSmall',
  message,
}) {
  return (
    <View style={styles.message}>
      {graphic && <View style={styles.graphic}>{graphic}</View>}
      <ThemedText role="heading" variant={titleVariant} align="center">
        {title}
      </ThemedText>
      {Boolean(message) && (
        <ThemedText variant="bodyLarge" color="onSurfaceVariant" align="center">
          {message}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {alignSelf: 'stretch', gap: spacing.sm},
  graphic: {alignItems: 'center', marginBottom: spacing.sm},
});
