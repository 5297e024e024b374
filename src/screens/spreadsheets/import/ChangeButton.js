import {StyleSheet} from 'react-native';

import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';

/** The text button at the end of a row of the preview. */
export function ChangeButton(buttonProps) {
  return (
    <ThemedButton
      variant="text"
      isCompact
      label={strings.spreadsheets.preview.change}
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {marginRight: -spacing.sm},
});
