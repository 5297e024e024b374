import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {CoordinatesSheet} from '../../components/CoordinatesSheet/CoordinatesSheet';
import {IconTile} from '../../components/IconTile/IconTile';
import {ListCard} from '../../components/ListCard/ListCard';
import {ListRow} from '../../components/ListRow/ListRow';
import {LocationActions} from '../../components/LocationActions/LocationActions';
import {LocationCaptureSheet} from '../../components/LocationCaptureSheet/LocationCaptureSheet';
import {LocationMap} from '../../components/LocationMap/LocationMap';
import {strings} from '../../constants/strings';
import {formatCoordinates} from '../../utils/formatCoordinates';

const text = strings.settings.depot;

function DepotSummary({location}) {
  if (!location) {
    return (
      <ListRow
        isSpacious
        leading={<IconTile icon="map-marker-off" tone="warning" />}
        title={text.missingTitle}
        support={text.missingMessage}
      />
    );
  }
  return (
    <>
      <LocationMap {...location} markerKind="depot" style={styles.map} />
      <ListRow title={formatCoordinates(location)} support={text.purpose} />
    </>
  );
}

/** Shows `location`, and calls `onChange({lat, lng})` with a captured or typed one. */
export function DepotLocationCard({location, onChange}) {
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
      <LocationActions
        onCapture={() => setOpenSheetName('capture')}
        onEnter={() => setOpenSheetName('coordinates')}
      />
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
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  map: {height: 180},
});
