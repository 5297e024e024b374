import {format} from 'date-fns/format';
import findKey from 'lodash/findKey';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {FieldPair} from '../../../components/FieldPair/FieldPair';
import {FilterChipGroup} from '../../../components/FilterChipGroup/FilterChipGroup';
import {PickerField} from '../../../components/PickerField/PickerField';
import {SectionHeading} from '../../../components/SectionHeading/SectionHeading';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {useAdapters} from '../../../hooks/useAdapters';
import {changeRangeBound} from '../../../models/spreadsheets/deliveryRanges';
import {parseCalendarDate} from '../../../utils/calendarDates';

const text = strings.spreadsheets.export;

export function DeliveryRangeFields({
  presetRanges,
  range,
  isDisabled,
  onChange,
}) {
  const {CalendarPicker} = useAdapters();
  const [editedBoundKey, setEditedBoundKey] = useState(null);

  function handleDateChange(date) {
    setEditedBoundKey(null);
    onChange(changeRangeBound(range, editedBoundKey, date));
  }

  return (
    <View>
      <SectionHeading title={text.period} />
      <FieldPair>
        {['startDate', 'endDate'].map(boundKey => (
          <PickerField
            key={boundKey}
            label={text[boundKey]}
            value={format(parseCalendarDate(range[boundKey]), 'MMM d, yyyy')}
            isDisabled={isDisabled}
            onPress={() => setEditedBoundKey(boundKey)}
          />
        ))}
      </FieldPair>
      <FilterChipGroup
        options={Object.keys(presetRanges).map(presetKey => ({
          value: presetKey,
          label: text.presets[presetKey],
          isDisabled,
        }))}
        value={findKey(presetRanges, range)}
        onChange={presetKey => onChange(presetRanges[presetKey])}
        style={styles.presets}
      />
      {editedBoundKey && (
        <CalendarPicker
          title={text[editedBoundKey]}
          value={range[editedBoundKey]}
          onChange={handleDateChange}
          onDismiss={() => setEditedBoundKey(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  presets: {marginTop: spacing.sm},
});
