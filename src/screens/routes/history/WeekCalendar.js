import {format} from 'date-fns/format';
import countBy from 'lodash/countBy';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconAction} from '../../../components/IconAction/IconAction';
import {ListCard} from '../../../components/ListCard/ListCard';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {ThemedIcon} from '../../../components/ThemedIcon/ThemedIcon';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {TouchTarget} from '../../../components/TouchTarget/TouchTarget';
import {strings} from '../../../constants/strings';
import {radii, sizes, spacing} from '../../../constants/theme';
import {useAdapters} from '../../../hooks/useAdapters';
import {
  listWeekDates,
  WEEK_DAY_COUNT,
} from '../../../models/routes/routeCalendar';
import {addCalendarDays, parseCalendarDate} from '../../../utils/calendarDates';
import {DayCell} from './DayCell';

const {history} = strings.routes;

/** The week of the selected `date`, with a dot for each of a day's `routes`. */
export function WeekCalendar({date, today, routes, onChange}) {
  const {CalendarPicker} = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const weekDates = listWeekDates(date);
  const routeCountsByDate = countBy(routes, 'date');
  const isCurrentWeek = weekDates.includes(today);

  function handlePickerChange(pickedDate) {
    setIsPickerOpen(false);
    onChange(pickedDate);
  }

  return (
    <ListCard>
      <View style={styles.header}>
        <TouchTarget
          aria-label={history.pickDate}
          onPress={() => setIsPickerOpen(true)}
          style={styles.month}>
          <ThemedIcon name="calendar-month-outline" size={22} color="primary" />
          <ThemedText variant="titleMedium" style={styles.monthName}>
            {format(
              parseCalendarDate(date),
              isCurrentWeek ? 'MMMM yyyy' : 'MMM yyyy',
            )}
          </ThemedText>
        </TouchTarget>
        {!isCurrentWeek && (
          <ThemedButton
            variant="text"
            label={strings.common.today}
            accessibilityLabel={history.goToToday}
            onPress={() => onChange(today)}
          />
        )}
        <IconAction
          icon="chevron-left"
          label={history.previousWeek}
          onPress={() => onChange(addCalendarDays(date, -WEEK_DAY_COUNT))}
        />
        <IconAction
          icon="chevron-right"
          label={history.nextWeek}
          onPress={() => onChange(addCalendarDays(date, WEEK_DAY_COUNT))}
        />
      </View>
      <View style={styles.days}>
        {weekDates.map(weekDate => (
          <DayCell
            key={weekDate}
            date={weekDate}
            routeCount={routeCountsByDate[weekDate] ?? 0}
            isSelected={weekDate === date}
            isToday={weekDate === today}
            onPress={() => onChange(weekDate)}
          />
        ))}
      </View>
      {isPickerOpen && (
        <CalendarPicker
          value={date}
          title={history.pickDate}
          onChange={handlePickerChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', paddingTop: 2},
  month: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.control,
  },
  monthName: {flexShrink: 1},
  days: {flexDirection: 'row', padding: spacing.sm, paddingTop: 0},
});
