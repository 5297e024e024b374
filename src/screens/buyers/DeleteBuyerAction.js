import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {ConfirmationDialog} from '../../components/ConfirmationDialog/ConfirmationDialog';
import {IconLabel} from '../../components/IconLabel/IconLabel';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {useWriteAction} from '../../hooks/useWriteAction';
import {describeError} from '../../utils/describeError';
import {showToast} from '../../utils/showToast';

const {deletion} = strings.buyers;

/** Offers Delete only once the server has said that `buyer` has no open orders. */
export const DeleteBuyerAction = observer(function DeleteBuyerAction({buyer}) {
  const navigation = useNavigation();
  const {isOffline} = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  const {runAction, isRunning} = useWriteAction({
    sendRequest: api => api.buyers.deleteBuyer(buyer.id),
    changedResources: ['buyers'],
    onSuccess() {
      setIsConfirming(false);
      navigation.goBack();
      showToast({title: deletion.done});
    },
    onError(error) {
      setIsConfirming(false);
      showToast({
        type: 'error',
        title: describeError(error, {
          buyer_has_open_orders: deletion.hasOpenOrders,
        }),
      });
    },
  });

  return (
    <>
      {buyer.hasOpenOrders && (
        <IconLabel
          icon="information-outline"
          label={deletion.hasOpenOrders}
          style={styles.note}
        />
      )}
      {buyer.hasOpenOrders === false && (
        <ThemedButton
          variant="outlined"
          tone="error"
          icon="trash-can-outline"
          label={deletion.action}
          isDisabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmationDialog
        isVisible={isConfirming}
        icon="trash-can-outline"
        tone="error"
        title={deletion.title}
        message={deletion.message(buyer.name)}
        confirmLabel={deletion.confirm}
        isLoading={isRunning}
        onConfirm={() => runAction()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  note: {alignSelf: 'center'},
});
