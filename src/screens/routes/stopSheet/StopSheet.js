import intersectionBy from 'lodash/intersectionBy';
import {observer} from 'mobx-react-lite';

import {AlertBanner} from '../../../components/AlertBanner/AlertBanner';
import {BottomSheet} from '../../../components/BottomSheet/BottomSheet';
import {SequenceMarker} from '../../../components/SequenceMarker/SequenceMarker';
import {strings} from '../../../constants/strings';
import {useSession} from '../../../hooks/useSession';
import {formatTime} from '../../../utils/formatDates';
import {joinFacts} from '../../../utils/joinFacts';
import {describeFailure} from '../describeFailure';
import {StopContact} from './StopContact';
import {StopOrder} from './StopOrder';
import {StopSheetActions} from './StopSheetActions';

const {changes, itemCount, orderCount, stop: text} = strings.routes;

const MARKER_COLORS = {
  delivered: 'success',
  failed: 'error',
  not_attempted: 'onSurfaceVariant',
};

function OutcomeBanner({stop}) {
  switch (stop.outcome) {
    case 'delivered':
      return (
        <AlertBanner
          tone="success"
          title={text.deliveredAt(formatTime(stop.outcomeAt))}
        />
      );
    case 'failed':
      return (
        <AlertBanner
          tone="error"
          icon="close-circle-outline"
          title={joinFacts(text.failed, formatTime(stop.outcomeAt))}
          message={describeFailure(stop)}
        />
      );
    case 'not_attempted':
      return <AlertBanner tone="warning" title={text.notAttempted} />;
    default:
      return null;
  }
}

/** Everything about one stop. It shows quantities and notes, never amounts. */
export const StopSheet = observer(function StopSheet({
  store,
  stop,
  canDrive,
  planChanges,
  onOpenOverlay,
  ...sheetProps
}) {
  const {captures} = useSession();
  const {buyer} = stop;
  const addedOrders = intersectionBy(
    stop.orders,
    planChanges?.addedOrders,
    'orderNumber',
  );

  return (
    <BottomSheet
      {...sheetProps}
      leading={
        <SequenceMarker
          number={stop.sequence}
          color={MARKER_COLORS[stop.outcome]}
          size={40}
        />
      }
      title={buyer.name}
      subtitle={joinFacts(
        orderCount(stop.orders.length),
        itemCount(stop.itemCount),
        text.loadingPosition(stop.loadingPosition),
      )}
      footer={
        <StopSheetActions
          store={store}
          stop={stop}
          canDrive={canDrive}
          onOpenOverlay={onOpenOverlay}
          onDismiss={sheetProps.onDismiss}
        />
      }>
      <OutcomeBanner stop={stop} />
      {addedOrders.length > 0 && (
        <AlertBanner
          tone="warning"
          icon="update"
          title={changes.addedToStop(addedOrders)}
        />
      )}
      {captures.findPendingLocation(buyer.id) && (
        <AlertBanner
          icon="cloud-upload-outline"
          message={text.pendingLocation}
        />
      )}
      <StopContact stop={stop} onLeave={sheetProps.onDismiss} />
      {stop.orders.map((order, index) => (
        <StopOrder
          key={order.orderNumber}
          order={order}
          isStopDelivered={stop.outcome === 'delivered'}
          hasDivider={index > 0}
        />
      ))}
    </BottomSheet>
  );
});
