import {observer} from 'mobx-react-lite';
import {useWatch} from 'react-hook-form';

import {TotalSummary} from '../../../components/TotalSummary/TotalSummary';
import {strings} from '../../../constants/strings';
import {useFormatters} from '../../../hooks/useFormatters';
import {calculateOrderTotals} from '../../../utils/orderTotals';

export const LiveTotal = observer(function LiveTotal({form}) {
  const {formatCents} = useFormatters();
  const {itemCount, totalCents} = calculateOrderTotals(
    useWatch({control: form.control, name: 'lines'}),
  );
  return (
    <TotalSummary
      caption={strings.orders.form.total(itemCount)}
      amount={formatCents(totalCents)}
    />
  );
});
