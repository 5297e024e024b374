import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconAction} from '../../components/IconAction/IconAction';
import {RefreshFailureBanner} from '../../components/RefreshFailureBanner/RefreshFailureBanner';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {SegmentedControl} from '../../components/SegmentedControl/SegmentedControl';
import {PERMISSIONS} from '../../constants/permissions';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useSession} from '../../hooks/useSession';
import {formatCalendarDate} from '../../utils/formatDates';
import {joinFacts} from '../../utils/joinFacts';
import {hideToast} from '../../utils/showToast';
import {LoadingTab} from './loading/LoadingTab';
import {useRouteNavigation} from './mapLinks/useRouteNavigation';
import {RouteNotices} from './RouteNotices';
import {RouteOverlays} from './RouteOverlays';
import {StopsTab} from './stops/StopsTab';
import {useLocalRoute} from './useLocalRoute';

const {menu, view} = strings.routes;

const TABS = [
  {value: 'stops', label: view.stopsTab},
  {value: 'loading', label: view.loadingTab},
];

/** Route Detail once `store` holds `route`. */
export const RouteContent = observer(function RouteContent({store, route}) {
  const session = useSession();
  const localRoute = useLocalRoute(route);
  const routeNavigation = useRouteNavigation(route);
  const [tab, setTab] = useState('stops');
  const [overlay, setOverlay] = useState(null);
  const isDriver = route.driverId === session.user.id;
  const canPlan = session.hasPermission(PERMISSIONS.routesPlan);
  const sharedProps = {store, route, canDrive: isDriver || canPlan};
  // A planner is the office, and is told only about a route that they drive.
  const isNotified = route.status !== 'completed' && (isDriver || !canPlan);
  const planChanges = isNotified ? localRoute.findPlanChanges(route) : null;

  function openOverlay(newOverlay) {
    // The Undo toast of the previous stop would cover the sheet's buttons.
    hideToast();
    setOverlay(newOverlay);
  }

  return (
    <ScreenContainer
      title={route.date === session.getToday() ? view.todayTitle : view.title}
      subtitle={joinFacts(route.driverName, formatCalendarDate(route.date))}
      action={
        <IconAction
          icon="dots-vertical"
          label={menu.title}
          onPress={() => openOverlay({name: 'menu'})}
        />
      }>
      <View style={styles.header}>
        <SegmentedControl options={TABS} value={tab} onChange={setTab} />
        <RefreshFailureBanner store={store} />
        <RouteNotices
          route={route}
          planChanges={planChanges}
          onAcknowledge={() => localRoute.acknowledgePlan(route)}
          onChooseDriver={() => openOverlay({name: 'driver'})}
        />
      </View>
      {tab === 'stops' ? (
        <StopsTab
          {...sharedProps}
          routeNavigation={routeNavigation}
          onOpenOverlay={openOverlay}
        />
      ) : (
        <LoadingTab
          {...sharedProps}
          localRoute={localRoute}
          onStarted={() => setTab('stops')}
        />
      )}
      <RouteOverlays
        {...sharedProps}
        planChanges={planChanges}
        routeNavigation={routeNavigation}
        overlay={overlay}
        onChange={setOverlay}
      />
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
