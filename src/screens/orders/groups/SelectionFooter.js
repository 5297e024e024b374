import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {ActionFooter} from '../../../components/ActionFooter/ActionFooter';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSession} from '../../../hooks/useSession';
import {useWriteAction} from '../../../hooks/useWriteAction';
import {archiveOrdersInBatches} from '../../../models/orders/bulkArchive';
import {sumOrderTotals} from '../../../utils/orderTotals';
import {showToast} from '../../../utils/showToast';

const text = strings.orders.selection;

const SelectionSummary = observer(function SelectionSummary({
  title,
  hint,
  orders,
}) {
  const {formatCents} = useFormatters();
  return (
    <View accessible aria-live="polite" style={styles.summary}>
      <View style={styles.texts}>
        <ThemedText variant="titleMedium">{title}</ThemedText>
        {hint && <ThemedText color="onSurfaceVariant">{hint}</ThemedText>}
      </View>
      <ThemedText variant="titleNumeric" color="primary">
        {formatCents(sumOrderTotals(orders))}
      </ThemedText>
    </View>
  );
});

/** Takes the tab bar's position while `selection` is active. */
export const SelectionFooter = observer(function SelectionFooter({
  selection,
  canArchive,
}) {
  const {isOffline} = useSession();
  const {orders} = selection;
  const deliveredOrders = orders.filter(order => order.status === 'delivered');
  const {runAction, isRunning} = useWriteAction({
    sendRequest: api =>
      archiveOrdersInBatches(
        api,
        orders.map(order => order.id),
      ),
    changedResources: ['orders', 'routes'],
    onSuccess({archivedCount, skippedCount}) {
      selection.endSelection();
      showToast({
        title: text.archived(archivedCount),
        message: skippedCount > 0 ? text.skipped(skippedCount) : undefined,
      });
    },
  });

  if (!canArchive || deliveredOrders.length === 0) {
    return (
      <ActionFooter>
        <SelectionSummary
          title={text.orderCount(orders.length)}
          hint={canArchive && text.archiveHint}
          orders={orders}
        />
      </ActionFooter>
    );
  }
  return (
    <ActionFooter
      summary={
        <SelectionSummary
          title={text.deliveredCount(deliveredOrders.length)}
          hint={text.skipHint}
          orders={deliveredOrders}
        />
      }>
      <ThemedButton
        icon="archive-arrow-down-outline"
        label={text.archive(deliveredOrders.length)}
        isLoading={isRunning}
        isDisabled={isOffline}
        onPress={() => runAction()}
      />
    </ActionFooter>
  );
});

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
