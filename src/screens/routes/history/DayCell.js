import {format} from 'date-fns/format';
import times from 'lodash/times';
import {StyleSheet, View} from 'react-native';

import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {TouchTarget} from '../../../components/TouchTarget/TouchTarget';
import {strings} from '../../../constants/strings';
import {radii, spacing} from '../../../constants/theme';
import {useAppTheme} from '../../../hooks/useAppTheme';
import {parseCalendarDate} from '../../../utils/calendarDates';
import {formatCalendarDate} from '../../../utils/formatDates';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 5;

function getColorRoles(isSelected, isToday) {
  if (isSelected) {
    return {container: 'primary', content: 'onPrimary'};
  }
  return isToday
    ? {container: 'primaryContainer', content: 'onPrimaryContainer'}
    : {};
}

export function DayCell({date, routeCount, isSelected, isToday, onPress}) {
  const {colors} = useAppTheme();
  const {container, content} = getColorRoles(isSelected, isToday);
  const day = parseCalendarDate(date);

  return (
    <TouchTarget
      aria-label={strings.routes.history.dayLabel(
        formatCalendarDate(date),
        routeCount,
      )}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.cell, {backgroundColor: colors[container]}]}>
      <ThemedText
        variant="bodySmall"
        color={content ?? 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.3}>
        {format(day, 'EEE')}
      </ThemedText>
      <ThemedText variant="titleMedium" color={content}>
        {format(day, 'd')}
      </ThemedText>
      <View style={styles.dots}>
        {times(Math.min(routeCount, MAX_DOT_COUNT), index => (
          <View
            key={index}
            style={[
              styles.dot,
              {backgroundColor: colors[content ?? 'primary']},
            ]}
          />
        ))}
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  dots: {height: DOT_SIZE, flexDirection: 'row', gap: 3},
  dot: {width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2},
});
