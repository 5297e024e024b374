import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ScreenContainer} from '../../../components/ScreenContainer/ScreenContainer';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {formatCalendarDate} from '../../../utils/formatDates';
import {formatDuration} from '../../../utils/formatEstimates';
import {getPlannerTitle} from '../getPlannerTitle';
import {MapPanel} from '../MapPanel';
import {OutlierBanner} from '../OutlierBanner';
import {PlanSaveFooter} from '../PlanSaveFooter';
import {buildMapRoute} from '../routeAppearance';
import {DayRouteFooter} from './DayRouteFooter';
import {SequenceStatusBanner} from './SequenceStatusBanner';
import {SortableStopList} from './SortableStopList';
import {StopActionSheet} from './StopActionSheet';

const {planner} = strings;

/** One route's stops: the second step of a single route, or a card of the day. */
export const StopSequenceStep = observer(function StopSequenceStep({
  draft,
  routeIndex,
  planSave,
}) {
  const [draggedStopId, setDraggedStopId] = useState(null);
  const [openStopId, setOpenStopId] = useState(null);
  const route = draft.routes[routeIndex];
  const {driver, stops, estimate} = route;
  const details = `${driver.displayName}, ${formatCalendarDate(draft.date)}`;
  const mapRoute = buildMapRoute(
    draft,
    routeIndex,
    draggedStopId ?? openStopId,
  );
  const outlierStops = draft.outlierStops.filter(outlierStop =>
    stops.some(stop => stop.id === outlierStop.id),
  );

  return (
    <ScreenContainer
      title={getPlannerTitle(draft)}
      subtitle={draft.isDayPlan ? details : planner.sequence.subtitle(details)}
      footer={
        draft.isDayPlan ? (
          <DayRouteFooter draft={draft} route={route} />
        ) : (
          <PlanSaveFooter draft={draft} planSave={planSave} />
        )
      }>
      <MapPanel
        depot={draft.depot}
        // A route shown alone needs no letter on its pins.
        mapRoutes={[{...mapRoute, label: undefined}]}
        distanceM={estimate?.distanceM ?? null}
        isDistanceStale={route.pendingRequest !== null}
        facts={[
          {icon: 'map-marker-outline', label: planner.stopCount(stops.length)},
          {
            icon: 'clock-outline',
            label: formatDuration(estimate?.durationS ?? null),
          },
        ]}>
        <SortableStopList
          route={route}
          color={mapRoute.color}
          draggedStopId={draggedStopId}
          onDraggedStopChange={setDraggedStopId}
          onStopPress={setOpenStopId}
          header={
            <View style={styles.banners}>
              <SequenceStatusBanner route={route} />
              <OutlierBanner outlierStops={outlierStops} />
            </View>
          }
        />
      </MapPanel>
      <StopActionSheet
        draft={draft}
        route={route}
        stopId={openStopId}
        onDismiss={() => setOpenStopId(null)}
      />
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  banners: {
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
