import sumBy from 'lodash/sumBy';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {EmptyListView} from '../../../components/EmptyListView/EmptyListView';
import {ListSkeleton} from '../../../components/ListSkeleton/ListSkeleton';
import {LoadFailureView} from '../../../components/LoadFailureView/LoadFailureView';
import {RefreshFailureBanner} from '../../../components/RefreshFailureBanner/RefreshFailureBanner';
import {SectionHeading} from '../../../components/SectionHeading/SectionHeading';
import {PERMISSIONS} from '../../../constants/permissions';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {useSession} from '../../../hooks/useSession';
import {listDayRoutes} from '../../../models/routes/routeCalendar';
import {formatCalendarDate} from '../../../utils/formatDates';
import {getRouteColor} from '../../../utils/getRouteColor';
import {RouteListItem} from './RouteListItem';

const {history} = strings.routes;

const NoRoutesView = observer(function NoRoutesView({store}) {
  const session = useSession();
  const isConfirmedEmpty =
    store.isCurrent && store.source === 'server' && !store.error;
  if (isConfirmedEmpty) {
    return (
      <EmptyListView
        illustration="routes"
        title={history.emptyTitle}
        message={
          session.hasPermission(PERMISSIONS.routesPlan)
            ? history.emptyForPlanner
            : history.emptyForDriver
        }
        style={styles.empty}
      />
    );
  }
  if (store.isLoading) {
    return <ListSkeleton rowCount={3} />;
  }
  return session.isOffline ? (
    <EmptyListView
      icon="cloud-off-outline"
      tone="neutral"
      title={history.offlineEmptyTitle}
      message={history.offlineEmptyMessage}
    />
  ) : (
    <LoadFailureView store={store} />
  );
});

/** The routes of `date` among those of `store`, a `routeRangeQuery`. */
export const DayRouteList = observer(function DayRouteList({
  store,
  date,
  onRoutePress,
}) {
  const session = useSession();
  const routes = listDayRoutes(store.data ?? [], date, session.user.id);
  if (routes.length === 0) {
    return <NoRoutesView store={store} />;
  }

  return (
    <>
      <RefreshFailureBanner store={store} />
      <SectionHeading
        title={
          date === session.getToday()
            ? strings.common.today
            : formatCalendarDate(date)
        }
        detail={history.daySummary(routes.length, sumBy(routes, 'stopCount'))}
        style={styles.heading}
      />
      {routes.map((route, index) => (
        <RouteListItem
          key={route.id}
          route={route}
          color={getRouteColor(index)}
          onPress={() => onRoutePress(route)}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  heading: {
    paddingTop: spacing.xs,
    paddingBottom: 0,
    marginBottom: -spacing.xs,
  },
  empty: {paddingVertical: 0},
});
