import {strings} from '../../constants/strings';
import {StatusChip} from '../StatusChip/StatusChip';

/** In the order that an order passes through them. */
export const ORDER_STATUS_APPEARANCES = {
  unrouted: {tone: 'neutral', icon: 'clock-outline'},
  routed: {tone: 'primary', icon: 'truck-outline'},
  delivered: {tone: 'success', icon: 'check-bold'},
  archived: {tone: 'neutral', icon: 'archive-outline'},
};

export function OrderStatusChip({status}) {
  return (
    <StatusChip
      label={strings.orders.statuses[status]}
      {...ORDER_STATUS_APPEARANCES[status]}
    />
  );
}
