import {observer} from 'mobx-react-lite';

import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {strings} from '../../../constants/strings';
import {useSession} from '../../../hooks/useSession';
import {useWriteAction} from '../../../hooks/useWriteAction';
import {listDeliveredOrders} from '../../../models/orders/bulkArchive';
import {showToast} from '../../../utils/showToast';

/** Selects every delivered order that matches `q`, on any page. */
export const SelectDeliveredButton = observer(function SelectDeliveredButton({
  selection,
  q,
}) {
  const {isOffline} = useSession();
  const {runAction, isRunning} = useWriteAction({
    sendRequest: api => listDeliveredOrders(api, q),
    onSuccess(orders) {
      if (orders.length > 0) {
        selection.addOrders(orders);
      } else {
        showToast({
          type: 'info',
          title: strings.orders.selection.noneDelivered,
        });
      }
    },
  });

  return (
    <ThemedButton
      variant="text"
      label={strings.orders.selection.selectDelivered}
      isLoading={isRunning}
      isDisabled={isOffline}
      onPress={() => runAction()}
    />
  );
});
