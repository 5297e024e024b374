import {observer} from 'mobx-react-lite';

import {AlertBanner} from '../../../components/AlertBanner/AlertBanner';
import {MissingDataView} from '../../../components/MissingDataView/MissingDataView';
import {ScreenContainer} from '../../../components/ScreenContainer/ScreenContainer';
import {ScreenScrollView} from '../../../components/ScreenScrollView/ScreenScrollView';
import {PERMISSIONS} from '../../../constants/permissions';
import {SCREENS} from '../../../constants/screenNames';
import {strings} from '../../../constants/strings';
import {useRemoteRecord} from '../../../hooks/useQuery';
import {useSession} from '../../../hooks/useSession';
import {getPermittedActions} from '../../../models/orders/getPermittedActions';
import {orderQuery} from '../../../models/orders/orderQueries';
import {OrderBuyerCard} from '../OrderBuyerCard';
import {OrderLinesCard} from '../OrderLinesCard';
import {DeleteButton, UndoDeliveryButton} from './actionButtons';
import {DeliveryAttempts} from './DeliveryAttempts';
import {OrderFooter} from './OrderFooter';
import {OrderProgressCard} from './OrderProgressCard';
import {PriceChangeBanner} from './PriceChangeBanner';

const {view} = strings.orders;

export const OrderViewScreen = observer(function OrderViewScreen({
  navigation,
  route,
}) {
  const {orderId, priceChanges} = route.params;
  const session = useSession();
  const store = useRemoteRecord(orderQuery, {orderId});
  const order = store.data;
  if (order === null) {
    return (
      <ScreenContainer title={view.loadingTitle}>
        <MissingDataView store={store} />
      </ScreenContainer>
    );
  }

  const {canEdit, canUndoDelivery} = getPermittedActions(order, session);
  const canOpenBuyer =
    session.hasPermission(PERMISSIONS.buyersView) && !order.buyer.isDeleted;
  const openBuyer = () =>
    navigation.push(SCREENS.buyerView, {buyerId: order.buyerId});

  return (
    <ScreenContainer
      title={view.title(order.orderNumber)}
      subtitle={view.takenBy(order.createdByName)}
      footer={<OrderFooter store={store} order={order} />}>
      <ScreenScrollView store={store}>
        <PriceChangeBanner priceChanges={priceChanges} />
        {order.status === 'unrouted' && !order.buyer.hasLocation && (
          <AlertBanner
            tone="warning"
            icon="map-marker-off"
            message={view.needsLocation}
          />
        )}
        <OrderProgressCard order={order} />
        <OrderBuyerCard
          order={order}
          onOpenBuyer={canOpenBuyer ? openBuyer : undefined}
        />
        <DeliveryAttempts attempts={order.deliveryAttempts} />
        <OrderLinesCard order={order} />
        {canUndoDelivery && <UndoDeliveryButton store={store} order={order} />}
        {canEdit && <DeleteButton order={order} />}
      </ScreenScrollView>
    </ScreenContainer>
  );
});
