import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Checkbox} from '../../../components/Checkbox/Checkbox';
import {IconTile} from '../../../components/IconTile/IconTile';
import {ListCard} from '../../../components/ListCard/ListCard';
import {OrderStatusChip} from '../../../components/OrderStatusChip/OrderStatusChip';
import {StatusChip} from '../../../components/StatusChip/StatusChip';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {SCREENS} from '../../../constants/screenNames';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {useFormatters} from '../../../hooks/useFormatters';
import {getTitleLineCount} from '../../../utils/getTitleLineCount';

/** Below this width per unit of font scale, the tile would push the chip onto a third line. */
const MIN_WIDTH_FOR_TILE = 375;

function OrderChip({order}) {
  if (order.status === 'routed' || order.status === 'delivered') {
    return <OrderStatusChip status={order.status} />;
  }
  return (
    order.status === 'unrouted' &&
    !order.buyer.hasLocation && (
      <StatusChip
        tone="warning"
        icon="map-marker-off"
        label={strings.orders.noLocation}
      />
    )
  );
}

/** A button that opens `order`, or a checkbox while `isSelecting`. */
export const OrderListItem = observer(function OrderListItem({
  order,
  isSelecting,
  isSelected,
  onToggle,
}) {
  const navigation = useNavigation();
  const {formatCents, formatDay} = useFormatters();
  const {width, fontScale} = useWindowDimensions();
  const toggleOrder = () => onToggle(order);
  const controlProps = isSelecting
    ? {role: 'checkbox', 'aria-checked': isSelected, onPress: toggleOrder}
    : {
        onPress: () =>
          navigation.navigate(SCREENS.orderView, {orderId: order.id}),
      };

  return (
    <ListCard
      isSelected={isSelected}
      onLongPress={toggleOrder}
      style={styles.card}
      {...controlProps}>
      {isSelecting && <Checkbox isChecked={isSelected} />}
      {!isSelecting && width / fontScale >= MIN_WIDTH_FOR_TILE && (
        <IconTile name={order.buyer.name} colorKey={order.buyerId} />
      )}
      <View style={styles.lines}>
        <View style={styles.line}>
          <ThemedText
            variant="titleMedium"
            numberOfLines={getTitleLineCount()}
            style={styles.name}>
            {order.buyer.name}
          </ThemedText>
          <ThemedText variant="titleNumeric" color="primary">
            {formatCents(order.totalCents)}
          </ThemedText>
        </View>
        <View style={[styles.line, styles.detailLine]}>
          <ThemedText color="onSurfaceVariant">
            {strings.orders.groups.rowDetails(
              order.orderNumber,
              formatDay(order.createdAt),
              order.itemCount,
            )}
          </ThemedText>
          <OrderChip order={order} />
        </View>
      </View>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  card: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  lines: {flex: 1, gap: 2},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  detailLine: {
    minHeight: 24,
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    rowGap: 2,
  },
  name: {flex: 1},
});
