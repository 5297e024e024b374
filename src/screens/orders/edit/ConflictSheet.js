import {BottomSheet} from '../../../components/BottomSheet/BottomSheet';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {strings} from '../../../constants/strings';
import {OrderBuyerCard} from '../OrderBuyerCard';
import {OrderLinesCard} from '../OrderLinesCard';

const {refusal} = strings.orders;

/** Shows what someone else stored, so that the user chooses a version knowingly. */
export function ConflictSheet({
  storedOrder,
  onOverwrite,
  onKeepStored,
  onDismiss,
}) {
  return (
    <BottomSheet
      isVisible={storedOrder !== null}
      title={refusal.conflictTitle}
      onDismiss={onDismiss}
      footer={
        <>
          <ThemedButton label={refusal.overwrite} onPress={onOverwrite} />
          <ThemedButton
            variant="outlined"
            label={refusal.keepStored}
            onPress={onKeepStored}
          />
        </>
      }>
      {storedOrder && (
        <>
          <OrderBuyerCard order={storedOrder} />
          <OrderLinesCard order={storedOrder} />
        </>
      )}
    </BottomSheet>
  );
}
