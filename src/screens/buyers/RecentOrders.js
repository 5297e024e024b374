import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {ListCard} from '../../components/ListCard/ListCard';
import {ListRow} from '../../components/ListRow/ListRow';
import {ListSkeleton} from '../../components/ListSkeleton/ListSkeleton';
import {OrderStatusChip} from '../../components/OrderStatusChip/OrderStatusChip';
import {SectionHeading} from '../../components/SectionHeading/SectionHeading';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useFormatters} from '../../hooks/useFormatters';
import {useRemoteRecord} from '../../hooks/useQuery';
import {useSession} from '../../hooks/useSession';
import {orderListQuery} from '../../models/orders/orderQueries';

const {detail} = strings.buyers;
const RECENT_ORDER_COUNT = 5;

const RecentOrderRow = observer(function RecentOrderRow({order, hasDivider}) {
  const navigation = useNavigation();
  const {formatCents, formatDay} = useFormatters();
  return (
    <ListRow
      hasDivider={hasDivider}
      titleLines={2}
      title={
        <>
          {detail.orderNumber(order.orderNumber)}{' '}
          <ThemedText color="onSurfaceVariant">
            {formatDay(order.createdAt)}
          </ThemedText>
        </>
      }
      isTrailingStackable
      trailing={
        <View style={styles.trailing}>
          <OrderStatusChip status={order.status} />
          <ThemedText
            variant="titleNumeric"
            color="primary"
            align="right"
            style={styles.total}>
            {formatCents(order.totalCents)}
          </ThemedText>
        </View>
      }
      onPress={() => navigation.push(SCREENS.orderView, {orderId: order.id})}
    />
  );
});

const RecentOrderList = observer(function RecentOrderList({store}) {
  const {isOffline} = useSession();
  const orders = store.data?.items ?? [];

  if (orders.length > 0) {
    return (
      <ListCard>
        {orders.map((order, index) => (
          <RecentOrderRow key={order.id} order={order} hasDivider={index > 0} />
        ))}
      </ListCard>
    );
  }
  if (store.isLoading && store.source !== 'server') {
    return <ListSkeleton variant="rows" rowCount={1} />;
  }
  if (store.error && !isOffline) {
    return (
      <AlertBanner
        tone="warning"
        title={detail.ordersFailed}
        actionLabel={strings.common.retry}
        onAction={() => store.refresh()}
      />
    );
  }
  return (
    <ListCard>
      <ListRow
        icon="clipboard-text-outline"
        titleVariant="bodyMedium"
        titleColor="onSurfaceVariant"
        titleLines={0}
        title={
          store.source === 'server' ? detail.noOrders : detail.noCachedOrders
        }
      />
    </ListCard>
  );
});

/** `isRefreshing` is true while the user refreshes the screen around it. */
export function RecentOrders({buyerId, isRefreshing}) {
  const store = useRemoteRecord(orderListQuery, {
    buyerId,
    limit: RECENT_ORDER_COUNT,
  });

  useEffect(() => {
    if (isRefreshing) {
      store.refresh();
    }
  }, [isRefreshing, store]);

  return (
    <View>
      <SectionHeading title={detail.recentOrders} style={styles.heading} />
      <RecentOrderList store={store} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: -spacing.sm},
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  total: {minWidth: 84},
});
