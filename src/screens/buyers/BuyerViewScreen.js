import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {IconAction} from '../../components/IconAction/IconAction';
import {IconTile} from '../../components/IconTile/IconTile';
import {MissingDataView} from '../../components/MissingDataView/MissingDataView';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {ScreenScrollView} from '../../components/ScreenScrollView/ScreenScrollView';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {PERMISSIONS} from '../../constants/permissions';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useRemoteRecord} from '../../hooks/useQuery';
import {useSession} from '../../hooks/useSession';
import {buyerQuery} from '../../models/buyers/buyerQueries';
import {formatAddress} from '../../utils/formatAddress';
import {BuyerActions} from './BuyerActions';
import {ContactCard} from './ContactCard';
import {DeleteBuyerAction} from './DeleteBuyerAction';
import {LocationCard} from './LocationCard';
import {RecentOrders} from './RecentOrders';

const {detail} = strings.buyers;

function BuyerHeading({buyer}) {
  return (
    <View style={styles.heading}>
      <IconTile name={buyer.name} colorKey={buyer.id} size={48} />
      <View style={styles.headingTexts}>
        <ThemedText role="heading" variant="headlineSmall" selectable>
          {buyer.name}
        </ThemedText>
        <ThemedText color="onSurfaceVariant" selectable>
          {formatAddress(buyer)}
        </ThemedText>
      </View>
    </View>
  );
}

export const BuyerViewScreen = observer(function BuyerViewScreen({
  navigation,
  route,
}) {
  const {buyerId} = route.params;
  const session = useSession();
  const store = useRemoteRecord(buyerQuery, {buyerId});
  const buyer = store.data;

  const editAction = buyer && session.hasPermission(PERMISSIONS.buyersEdit) && (
    <IconAction
      icon="pencil-outline"
      label={detail.edit}
      isDisabled={session.isOffline}
      onPress={() => navigation.navigate(SCREENS.buyerEdit, {buyerId})}
    />
  );

  return (
    <ScreenContainer title={detail.title} action={editAction}>
      {buyer ? (
        <ScreenScrollView store={store}>
          <BuyerHeading buyer={buyer} />
          <BuyerActions buyer={buyer} />
          <LocationCard buyer={buyer} />
          <ContactCard buyer={buyer} />
          {session.hasPermission(PERMISSIONS.ordersView) && (
            <RecentOrders buyerId={buyerId} isRefreshing={store.isRefreshing} />
          )}
          {session.hasPermission(PERMISSIONS.buyersDelete) && (
            <DeleteBuyerAction buyer={buyer} />
          )}
        </ScreenScrollView>
      ) : (
        <MissingDataView store={store} />
      )}
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  headingTexts: {flex: 1},
});
