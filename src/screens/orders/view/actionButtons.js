import {useNavigation} from '@react-navigation/native';

import {strings} from '../../../constants/strings';
import {showToast} from '../../../utils/showToast';
import {OrderActionButton} from './OrderActionButton';

// `store` is a loaded `RemoteRecordStore` of `orderQuery`; `order` is its data.

const {view, selection} = strings.orders;

export function DeliverButton({store, order, style}) {
  return (
    <OrderActionButton
      icon="check"
      label={view.deliver}
      style={style}
      sendRequest={api => api.orders.deliverOrder(order.id)}
      onSuccess={deliveredOrder => {
        store.replaceData(deliveredOrder);
        showToast({title: view.delivered(order.orderNumber)});
      }}
    />
  );
}

export function UndoDeliveryButton({store, order}) {
  return (
    <OrderActionButton
      variant="outlined"
      icon="undo-variant"
      label={view.undo}
      sendRequest={api => api.orders.undoOrderDelivery(order.id)}
      onSuccess={routedOrder => {
        store.replaceData(routedOrder);
        showToast({title: view.undone(order.orderNumber)});
      }}
    />
  );
}

/** It asks first, because it replaces Mark delivered under the user's finger. */
export function ArchiveButton({order, style}) {
  return (
    <OrderActionButton
      icon="archive-arrow-down-outline"
      label={view.archive}
      style={style}
      confirmation={{
        icon: 'archive-arrow-down-outline',
        title: view.archiveTitle(order.orderNumber),
        message: view.archiveMessage,
        confirmLabel: view.archiveConfirm,
      }}
      sendRequest={api => api.orders.archiveOrders([order.id])}
      onSuccess={({skippedCount}) =>
        showToast(
          skippedCount > 0
            ? {type: 'info', title: selection.skipped(skippedCount)}
            : {title: view.archived(order.orderNumber)},
        )
      }
    />
  );
}

export function DeleteButton({order}) {
  const navigation = useNavigation();
  return (
    <OrderActionButton
      variant="outlined"
      tone="error"
      icon="trash-can-outline"
      label={view.delete}
      confirmation={{
        icon: 'trash-can-outline',
        tone: 'error',
        title: view.deleteTitle(order.orderNumber),
        message: view.deleteMessage(order.buyer.name),
        confirmLabel: view.deleteConfirm,
      }}
      sendRequest={api => api.orders.deleteUnroutedOrder(order.id)}
      onSuccess={() => {
        showToast({title: view.deleted(order.orderNumber)});
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      }}
    />
  );
}
