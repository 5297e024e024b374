import {useNavigation} from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import {observer} from 'mobx-react-lite';
import {ScrollView, StyleSheet} from 'react-native';

import {ConfirmationDialog} from '../../../components/ConfirmationDialog/ConfirmationDialog';
import {ScreenContainer} from '../../../components/ScreenContainer/ScreenContainer';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {useSession} from '../../../hooks/useSession';
import {formatCalendarDate} from '../../../utils/formatDates';
import {MapPanel} from '../MapPanel';
import {OutlierBanner} from '../OutlierBanner';
import {PLANNER_STEPS} from '../plannerSteps';
import {PlanSaveFooter} from '../PlanSaveFooter';
import {buildMapRoute} from '../routeAppearance';
import {useManualEditsGuard} from '../useManualEditsGuard';
import {DayNotices} from './DayNotices';
import {DayRouteCard} from './DayRouteCard';

const {planner} = strings;

/** Null unless every route has an estimate. */
function sumDistancesM(routes) {
  return routes.every(route => route.estimate)
    ? sumBy(routes, 'estimate.distanceM')
    : null;
}

export const DayPlanStep = observer(function DayPlanStep({draft, planSave}) {
  const navigation = useNavigation();
  const {isOffline} = useSession();
  const {requestReset, dialogProps} = useManualEditsGuard(draft);
  const {routes, usedRoutes, selection} = draft;
  const usedRouteIndices = usedRoutes.map(route => routes.indexOf(route));

  return (
    <ScreenContainer
      title={planner.titles.day}
      subtitle={planner.day.subtitle(
        formatCalendarDate(draft.date),
        routes.length,
      )}
      footer={<PlanSaveFooter draft={draft} planSave={planSave} />}>
      <MapPanel
        depot={draft.depot}
        mapRoutes={usedRouteIndices.map(index => buildMapRoute(draft, index))}
        distanceM={sumDistancesM(usedRoutes)}
        isDistanceStale={routes.some(route => route.pendingRequest)}
        facts={[
          {
            icon: 'map-marker-outline',
            label: planner.stopCount(selection.stops.length),
          },
          {
            icon: 'clipboard-text-outline',
            label: planner.orderCount(selection.selectedOrderIds.size),
          },
        ]}>
        <ScrollView contentContainerStyle={styles.content}>
          <OutlierBanner outlierStops={draft.outlierStops} />
          {usedRouteIndices.map(routeIndex => (
            <DayRouteCard
              key={routeIndex}
              draft={draft}
              routeIndex={routeIndex}
              onPress={() =>
                navigation.navigate(PLANNER_STEPS.stopSequence, {routeIndex})
              }
            />
          ))}
          <DayNotices draft={draft} />
          <ThemedButton
            variant="text"
            icon="lightning-bolt"
            label={planner.day.splitAgain}
            isDisabled={isOffline || usedRoutes.length === 0}
            onPress={() => requestReset(draft.splitDay)}
          />
        </ScrollView>
      </MapPanel>
      <ConfirmationDialog {...dialogProps} />
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
