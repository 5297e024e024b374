import {observer} from 'mobx-react-lite';

import {CheckboxField} from '../../../components/CheckboxField/CheckboxField';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {useAppTheme} from '../../../hooks/useAppTheme';
import {listRoutableOrders} from '../../../models/planner/OrderSelectionStore';

export const CityRow = observer(function CityRow({row, selection}) {
  const {colors} = useAppTheme();
  const orders = listRoutableOrders(row.buyers);
  const stopCount = row.buyers.filter(buyer => buyer.hasLocation).length;
  const selectedCount = selection.countSelectedBuyers(row.buyers);

  return (
    <CheckboxField
      title={row.name}
      titleVariant="labelLarge"
      trailing={
        <ThemedText color="onSurfaceVariant">
          {strings.planner.selection.stopFraction(selectedCount, stopCount)}
        </ThemedText>
      }
      isChecked={selection.getCheckedState(orders)}
      isDisabled={stopCount === 0}
      onChange={isChecked => selection.setOrdersSelected(orders, isChecked)}
      style={{backgroundColor: colors.surfaceVariant}}
    />
  );
});
