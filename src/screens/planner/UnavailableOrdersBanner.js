import {observer} from 'mobx-react-lite';

import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {strings} from '../../constants/strings';

const {unavailableOrders} = strings.planner;

/** Names the selected orders that someone else routed, changed or deleted. */
export const UnavailableOrdersBanner = observer(
  function UnavailableOrdersBanner({selection}) {
    const orders = selection.unavailableOrders;
    return (
      orders.length > 0 && (
        <AlertBanner
          tone="warning"
          title={unavailableOrders.title(orders.length)}
          message={unavailableOrders.message(orders)}
          actionLabel={unavailableOrders.dismiss}
          onAction={() => selection.dismissUnavailableOrders()}
        />
      )
    );
  },
);
