import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {BuyerCaptureSheet} from '../../components/BuyerCaptureSheet/BuyerCaptureSheet';
import {CoordinatesSheet} from '../../components/CoordinatesSheet/CoordinatesSheet';
import {ListCard} from '../../components/ListCard/ListCard';
import {RowDivider} from '../../components/RowDivider/RowDivider';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {PERMISSIONS} from '../../constants/permissions';
import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {useWriteAction} from '../../hooks/useWriteAction';
import {showToast} from '../../utils/showToast';
import {LocationSummary} from './LocationSummary';

const {location: text} = strings.buyers;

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
        <>
          <View>
            <RowDivider />
            <ThemedButton
              variant="text"
              icon="crosshairs-gps"
              label={text.capture}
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
              isDisabled={session.isOffline}
              onPress={() => setOpenSheetName('coordinates')}
            />
          </View>
        </>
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
