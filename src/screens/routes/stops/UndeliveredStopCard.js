import {StyleSheet, View} from 'react-native';

import {IconLabel} from '../../../components/IconLabel/IconLabel';
import {ListCard} from '../../../components/ListCard/ListCard';
import {SequenceMarker} from '../../../components/SequenceMarker/SequenceMarker';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {radii, spacing} from '../../../constants/theme';
import {useAppTheme} from '../../../hooks/useAppTheme';
import {formatTime} from '../../../utils/formatDates';
import {describeFailure} from '../describeFailure';
import {StopFacts, StopLine} from './StopFacts';

const {orderNumbers, stop: text} = strings.routes;

/** A stop that failed, or that had no outcome when its route was completed. */
export function UndeliveredStopCard({stop, onPress}) {
  const {colors} = useAppTheme();
  const isFailed = stop.outcome === 'failed';
  const color = isFailed ? 'error' : 'onSurfaceVariant';
  const returnedOrders = stop.orders.filter(order => order.isReturned);

  return (
    <ListCard
      tone={isFailed ? 'error' : 'neutral'}
      onPress={onPress}
      style={styles.card}>
      <View style={styles.summary}>
        <SequenceMarker number={stop.sequence} color={color} size={40} />
        <View style={styles.texts}>
          <StopLine
            variant="labelLarge"
            color={color}
            text={isFailed ? text.failed : text.notAttempted}
            trailing={
              isFailed && (
                <ThemedText variant="labelLarge" color={color}>
                  {formatTime(stop.outcomeAt)}
                </ThemedText>
              )
            }
          />
          <StopLine variant="titleMedium" text={stop.buyer.name} />
          {isFailed && (
            <ThemedText variant="labelLarge" numberOfLines={3}>
              {describeFailure(stop)}
            </ThemedText>
          )}
          <StopFacts stop={stop} color="onSurfaceBody" />
        </View>
      </View>
      {returnedOrders.length > 0 && (
        <IconLabel
          icon="arrow-u-left-top"
          iconSize={20}
          color="onSurface"
          iconColor="onSurfaceVariant"
          label={text.returnedOrders(orderNumbers(returnedOrders))}
          style={[styles.returned, {backgroundColor: colors.surface}]}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.md},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
  returned: {
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});
