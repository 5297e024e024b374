import {StyleSheet, View} from 'react-native';

import {SegmentedProgress} from '../../../components/SegmentedProgress/SegmentedProgress';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {ProgressHeading} from '../ProgressHeading';

const {itemCount, loading: text} = strings.routes;

function getSegment(entry, currentEntry) {
  if (entry.isLoaded === true) {
    return 'done';
  }
  return entry === currentEntry ? 'current' : 'pending';
}

export function LoadingSummary({entries, vehicle, currentEntry, isCheckable}) {
  const loadedCount = entries.filter(entry => entry.isLoaded === true).length;
  return (
    <View style={styles.summary}>
      <ProgressHeading
        title={
          isCheckable ? text.progress(loadedCount, entries.length) : text.title
        }>
        <ThemedText color="onSurfaceVariant">
          {isCheckable
            ? text.itemProgress(vehicle.loadedQuantity, vehicle.quantity)
            : itemCount(vehicle.quantity)}
        </ThemedText>
      </ProgressHeading>
      {isCheckable && (
        <>
          <SegmentedProgress
            segments={entries.map(entry => getSegment(entry, currentEntry))}
          />
          <ThemedText color="onSurfaceVariant">
            {loadedCount === entries.length ? text.allLoaded : text.hint}
          </ThemedText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
