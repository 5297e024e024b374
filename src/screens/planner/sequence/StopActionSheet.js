import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {BottomSheet} from '../../../components/BottomSheet/BottomSheet';
import {ButtonRow} from '../../../components/ButtonRow/ButtonRow';
import {SectionHeading} from '../../../components/SectionHeading/SectionHeading';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {joinFacts} from '../../../utils/joinFacts';
import {showToast} from '../../../utils/showToast';
import {truncateText} from '../../../utils/truncateText';
import {OtherRouteList} from './OtherRouteList';

const {planner} = strings;
const text = planner.sequence;

/** Moves a stop without dragging. It stays open after Move up or down, for the next step. */
export const StopActionSheet = observer(function StopActionSheet({
  draft,
  route,
  stopId,
  onDismiss,
}) {
  const {stops} = route;
  const index = stops.findIndex(({id}) => id === stopId);
  const stop = stops[index];

  function transferStop(targetRoute) {
    onDismiss();
    draft.transferStop(stop, route, targetRoute);
    showToast({
      title: text.stopMoved(
        truncateText(stop.name),
        targetRoute.driver.displayName,
      ),
    });
  }

  function removeStop() {
    onDismiss();
    draft.removeStop(stop);
  }

  return (
    <BottomSheet
      isVisible={Boolean(stop)}
      onDismiss={onDismiss}
      title={stop?.name}
      subtitle={
        stop &&
        joinFacts(
          text.stopPosition(index + 1, stops.length),
          planner.selection.orderSummary(stop.orders),
        )
      }>
      <ButtonRow>
        <ThemedButton
          variant="tonal"
          icon="arrow-up"
          label={text.moveUp}
          isDisabled={index === 0}
          onPress={() => route.moveStop(stopId, index - 1)}
        />
        <ThemedButton
          variant="tonal"
          icon="arrow-down"
          label={text.moveDown}
          isDisabled={index === stops.length - 1}
          onPress={() => route.moveStop(stopId, index + 1)}
        />
      </ButtonRow>
      {draft.isDayPlan && (
        <>
          <SectionHeading title={text.moveToDriver} style={styles.heading} />
          <OtherRouteList draft={draft} route={route} onSelect={transferStop} />
        </>
      )}
      <ThemedButton
        variant="outlined"
        tone="error"
        icon="map-marker-remove-outline"
        label={text.removeStop}
        onPress={removeStop}
      />
    </BottomSheet>
  );
});

const styles = StyleSheet.create({
  heading: {paddingTop: spacing.xs, paddingBottom: 0},
});
