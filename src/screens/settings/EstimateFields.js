import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {FieldPair} from '../../components/FieldPair/FieldPair';
import {FormTextField} from '../../components/FormTextField/FormTextField';
import {IconLabel} from '../../components/IconLabel/IconLabel';
import {ListCard} from '../../components/ListCard/ListCard';
import {SegmentedControl} from '../../components/SegmentedControl/SegmentedControl';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {toDisplayedSpeed, toSpeedKmh} from '../../models/settings/averageSpeed';
import {parseWholeNumber} from './organizationSchema';

const text = strings.settings.organization;

const UNIT_OPTIONS = Object.entries(text.distanceUnits).map(
  ([value, label]) => ({value, label}),
);

function WholeNumberField({unit, ...fieldProps}) {
  return (
    <FormTextField
      keyboardType="number-pad"
      returnKeyType="done"
      selectTextOnFocus
      trailing={
        <ThemedText
          variant="bodyLarge"
          color="onSurfaceVariant"
          style={styles.unit}>
          {unit}
        </ThemedText>
      }
      {...fieldProps}
    />
  );
}

export function EstimateFields({form, storedSpeedKmh}) {
  const {field: unitField} = useController({
    control: form.control,
    name: 'distanceUnit',
  });

  function changeUnit(distanceUnit) {
    const speed = parseWholeNumber(form.getValues('averageSpeed'));
    if (!Number.isNaN(speed)) {
      const speedKmh = toSpeedKmh(speed, unitField.value, storedSpeedKmh);
      form.setValue(
        'averageSpeed',
        String(toDisplayedSpeed(speedKmh, distanceUnit)),
      );
    }
    form.clearErrors('averageSpeed');
    unitField.onChange(distanceUnit);
  }

  return (
    <ListCard isPadded style={styles.card}>
      <SegmentedControl
        accessibilityLabel={text.distanceUnit}
        options={UNIT_OPTIONS}
        value={unitField.value}
        onChange={changeUnit}
      />
      <FieldPair>
        <WholeNumberField
          form={form}
          name="averageSpeed"
          label={text.speed}
          unit={text.speedUnits[unitField.value]}
        />
        <WholeNumberField
          form={form}
          name="stopDurationMin"
          label={text.stopDuration}
          unit={text.minutes}
        />
      </FieldPair>
      <IconLabel icon="information-outline" label={text.estimatesNote} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg},
  unit: {paddingRight: spacing.md},
});
