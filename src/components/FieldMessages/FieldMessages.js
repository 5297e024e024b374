import {View} from 'react-native';

import {ThemedText} from '../ThemedText/ThemedText';

/**
 * The lines below a form control.
 *
 * @param {object} props
 * @param {string} [props.error] Announced when it appears.
 * @param {string} [props.hint]
 */
export function FieldMessages({error, hint}) {
  if (!error && !hint) {
    return null;
  }
  return (
    <View>
      {Boolean(error) && (
        <ThemedText
          role="alert"
          aria-live="polite"
          variant="labelLarge"
          color="error">
          {error}
        </ThemedText>
      )}
      {Boolean(hint) && (
        <ThemedText color="onSurfaceVariant">{hint}</ThemedText>
      )}
    </View>
  );
}
