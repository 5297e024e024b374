import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

import {FIELD_LIMITS} from '../../constants/fieldLimits';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useSelectionTransition} from '../../hooks/useSelectionTransition';
import {
  formatAccuracy,
  isAccuracySufficient,
} from '../../utils/locationAccuracy';
import {StatusChip} from '../StatusChip/StatusChip';
import {ThemedText} from '../ThemedText/ThemedText';

const {accuracy} = strings.capture;

/** The limit sits at the middle of the track. */
const SCALE_START_M = 2 * FIELD_LIMITS.locationAccuracyM;
const MIN_FILL_RATIO = 0.03;

/** Shows `accuracyM` of a fix against the accuracy that saving needs. */
export function AccuracyMeter({accuracyM}) {
  const {colors} = useAppTheme();
  const fillTransition = useSelectionTransition('width');
  const isSufficient = isAccuracySufficient(accuracyM);
  const fillRatio = Math.max(MIN_FILL_RATIO, 1 - accuracyM / SCALE_START_M);

  return (
    <View style={styles.meter}>
      <View style={styles.summary}>
        <View accessible style={styles.reading}>
          <ThemedText variant="displayLarge">
            {formatAccuracy(accuracyM)}
          </ThemedText>
          <ThemedText color="onSurfaceVariant">{accuracy.label}</ThemedText>
        </View>
        <View aria-live="polite">
          {isSufficient ? (
            <StatusChip
              tone="success"
              icon="check-bold"
              label={accuracy.accurate}
            />
          ) : (
            <StatusChip
              tone="warning"
              icon="alert-outline"
              label={accuracy.low}
            />
          )}
        </View>
      </View>
      <View style={[styles.track, {backgroundColor: colors.outlineVariant}]}>
        <Animated.View
          style={[
            styles.track,
            fillTransition,
            {
              width: `${fillRatio * 100}%`,
              backgroundColor: isSufficient
                ? colors.success
                : colors.warningAccent,
            },
          ]}
        />
        <View style={[styles.limitMark, {backgroundColor: colors.onSurface}]} />
      </View>
      <View style={styles.scale}>
        <ThemedText
          variant="bodySmall"
          color="onSurfaceVariant"
          style={styles.scaleEnd}>
          {accuracy.scaleStart(SCALE_START_M)}
        </ThemedText>
        <ThemedText variant="labelMedium">
          {accuracy.required(FIELD_LIMITS.locationAccuracyM)}
        </ThemedText>
        <ThemedText
          variant="bodySmall"
          color="onSurfaceVariant"
          align="right"
          style={styles.scaleEnd}>
          {accuracy.scaleEnd}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {gap: spacing.sm, paddingTop: spacing.xs},
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
  reading: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  track: {height: 6, borderRadius: 3},
  limitMark: {
    position: 'absolute',
    top: -4,
    left: '50%',
    width: 2,
    height: 14,
    marginLeft: -1,
    borderRadius: 1,
  },
  scale: {flexDirection: 'row'},
  scaleEnd: {flex: 1},
});
