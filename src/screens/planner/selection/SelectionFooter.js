import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {ActionFooter} from '../../../components/ActionFooter/ActionFooter';
import {SegmentedProgress} from '../../../components/SegmentedProgress/SegmentedProgress';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {FIELD_LIMITS} from '../../../constants/fieldLimits';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {useSession} from '../../../hooks/useSession';
import {joinFacts} from '../../../utils/joinFacts';
import {UnavailableOrdersBanner} from '../UnavailableOrdersBanner';

const {planner} = strings;
const SEGMENT_COUNT = FIELD_LIMITS.routeStopCount;

function describeStopCountProblem(draft) {
  const {excessStopCount, missingDriverCount} = draft;
  if (missingDriverCount > 0) {
    return planner.selection.addDrivers(missingDriverCount, excessStopCount);
  }
  if (excessStopCount > 0) {
    return planner.selection.removeStops(excessStopCount);
  }
  return draft.editedRoute && draft.selection.stops.length === 0
    ? planner.selection.keepOneOrder
    : null;
}

/** With several drivers, a segment stands for several stops. */
function buildSegments(stopCount, stopLimit) {
  const filledCount = Math.ceil((stopCount * SEGMENT_COUNT) / stopLimit);
  const filledStatus = stopCount > stopLimit ? 'failed' : 'current';
  return times(SEGMENT_COUNT, index =>
    index < filledCount ? filledStatus : 'pending',
  );
}

const StopCounter = observer(function StopCounter({draft}) {
  const {stops, selectedOrderIds} = draft.selection;
  const problem = describeStopCountProblem(draft);
  return (
    <View style={styles.counter}>
      <View style={styles.figures}>
        <ThemedText
          aria-live="polite"
          variant="titleMedium"
          color={problem ? 'error' : 'onSurface'}>
          {planner.selection.stopFraction(stops.length, draft.stopLimit)}
        </ThemedText>
        <ThemedText color="onSurfaceVariant">
          {joinFacts(
            planner.orderCount(selectedOrderIds.size),
            planner.itemCount(sumBy(stops, 'itemCount')),
          )}
        </ThemedText>
      </View>
      <SegmentedProgress
        segments={buildSegments(stops.length, draft.stopLimit)}
      />
      {problem && (
        <ThemedText role="alert" color="error">
          {problem}
        </ThemedText>
      )}
    </View>
  );
});

export const SelectionFooter = observer(function SelectionFooter({
  draft,
  onContinue,
}) {
  const {isOffline} = useSession();
  const {selection, hasStopSequence} = draft;
  if (selection.buyers.length + selection.unavailableOrders.length === 0) {
    return null;
  }
  return (
    <ActionFooter summary={<StopCounter draft={draft} />}>
      <UnavailableOrdersBanner selection={selection} />
      <ThemedButton
        icon={hasStopSequence ? 'arrow-right' : 'lightning-bolt'}
        label={hasStopSequence ? planner.selection.next : planner.optimize}
        isDisabled={
          isOffline || selection.stops.length === 0 || draft.excessStopCount > 0
        }
        onPress={onContinue}
      />
    </ActionFooter>
  );
});

const styles = StyleSheet.create({
  counter: {gap: spacing.sm},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
