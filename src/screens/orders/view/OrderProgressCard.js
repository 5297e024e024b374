import {observer} from 'mobx-react-lite';
import {View} from 'react-native';

import {ListCard} from '../../../components/ListCard/ListCard';
import {RowDivider} from '../../../components/RowDivider/RowDivider';
import {strings} from '../../../constants/strings';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSession} from '../../../hooks/useSession';
import {formatCalendarDate} from '../../../utils/formatDates';
import {OrderStatusTimeline} from './OrderStatusTimeline';
import {RouteLinkRow} from './RouteLinkRow';

const {view} = strings.orders;

function describeStop({stopSequence, driverName, date}, today) {
  return date === today
    ? view.stopToday(stopSequence, driverName)
    : view.stopOnDate(stopSequence, driverName, formatCalendarDate(date));
}

export const OrderProgressCard = observer(function OrderProgressCard({order}) {
  const session = useSession();
  const {formatRecentInstant} = useFormatters();
  return (
    <ListCard>
      <OrderStatusTimeline order={order} />
      {order.route && (
        <View>
          <RowDivider />
          <RouteLinkRow
            routeId={order.route.id}
            icon="map-outline"
            title={describeStop(order.route, session.getToday())}
            titleVariant="bodyMedium"
            titleColor="onSurfaceBody"
            support={
              order.deliveredAt &&
              view.deliveredAt(formatRecentInstant(order.deliveredAt))
            }
          />
        </View>
      )}
    </ListCard>
  );
});
