import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {BottomSheet} from '../components/BottomSheet/BottomSheet';
import {ThemedButton} from '../components/ThemedButton/ThemedButton';
import {strings} from '../constants/strings';
import {useAppTheme} from '../hooks/useAppTheme';
import {parseCalendarDate, toCalendarDate} from '../utils/calendarDates';

function AndroidCalendarDialog({value, onChange, onDismiss}) {
  const reportDate = useEffectEvent(date => onChange(toCalendarDate(date)));
  const reportDismissal = useEffectEvent(() => onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(value),
      onValueChange: (event, date) => reportDate(date),
      onDismiss: () => reportDismissal(),
      onError: () => reportDismissal(),
    });
  }, [value]);

  useEffect(
    () => () => {
      DateTimePickerAndroid.dismiss('date');
    },
    [],
  );

  return null;
}

/** The inline calendar also emits while its month wheel turns, so Done confirms the date. */
function IosCalendarSheet({value, title, onChange, onDismiss}) {
  const {colors, dark} = useAppTheme();
  const [selectedDate, setSelectedDate] = useState(() =>
    parseCalendarDate(value),
  );

  return (
    <BottomSheet
      isVisible
      title={title}
      onDismiss={onDismiss}
      footer={
        <ThemedButton
          label={strings.common.done}
          onPress={() => onChange(toCalendarDate(selectedDate))}
        />
      }>
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        onValueChange={(event, date) => setSelectedDate(date)}
        accentColor={colors.primary}
        themeVariant={dark ? 'dark' : 'light'}
        style={styles.calendar}
      />
    </BottomSheet>
  );
}

/** Open for as long as it is mounted. Dates are `yyyy-MM-dd` text. */
export function CalendarPicker(props) {
  return Platform.OS === 'android' ? (
    <AndroidCalendarDialog {...props} />
  ) : (
    <IosCalendarSheet {...props} />
  );
}

const styles = StyleSheet.create({
  calendar: {alignSelf: 'center'},
});
