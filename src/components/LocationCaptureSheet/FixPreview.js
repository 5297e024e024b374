import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {strings} from '../../constants/strings';
import {radii, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {isAccuracySufficient} from '../../utils/locationAccuracy';
import {AccuracyMeter} from '../AccuracyMeter/AccuracyMeter';
import {AlertBanner} from '../AlertBanner/AlertBanner';
import {LocationMap} from '../LocationMap/LocationMap';
import {ThemedText} from '../ThemedText/ThemedText';

/** Keeps the meter and the advice in view on a small phone. */
const MAP_HEIGHT_RATIO = 0.225;

/** The best fix on a map, with its accuracy. `isLive` is true while it can still improve. */
export function FixPreview({location, isLive}) {
  const {colors} = useAppTheme();
  const {height: windowHeight} = useWindowDimensions();
  const {lat, lng, locationAccuracyM} = location;
  const isSufficient = isAccuracySufficient(locationAccuracyM);
  const dotColor = isSufficient ? colors.success : colors.warningAccent;

  return (
    <>
      <View style={styles.mapFrame}>
        <LocationMap
          lat={lat}
          lng={lng}
          accuracyM={locationAccuracyM}
          markerKind="live"
          tone={isSufficient ? 'primary' : 'warning'}
          style={{height: windowHeight * MAP_HEIGHT_RATIO}}
        />
        {isLive && (
          <View style={[styles.liveBadge, {backgroundColor: colors.surface}]}>
            <View style={[styles.liveDot, {backgroundColor: dotColor}]} />
            <ThemedText variant="labelMedium">
              {strings.capture.live}
            </ThemedText>
          </View>
        )}
      </View>
      <AccuracyMeter accuracyM={locationAccuracyM} />
      {!isSufficient && (
        <AlertBanner
          tone="warning"
          icon="walk"
          {...strings.capture.lowAccuracy}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mapFrame: {borderRadius: radii.card, overflow: 'hidden'},
  liveBadge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
  },
  liveDot: {width: 8, height: 8, borderRadius: 4},
});
