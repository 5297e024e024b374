import {observer} from 'mobx-react-lite';

import {ListCard} from '../../../components/ListCard/ListCard';
import {ListRow} from '../../../components/ListRow/ListRow';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatDuration} from '../../../utils/formatEstimates';
import {joinFacts} from '../../../utils/joinFacts';
import {RouteTile} from '../RouteTile';

const {planner} = strings;

export const DayRouteCard = observer(function DayRouteCard({
  draft,
  routeIndex,
  onPress,
}) {
  const {formatDistance} = useFormatters();
  const {driver, stops, itemCount, excessStopCount, currentEstimate} =
    draft.routes[routeIndex];

  return (
    <ListCard onPress={onPress}>
      <ListRow
        isSpacious
        hasChevron
        leading={<RouteTile draft={draft} routeIndex={routeIndex} />}
        title={driver.displayName}
        support={joinFacts(
          planner.stopCount(stops.length),
          planner.itemCount(itemCount),
        )}
        supportColor={excessStopCount > 0 ? 'error' : undefined}
        trailing={
          <>
            <ThemedText variant="titleNumeric">
              {formatDistance(currentEstimate?.distanceM ?? null)}
            </ThemedText>
            <ThemedText color="onSurfaceVariant">
              {formatDuration(currentEstimate?.durationS ?? null)}
            </ThemedText>
          </>
        }
      />
    </ListCard>
  );
});
