import {StyleSheet} from 'react-native';

import {SearchField} from '../../../components/SearchField/SearchField';
import {FIELD_LIMITS} from '../../../constants/fieldLimits';
import {spacing} from '../../../constants/theme';

/** Stays above a picker's list. Focusing it selects the text, so typing starts the next search. */
export function PickerSearchField(fieldProps) {
  return (
    <SearchField
      selectTextOnFocus
      maxLength={FIELD_LIMITS.searchLength}
      style={styles.field}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  field: {marginHorizontal: spacing.lg, marginTop: spacing.xs},
});
