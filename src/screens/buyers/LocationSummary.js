import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {IconTile} from '../../components/IconTile/IconTile';
import {ListRow} from '../../components/ListRow/ListRow';
import {LocationMap} from '../../components/LocationMap/LocationMap';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {strings} from '../../constants/strings';
import {useFormatters} from '../../hooks/useFormatters';
import {formatAccuracy} from '../../utils/locationAccuracy';

const {badges, location: text} = strings.buyers;

function LocationPreview({location: {lat, lng, locationAccuracyM}}) {
  return (
    <LocationMap
      lat={lat}
      lng={lng}
      accuracyM={locationAccuracyM}
      style={styles.map}
    />
  );
}

/** The location of `buyer` and its origin. A `pendingLocation` is newer, so it replaces them. */
export const LocationSummary = observer(function LocationSummary({
  buyer,
  pendingLocation,
}) {
  const {formatDay, formatRecentInstant} = useFormatters();

  if (pendingLocation) {
    return (
      <>
        <LocationPreview location={pendingLocation} />
        <ListRow
          icon="cloud-upload-outline"
          iconColor="primary"
          title={badges.pending}
          support={text.pendingSince(
            formatAccuracy(pendingLocation.locationAccuracyM),
            formatRecentInstant(pendingLocation.locationCapturedAt),
          )}
        />
      </>
    );
  }
  if (buyer.lat === null) {
    return (
      <ListRow
        isSpacious
        leading={<IconTile icon="map-marker-off" tone="warning" />}
        title={text.missingTitle}
        support={text.missingMessage}
      />
    );
  }

  const isCaptured = buyer.locationAccuracyM !== null;
  const describeOrigin = isCaptured ? text.capturedBy : text.enteredBy;
  return (
    <>
      <LocationPreview location={buyer} />
      <ListRow
        icon="map-marker-check"
        iconColor="success"
        titleVariant="bodyMedium"
        titleColor="onSurfaceVariant"
        titleLines={0}
        title={
          <>
            <ThemedText variant="labelLarge">
              {isCaptured
                ? formatAccuracy(buyer.locationAccuracyM)
                : text.entered}
            </ThemedText>
            {describeOrigin(
              buyer.locationCapturedByName,
              formatDay(buyer.locationCapturedAt),
            )}
          </>
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  map: {height: 136},
});
