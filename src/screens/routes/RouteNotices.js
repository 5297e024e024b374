import {observer} from 'mobx-react-lite';

import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {PERMISSIONS} from '../../constants/permissions';
import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {formatCalendarDate} from '../../utils/formatDates';
import {truncateText} from '../../utils/truncateText';

const {changes: text, orderCount, orderNumbers, view} = strings.routes;

// The notice stays above the scrolling content, so its height is bounded.
const MAX_LISTED_ORDER_COUNT = 8;

function describeOrders(orders) {
  if (orders.length === 1) {
    const [{orderNumber, buyerName}] = orders;
    return text.buyerOrder(orderNumber, truncateText(buyerName));
  }
  return orders.length > MAX_LISTED_ORDER_COUNT
    ? orderCount(orders.length)
    : orderNumbers(orders);
}

function describeChanges(changes, route) {
  const {addedOrders, removedOrders} = changes;
  return [
    addedOrders.length > 0 && text.added(describeOrders(addedOrders)),
    removedOrders.length > 0 && text.removed(describeOrders(removedOrders)),
    changes.isReordered && text.reordered,
    changes.hasNewDate && text.date(formatCalendarDate(route.date)),
    changes.hasNewDriver && text.driver(route.driverName),
  ]
    .filter(Boolean)
    .join('\n');
}

export const RouteNotices = observer(function RouteNotices({
  route,
  planChanges,
  onAcknowledge,
  onChooseDriver,
}) {
  const session = useSession();
  const canPlan = session.hasPermission(PERMISSIONS.routesPlan);

  return (
    <>
      {route.needsDriver && (
        <AlertBanner
          tone="warning"
          icon="account-alert-outline"
          title={view.needsDriver}
          actionLabel={canPlan && !session.isOffline && view.chooseDriver}
          onAction={onChooseDriver}
        />
      )}
      {planChanges && (
        <AlertBanner
          tone="warning"
          icon="update"
          title={text.title}
          message={describeChanges(planChanges, route)}
          actionLabel={text.acknowledge}
          onAction={onAcknowledge}
        />
      )}
    </>
  );
});
