import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {DeleteRecordButton} from '../../components/DeleteRecordButton/DeleteRecordButton';
import {IconLabel} from '../../components/IconLabel/IconLabel';
import {strings} from '../../constants/strings';
import {showToast} from '../../utils/showToast';
import {truncateText} from '../../utils/truncateText';

const {deletion} = strings.buyers;

/** Offers Delete only once the server has said that `buyer` has no open orders. */
export function DeleteBuyerAction({buyer}) {
  const navigation = useNavigation();

  if (buyer.hasOpenOrders === undefined) {
    return null;
  }
  if (buyer.hasOpenOrders) {
    return (
      <IconLabel
        icon="information-outline"
        label={deletion.hasOpenOrders}
        style={styles.note}
      />
    );
  }
  return (
    <DeleteRecordButton
      label={deletion.action}
      confirmation={{
        title: deletion.title,
        message: deletion.message(truncateText(buyer.name)),
      }}
      sendRequest={api => api.buyers.deleteBuyer(buyer.id)}
      changedResources={['buyers']}
      messagesByCode={{buyer_has_open_orders: deletion.hasOpenOrders}}
      onSuccess={() => {
        navigation.goBack();
        showToast({title: deletion.done});
      }}
    />
  );
}

const styles = StyleSheet.create({
  note: {alignSelf: 'center'},
});
