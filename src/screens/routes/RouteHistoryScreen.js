import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';

import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {FloatingActionButton} from '../../components/FloatingActionButton/FloatingActionButton';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {ScreenScrollView} from '../../components/ScreenScrollView/ScreenScrollView';
import {ThemedRefreshControl} from '../../components/ThemedRefreshControl/ThemedRefreshControl';
import {PERMISSIONS} from '../../constants/permissions';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {sizes} from '../../constants/theme';
import {useRemoteRecord} from '../../hooks/useQuery';
import {useSession} from '../../hooks/useSession';
import {
  listOverdueRoutes,
  listWeekDates,
} from '../../models/routes/routeCalendar';
import {routeRangeQuery} from '../../models/routes/routeQueries';
import {formatCalendarDate} from '../../utils/formatDates';
import {DayRouteList} from './history/DayRouteList';
import {WeekCalendar} from './history/WeekCalendar';

const {history} = strings.routes;

/**
 * List rows have no stops. Pulling them whenever an open route appears or changes
 * makes every listed route readable offline before the next sync.
 */
function usePullOnPlanChange(routes) {
  const {sync} = useSession();
  const openRouteVersions = routes
    .filter(route => route.status !== 'completed')
    .map(route => `${route.id}:${route.version}`)
    .sort()
    .join();

  useEffect(() => {
    if (openRouteVersions !== '') {
      sync.pullResources(['routes']);
    }
  }, [sync, openRouteVersions]);
}

export const RouteHistoryScreen = observer(function RouteHistoryScreen({
  navigation,
  route: {params},
}) {
  const session = useSession();
  const userId = session.user.id;
  const today = session.getToday();
  const date = params?.date ?? today;
  const weekDates = listWeekDates(date);
  const store = useRemoteRecord(routeRangeQuery, {
    startDate: weekDates[0],
    endDate: weekDates.at(-1),
    userId,
  });
  const routes = store.data ?? [];
  usePullOnPlanChange(routes);

  // Without a date parameter, the screen follows today past midnight.
  const selectDate = newDate =>
    navigation.setParams({date: newDate === today ? undefined : newDate});
  const openRoute = ({id}) =>
    navigation.navigate(SCREENS.routeView, {routeId: id});

  return (
    <ScreenContainer variant="tab" title={history.title}>
      <ScreenScrollView
        refreshControl={<ThemedRefreshControl store={store} />}
        contentContainerStyle={styles.content}>
        <WeekCalendar
          date={date}
          today={today}
          routes={routes}
          onChange={selectDate}
        />
        {listOverdueRoutes(routes, today, userId)
          .filter(route => route.date !== date)
          .map(route => (
            <AlertBanner
              key={route.id}
              tone="warning"
              icon="clock-alert-outline"
              title={history.overdueTitle(formatCalendarDate(route.date))}
              actionLabel={history.openOverdue}
              onAction={() => openRoute(route)}
            />
          ))}
        <DayRouteList store={store} date={date} onRoutePress={openRoute} />
      </ScreenScrollView>
      {session.hasPermission(PERMISSIONS.routesPlan) && (
        <FloatingActionButton
          label={history.planRoute}
          isDisabled={session.isOffline}
          onPress={() =>
            navigation.navigate(SCREENS.routePlanner, {
              date: date < today ? today : date,
            })
          }
        />
      )}
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  content: {paddingBottom: sizes.floatingButtonClearance},
});
