import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {IconLabel} from '../../../components/IconLabel/IconLabel';
import {ListCard} from '../../../components/ListCard/ListCard';
import {RouteThumbnail} from '../../../components/RouteThumbnail/RouteThumbnail';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {useFormatters} from '../../../hooks/useFormatters';
import {countDeliveredStops} from '../../../models/routes/routeProgress';
import {getTitleLineCount} from '../../../utils/getTitleLineCount';
import {RouteProgressBar} from '../RouteProgressBar';
import {RouteStatusChip} from '../RouteStatusChip';

const {deliveredProgress, stopCount} = strings.routes;

export const RouteListItem = observer(function RouteListItem({
  route,
  color,
  onPress,
}) {
  const {formatDistance} = useFormatters();
  return (
    <ListCard isPadded onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <RouteThumbnail polyline={route.geometry} color={color} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <ThemedText
              variant="titleMedium"
              numberOfLines={getTitleLineCount()}
              style={styles.name}>
              {route.driverName}
            </ThemedText>
            <RouteStatusChip route={route} />
          </View>
          <View style={styles.facts}>
            <IconLabel
              icon="map-marker-outline"
              label={stopCount(route.stopCount)}
            />
            <ThemedText color="onSurfaceVariant">
              {formatDistance(route.totalDistanceM)}
            </ThemedText>
          </View>
        </View>
      </View>
      <View style={styles.row}>
        <RouteProgressBar route={route} style={styles.fill} />
        <ThemedText
          variant="labelMedium"
          color="onSurfaceVariant"
          align="right"
          style={styles.progressText}>
          {deliveredProgress(countDeliveredStops(route), route.stopCount)}
        </ThemedText>
      </View>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, gap: spacing.xs},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: {flexGrow: 1, flexShrink: 1},
  facts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
  fill: {flex: 1},
  progressText: {minWidth: 100},
});
