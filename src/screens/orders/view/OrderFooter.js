import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {ActionFooter} from '../../../components/ActionFooter/ActionFooter';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {SCREENS} from '../../../constants/screenNames';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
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
      <View style={styles.row}>
        {canDuplicate && (
          <ThemedButton
            variant={hasStatusAction ? 'tonal' : 'filled'}
            icon={hasStatusAction ? undefined : 'repeat'}
            label={view.duplicate}
            style={!hasStatusAction && styles.mainAction}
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
            style={styles.mainAction}
            isDisabled={session.isOffline}
            onPress={() =>
              navigation.navigate(SCREENS.orderEdit, {orderId: order.id})
            }
          />
        )}
        {canDeliver && (
          <DeliverButton
            style={styles.mainAction}
            store={store}
            order={order}
          />
        )}
        {canArchive && (
          <ArchiveButton style={styles.mainAction} order={order} />
        )}
      </View>
    </ActionFooter>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  mainAction: {flexGrow: 1},
});
