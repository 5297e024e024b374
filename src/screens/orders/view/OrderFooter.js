import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {ActionFooter} from '../../../components/ActionFooter/ActionFooter';
import {ButtonRow} from '../../../components/ButtonRow/ButtonRow';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {SCREENS} from '../../../constants/screenNames';
import {strings} from '../../../constants/strings';
import {useSession} from '../../../hooks/useSession';
import {getPermittedActions} from '../../../models/orders/getPermittedActions';
import {ArchiveButton, DeliverButton} from './actionButtons';

const {view} = strings.orders;

/** The one action of the order's status, and Order again. */
export const OrderFooter = observer(function OrderFooter({store, order}) {
  const navigation = useNavigation();
  const session = useSession();
  const {canDuplicate, canEdit, canDeliver, canArchive} = getPermittedActions(
    order,
    session,
  );
  const hasStatusAction = canEdit || canDeliver || canArchive;
  if (!hasStatusAction && !canDuplicate) {
    return null;
  }

  return (
    <ActionFooter>
      <ButtonRow>
        {canDuplicate && (
          <ThemedButton
            variant={hasStatusAction ? 'tonal' : 'filled'}
            icon={hasStatusAction ? undefined : 'repeat'}
            label={view.duplicate}
            isDisabled={session.isOffline}
            onPress={() =>
              navigation.navigate(SCREENS.orderEdit, {sourceOrderId: order.id})
            }
          />
        )}
        {canEdit && (
          <ThemedButton
            icon="pencil-outline"
            label={view.edit}
            isDisabled={session.isOffline}
            onPress={() =>
              navigation.navigate(SCREENS.orderEdit, {orderId: order.id})
            }
          />
        )}
        {canDeliver && <DeliverButton store={store} order={order} />}
        {canArchive && <ArchiveButton order={order} />}
      </ButtonRow>
    </ActionFooter>
  );
});
