import {StyleSheet, View} from 'react-native';

import {AlertBanner} from '../../../components/AlertBanner/AlertBanner';
import {RowDivider} from '../../../components/RowDivider/RowDivider';
import {StatusChip} from '../../../components/StatusChip/StatusChip';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {QuantityLabel} from '../QuantityLabel';

const {itemCount, stop: text} = strings.routes;

export function StopOrder({order, isStopDelivered, hasDivider}) {
  return (
    <View style={[styles.order, hasDivider && styles.divided]}>
      {hasDivider && <RowDivider />}
      <View style={styles.heading}>
        <ThemedText role="heading" variant="titleMedium">
          {text.order(order.orderNumber)}
        </ThemedText>
        {order.isReturned && (
          <StatusChip icon="arrow-u-left-top" label={text.returned} />
        )}
        {order.deliveredAt && !isStopDelivered && (
          <StatusChip tone="success" icon="check-bold" label={text.delivered} />
        )}
        <ThemedText color="onSurfaceVariant" align="right" style={styles.count}>
          {itemCount(order.itemCount)}
        </ThemedText>
      </View>
      {order.notes && (
        <AlertBanner icon="note-text-outline" message={order.notes} />
      )}
      {order.lines.map(line => (
        <View key={line.productId} accessible style={styles.line}>
          <QuantityLabel quantity={line.quantity} />
          <ThemedText variant="bodyLarge" style={styles.name}>
            {line.productName}
          </ThemedText>
          <ThemedText
            color="onSurfaceVariant"
            align="right"
            style={styles.unit}>
            {line.unit}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  order: {gap: spacing.sm},
  divided: {paddingTop: spacing.md},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  count: {flexGrow: 1},
  line: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  name: {flex: 1},
  unit: {maxWidth: '35%'},
});
