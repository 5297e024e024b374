import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {CheckboxField} from '../../../components/CheckboxField/CheckboxField';
import {strings} from '../../../constants/strings';
import {OrderAmount} from './OrderAmount';

export const OrderRow = observer(function OrderRow({row, selection}) {
  const orders = [row.order];
  return (
    <CheckboxField
      title={strings.planner.selection.orderSummary(orders)}
      titleVariant="bodyMedium"
      titleColor="onSurfaceBody"
      trailing={
        <OrderAmount
          orders={orders}
          variant="bodyMedium"
          color="onSurfaceVariant"
          isTabular
        />
      }
      isChecked={selection.isOrderSelected(row.order)}
      onChange={isChecked => selection.setOrdersSelected(orders, isChecked)}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({
  row: {paddingLeft: 52},
});
