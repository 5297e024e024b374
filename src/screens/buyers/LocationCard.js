import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {BuyerCaptureSheet} from '../../components/BuyerCaptureSheet/BuyerCaptureSheet';
import {CoordinatesSheet} from '../../components/CoordinatesSheet/CoordinatesSheet';
import {ListCard} from '../../components/ListCard/ListCard';
import {LocationActions} from '../../components/LocationActions/LocationActions';
import {PERMISSIONS} from '../../constants/permissions';
import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {useWriteAction} from '../../hooks/useWriteAction';
import {showToast} from '../../utils/showToast';
import {LocationSummary} from './LocationSummary';

export const LocationCard = observer(function LocationCard({buyer}) {
  const session = useSession();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  const coordinatesSaving = useWriteAction({
    sendRequest: (api, location) => api.buyers.saveLocation(buyer.id, location),
    changedResources: ['buyers', 'orders', 'routes'],
    onSuccess() {
      closeSheet();
      showToast({title: strings.capture.outcome.stored});
    },
  });

  return (
    <ListCard style={styles.card}>
      <LocationSummary
        buyer={buyer}
        pendingLocation={session.captures.findPendingLocation(buyer.id)}
      />
      {session.hasPermission(PERMISSIONS.buyersEdit) && (
        <LocationActions
          canCaptureOffline
          onCapture={() => setOpenSheetName('capture')}
          onEnter={() => setOpenSheetName('coordinates')}
        />
      )}
      <BuyerCaptureSheet
        buyer={buyer}
        isVisible={openSheetName === 'capture'}
        onDismiss={closeSheet}
      />
      <CoordinatesSheet
        isVisible={openSheetName === 'coordinates'}
        onDismiss={closeSheet}
        savedLocation={buyer}
        onSave={coordinatesSaving.runAction}
        isSaving={coordinatesSaving.isRunning}
      />
    </ListCard>
  );
});

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
});
