import {
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  endOfWeek,
  format,
  isSameMonth,
  parseISO,
  startOfMonth,
  startOfWeek,
} from 'date-fns';
import chunk from 'lodash/chunk';
import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {BottomSheet} from '../../src/components/BottomSheet/BottomSheet';
import {IconAction} from '../../src/components/IconAction/IconAction';
import {ThemedText} from '../../src/components/ThemedText/ThemedText';
import {radii, sizes, spacing} from '../../src/constants/theme';
import {useAdapters} from '../../src/hooks/useAdapters';
import {useAppTheme} from '../../src/hooks/useAppTheme';
import {toCalendarDate} from '../../src/utils/calendarDates';

const WEEK_OPTIONS = {weekStartsOn: 1};
const MAXIMUM_WEEK_COUNT = 6;

function listWeeks(month) {
  const days = eachDayOfInterval({
    start: startOfWeek(startOfMonth(month), WEEK_OPTIONS),
    end: endOfWeek(endOfMonth(month), WEEK_OPTIONS),
  });
  return chunk(days, 7);
}

function DayCell({day, isSelected, onPress}) {
  const {clock} = useAdapters();
  const {colors} = useAppTheme();
  const isToday = toCalendarDate(day) === toCalendarDate(clock.now());
  const unselectedColor = isToday ? 'onPrimaryContainer' : 'onSurface';
  return (
    <Pressable
      role="button"
      aria-label={format(day, 'MMMM d, yyyy')}
      aria-selected={isSelected}
      onPress={onPress}
      style={({pressed}) => [
        styles.cell,
        (isToday || pressed) && {backgroundColor: colors.primaryContainer},
        isSelected && {backgroundColor: colors.primary},
      ]}>
      <ThemedText
        variant={isSelected || isToday ? 'titleMedium' : 'bodyLarge'}
        color={isSelected ? 'onPrimary' : unselectedColor}>
        {format(day, 'd')}
      </ThemedText>
    </Pressable>
  );
}

/** A month grid in place of the phone's date picker. */
export function FakeCalendarPicker({value, title, onChange, onDismiss}) {
  const [month, setMonth] = useState(parseISO(value));
  const weeks = listWeeks(month);

  const renderDay = day =>
    isSameMonth(day, month) ? (
      <DayCell
        key={day.getTime()}
        day={day}
        isSelected={toCalendarDate(day) === value}
        onPress={() => onChange(toCalendarDate(day))}
      />
    ) : (
      <View key={day.getTime()} style={styles.cell} />
    );

  return (
    <BottomSheet isVisible title={title} onDismiss={onDismiss}>
      <View style={styles.row}>
        <ThemedText variant="titleMedium" style={styles.fill}>
          {format(month, 'MMMM yyyy')}
        </ThemedText>
        <IconAction
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconAction
          icon="chevron-right"
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0].map(day => (
          <ThemedText
            key={day.getTime()}
            variant="bodySmall"
            color="onSurfaceVariant"
            align="center"
            style={styles.fill}>
            {format(day, 'EEE')}
          </ThemedText>
        ))}
      </View>
      <View style={styles.grid}>
        {weeks.map((week, index) => (
          <View key={index} style={styles.row}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs},
  fill: {flex: 1},
  grid: {height: MAXIMUM_WEEK_COUNT * sizes.touchTarget},
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
    borderRadius: radii.control,
  },
});
