import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {CheckboxField} from '../../../components/CheckboxField/CheckboxField';
import {RowDivider} from '../../../components/RowDivider/RowDivider';
import {ThemedIcon} from '../../../components/ThemedIcon/ThemedIcon';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {TouchTarget} from '../../../components/TouchTarget/TouchTarget';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {OrderAmount} from './OrderAmount';

const {planner} = strings;
const TEXT_INSET = 52;

/** A buyer's checkbox. With several orders, a button beside it lists them. */
export const BuyerRow = observer(function BuyerRow({row, selection}) {
  const {buyerId, name, orders} = row.buyer;
  const isExpandable = orders.length > 1;

  return (
    <View style={styles.row}>
      {row.hasDivider && <RowDivider inset={TEXT_INSET} />}
      <CheckboxField
        title={name}
        support={planner.selection.orderSummary(orders)}
        supportLines={1}
        trailing={!isExpandable && <OrderAmount orders={orders} />}
        isChecked={selection.getCheckedState(orders)}
        onChange={isChecked => selection.setOrdersSelected(orders, isChecked)}
        style={styles.checkbox}
      />
      {isExpandable && (
        <TouchTarget
          aria-label={planner.selection.ordersOf(name)}
          aria-expanded={row.isExpanded}
          onPress={() => selection.toggleExpansion(buyerId)}
          style={styles.expansionButton}>
          <OrderAmount orders={orders} />
          <View style={styles.orderCount}>
            <ThemedText color="onSurfaceVariant">
              {planner.orderCount(orders.length)}
            </ThemedText>
            <ThemedIcon
              name={row.isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
            />
          </View>
        </TouchTarget>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  checkbox: {flex: 1},
  expansionButton: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.lg,
  },
  orderCount: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginRight: -spacing.xs,
  },
});
