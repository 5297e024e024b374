import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {IconLabel} from '../../../components/IconLabel/IconLabel';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {useFormatters} from '../../../hooks/useFormatters';
import {
  countDeliveredStops,
  getRemainingDistanceM,
  listRemainingStops,
} from '../../../models/routes/routeProgress';
import {formatTime} from '../../../utils/formatDates';
import {formatDuration} from '../../../utils/formatEstimates';
import {ProgressHeading} from '../ProgressHeading';
import {RouteProgressBar} from '../RouteProgressBar';
import {RouteStatusChip} from '../RouteStatusChip';

const {deliveredProgress, orderCount, stopCount, view} = strings.routes;

function describeOrders({status, stops, orderCount: totalCount}) {
  const deliveredOrders = stops
    .flatMap(stop => stop.orders)
    .filter(order => order.deliveredAt);
  return status === 'planned'
    ? orderCount(totalCount)
    : view.deliveredOrders(deliveredOrders.length, totalCount);
}

export const StopsSummary = observer(function StopsSummary({route}) {
  const {formatDistance} = useFormatters();
  const isPlanned = route.status === 'planned';
  const isUnderway = !isPlanned && listRemainingStops(route).length > 0;
  const remainingDistanceM = isUnderway ? getRemainingDistanceM(route) : null;

  return (
    <View style={styles.summary}>
      <ProgressHeading
        title={
          isPlanned
            ? stopCount(route.stopCount)
            : deliveredProgress(countDeliveredStops(route), route.stopCount)
        }>
        {remainingDistanceM === null ? (
          <RouteStatusChip route={route} />
        ) : (
          <ThemedText color="onSurfaceVariant">
            {view.distanceToGo(formatDistance(remainingDistanceM))}
          </ThemedText>
        )}
      </ProgressHeading>
      <RouteProgressBar route={route} />
      {!isUnderway && (
        <View style={styles.facts}>
          <IconLabel
            icon="clipboard-text-outline"
            label={describeOrders(route)}
          />
          <IconLabel
            icon="map-outline"
            label={formatDistance(route.totalDistanceM)}
          />
          {route.completedAt ? (
            <IconLabel
              icon="flag-checkered"
              label={formatTime(route.completedAt)}
            />
          ) : (
            <IconLabel
              icon="clock-outline"
              label={formatDuration(route.totalDurationS)}
            />
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  summary: {gap: spacing.sm, marginBottom: spacing.xs},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: 2,
  },
});
