import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {FormTextField} from '../../components/FormTextField/FormTextField';
import {ListCard} from '../../components/ListCard/ListCard';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {
  formatCurrencyName,
  formatTimeZoneWithCountry,
  listCurrencyOptions,
  listTimeZoneOptions,
} from '../../models/settings/regionalOptions';
import {SearchablePickerField} from './SearchablePickerField';

const text = strings.settings.organization;

export function RegionFields({form, proposedTimeZone}) {
  const timeZone = useWatch({control: form.control, name: 'timeZone'});
  return (
    <ListCard isPadded style={styles.card}>
      <FormTextField
        form={form}
        name="organizationName"
        label={text.name}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SearchablePickerField
        form={form}
        name="currencyCode"
        label={text.currency}
        icon="cash-multiple"
        listOptions={listCurrencyOptions}
        formatValue={formatCurrencyName}
        searchPlaceholder={text.currencySearch}
      />
      <SearchablePickerField
        form={form}
        name="timeZone"
        label={text.timeZone}
        icon="earth"
        hint={
          timeZone === proposedTimeZone
            ? text.proposedTimeZoneHint
            : text.timeZoneHint
        }
        listOptions={listTimeZoneOptions}
        formatValue={formatTimeZoneWithCountry}
        searchPlaceholder={text.timeZoneSearch}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
