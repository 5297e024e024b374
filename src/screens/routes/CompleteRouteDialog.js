import sumBy from 'lodash/sumBy';

import {ConfirmationDialog} from '../../components/ConfirmationDialog/ConfirmationDialog';
import {ListCard} from '../../components/ListCard/ListCard';
import {ListRow} from '../../components/ListRow/ListRow';
import {SequenceMarker} from '../../components/SequenceMarker/SequenceMarker';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {strings} from '../../constants/strings';
import {
  isStopOpen,
  listUndeliveredOrders,
} from '../../models/routes/routeProgress';
import {joinFacts} from '../../utils/joinFacts';
import {showToast} from '../../utils/showToast';
import {useRouteWrite} from './useRouteWrite';

const {finishDialog, itemCount, orderNumbers, toasts, view} = strings.routes;

function UndeliveredStopRow({stop}) {
  const orders = listUndeliveredOrders(stop);
  const markerProps =
    stop.outcome === 'failed' ? {color: 'error'} : {variant: 'outlined'};
  return (
    <ListRow
      leading={<SequenceMarker number={stop.sequence} {...markerProps} />}
      title={stop.buyer.name}
      support={joinFacts(
        orderNumbers(orders),
        itemCount(sumBy(orders, 'itemCount')),
      )}
    />
  );
}

export function CompleteRouteDialog({store, route, isVisible, onDismiss}) {
  const openStops = route.stops.filter(isStopOpen);
  const orderCount = openStops.flatMap(listUndeliveredOrders).length;
  const {runAction, isRunning} = useRouteWrite(store, {
    sendRequest: api => api.routes.completeRoute(route.id).finally(onDismiss),
    onSuccess: () => showToast({title: toasts.finished}),
  });

  return (
    <ConfirmationDialog
      isVisible={isVisible}
      icon="flag-checkered"
      title={finishDialog.title}
      message={
        <>
          <ThemedText variant="titleMedium">
            {finishDialog.returnedOrders(orderCount)}
          </ThemedText>
          {finishDialog.consequence(orderCount)}
        </>
      }
      confirmLabel={view.finish}
      cancelLabel={finishDialog.keepOpen}
      isLoading={isRunning}
      onConfirm={() => runAction()}
      onCancel={onDismiss}>
      <ListCard tone="neutral">
        {openStops.map(stop => (
          <UndeliveredStopRow key={stop.id} stop={stop} />
        ))}
      </ListCard>
    </ConfirmationDialog>
  );
}
