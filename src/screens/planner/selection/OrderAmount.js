import sumBy from 'lodash/sumBy';
import {observer} from 'mobx-react-lite';

import {StatusChip} from '../../../components/StatusChip/StatusChip';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {useFormatters} from '../../../hooks/useFormatters';

/**
 * The total of `orders`. The server omits it without `orders.view`, and for the
 * orders of an edited route, which are marked as such instead.
 */
export const OrderAmount = observer(function OrderAmount({
  orders,
  ...textProps
}) {
  const {formatCents} = useFormatters();
  if (orders.every(order => order.isOnRoute)) {
    return (
      <StatusChip tone="primary" label={strings.planner.selection.onRoute} />
    );
  }
  return (
    orders.every(order => order.totalCents !== undefined) && (
      <ThemedText variant="titleNumeric" color="primary" {...textProps}>
        {formatCents(sumBy(orders, 'totalCents'))}
      </ThemedText>
    )
  );
});
