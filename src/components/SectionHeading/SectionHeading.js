import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {ThemedButton} from '../ThemedButton/ThemedButton';
import {ThemedText} from '../ThemedText/ThemedText';

/**
 * The line above a card or list, with its own space above and below.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.detail] Text on the right.
 * @param {string} [props.actionLabel] A text button on the right.
 * @param {() => void} [props.onAction]
 */
export function SectionHeading({title, detail, actionLabel, onAction, style}) {
  return (
    <View style={[styles.heading, !actionLabel && styles.padded, style]}>
      <ThemedText role="heading" variant="labelLarge" color="onSurfaceVariant">
        {title}
      </ThemedText>
      {Boolean(detail) && (
        <ThemedText color="onSurfaceVariant">{detail}</ThemedText>
      )}
      {Boolean(actionLabel) && (
        <ThemedButton
          variant="text"
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  padded: {paddingTop: spacing.lg, paddingBottom: spacing.sm},
  action: {marginRight: -spacing.md},
});
