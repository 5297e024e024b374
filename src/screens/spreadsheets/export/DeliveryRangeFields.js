import {format} from 'date-fns/format';
import findKey from 'lodash/findKey';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {FilterChip} from '../../../components/FilterChip/FilterChip';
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
  const selectedPresetKey = findKey(presetRanges, range);

  function handleDateChange(date) {
    setEditedBoundKey(null);
    onChange(changeRangeBound(range, editedBoundKey, date));
  }

  return (
    <View>
      <SectionHeading title={text.period} />
      <View style={styles.bounds}>
        {['startDate', 'endDate'].map(boundKey => (
          <PickerField
            key={boundKey}
            label={text[boundKey]}
            value={format(parseCalendarDate(range[boundKey]), 'MMM d, yyyy')}
            isDisabled={isDisabled}
            onPress={() => setEditedBoundKey(boundKey)}
            style={styles.bound}
          />
        ))}
      </View>
      <View role="radiogroup" style={styles.presets}>
        {Object.entries(presetRanges).map(([presetKey, presetRange]) => (
          <FilterChip
            key={presetKey}
            label={text.presets[presetKey]}
            isSelected={presetKey === selectedPresetKey}
            isDisabled={isDisabled}
            onPress={() => onChange(presetRange)}
          />
        ))}
      </View>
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
  bounds: {flexDirection: 'row', gap: spacing.sm},
  bound: {flex: 1},
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
});
