import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {CoordinatesSheet} from '../../components/CoordinatesSheet/CoordinatesSheet';
import {IconTile} from '../../components/IconTile/IconTile';
import {ListCard} from '../../components/ListCard/ListCard';
import {ListRow} from '../../components/ListRow/ListRow';
import {LocationCaptureSheet} from '../../components/LocationCaptureSheet/LocationCaptureSheet';
import {LocationMap} from '../../components/LocationMap/LocationMap';
import {RowDivider} from '../../components/RowDivider/RowDivider';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';

const text = strings.settings.depot;

function DepotSummary({location}) {
  if (!location) {
    return (
      <ListRow
        isSpacious
        leading={<IconTile icon="map-marker-off-outline" tone="warning" />}
        title={text.missingTitle}
        support={text.missingMessage}
      />
    );
  }
  return (
    <>
      <LocationMap {...location} markerKind="depot" style={styles.map} />
      <ListRow
        title={`${location.lat.toFixed(5)}, ${location.lng.toFixed(5)}`}
        support={text.purpose}
      />
    </>
  );
}

/** Shows `location`, and calls `onChange({lat, lng})` with a captured or typed one. */
export const DepotLocationCard = observer(function DepotLocationCard({
  location,
  onChange,
}) {
  const {isOffline} = useSession();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  function changeLocation({lat, lng}) {
    closeSheet();
    onChange({lat, lng});
  }

  const sheetProps = {
    savedLocation: location,
    onSave: changeLocation,
    onDismiss: closeSheet,
  };

  return (
    <ListCard style={styles.card}>
      <DepotSummary location={location} />
      <View>
        <RowDivider />
        <ThemedButton
          variant="text"
          icon="crosshairs-gps"
          label={text.capture}
          isDisabled={isOffline}
          onPress={() => setOpenSheetName('capture')}
        />
      </View>
      <View>
        <RowDivider />
        <ThemedButton
          variant="text"
          tone="neutral"
          icon="keyboard-outline"
          label={text.enter}
          isDisabled={isOffline}
          onPress={() => setOpenSheetName('coordinates')}
        />
      </View>
      <LocationCaptureSheet
        isVisible={openSheetName === 'capture'}
        subtitle={text.captureSubtitle}
        {...sheetProps}
      />
      <CoordinatesSheet
        isVisible={openSheetName === 'coordinates'}
        {...sheetProps}
      />
    </ListCard>
  );
});

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  map: {height: 180},
});
