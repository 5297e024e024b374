import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {SequenceMarker} from '../../../components/SequenceMarker/SequenceMarker';
import {ThemedIcon} from '../../../components/ThemedIcon/ThemedIcon';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {TouchTarget} from '../../../components/TouchTarget/TouchTarget';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {useAppTheme} from '../../../hooks/useAppTheme';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatTime} from '../../../utils/formatDates';
import {StopFacts, StopLine} from './StopFacts';

const MARKER_SIZE = 28;
const MARKER_TOP = 12;
// Centres the markers below the larger one of a stop card.
const MARKER_LEFT = spacing.lg + 18;

function DeliveryTime({stop}) {
  const time = formatTime(stop.outcomeAt);
  return (
    <ThemedText
      color="success"
      aria-label={strings.routes.stop.deliveredAt(time)}>
      <ThemedIcon name="check-bold" size={14} color="success" /> {time}
    </ThemedText>
  );
}

const StopRow = observer(function StopRow({stop, isLast, onPress}) {
  const {colors} = useAppTheme();
  const {formatDistance} = useFormatters();
  const isDelivered = stop.outcome === 'delivered';
  const markerProps = isDelivered ? {color: 'success'} : {variant: 'outlined'};

  return (
    <TouchTarget onPress={onPress} style={styles.row}>
      <View style={styles.track}>
        <SequenceMarker number={stop.sequence} {...markerProps} />
        {!isLast && (
          <View
            style={[styles.connector, {backgroundColor: colors.outlineVariant}]}
          />
        )}
      </View>
      <View style={styles.texts}>
        <StopLine
          variant="titleMedium"
          text={stop.buyer.name}
          trailing={
            isDelivered ? (
              <DeliveryTime stop={stop} />
            ) : (
              <ThemedText color="onSurfaceVariant">
                {formatDistance(stop.legDistanceM)}
              </ThemedText>
            )
          }
        />
        <StopFacts stop={stop} />
      </View>
    </TouchTarget>
  );
});

/** Rows of open or delivered stops, joined by a line. */
export function StopTimeline({stops, onStopPress}) {
  return (
    stops.length > 0 && (
      <View style={styles.timeline}>
        {stops.map((stop, index) => (
          <StopRow
            key={stop.id}
            stop={stop}
            isLast={index === stops.length - 1}
            onPress={() => onStopPress(stop)}
          />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  timeline: {marginHorizontal: -spacing.lg},
  row: {
    flexDirection: 'row',
    gap: 18,
    paddingLeft: MARKER_LEFT,
    paddingRight: spacing.lg + spacing.md,
  },
  track: {
    width: MARKER_SIZE,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: MARKER_TOP,
  },
  connector: {flex: 1, width: 2, borderRadius: 1},
  texts: {flex: 1, paddingVertical: spacing.sm},
});
