import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {Checkbox} from '../../../components/Checkbox/Checkbox';
import {ListRow} from '../../../components/ListRow/ListRow';
import {StatusChip} from '../../../components/StatusChip/StatusChip';
import {PERMISSIONS} from '../../../constants/permissions';
import {SCREENS} from '../../../constants/screenNames';
import {strings} from '../../../constants/strings';
import {useSession} from '../../../hooks/useSession';

const text = strings.planner.selection;

/** A buyer that cannot be selected. It opens the buyer, where a location can be set. */
export const UnlocatedBuyerRow = observer(function UnlocatedBuyerRow({row}) {
  const navigation = useNavigation();
  const {buyerId, name, orders} = row.buyer;
  const linkProps = useSession().hasPermission(PERMISSIONS.buyersView) && {
    hasChevron: true,
    accessibilityHint: text.noLocationHint,
    onPress: () => navigation.navigate(SCREENS.buyerView, {buyerId}),
  };

  return (
    <ListRow
      leading={<Checkbox isChecked={false} isDisabled />}
      title={name}
      titleColor="onSurfaceVariant"
      support={text.orderSummary(orders)}
      supportLines={1}
      trailing={
        <StatusChip
          tone="warning"
          icon="map-marker-off"
          label={text.noLocation}
        />
      }
      hasDivider={row.hasDivider}
      {...linkProps}
    />
  );
});
