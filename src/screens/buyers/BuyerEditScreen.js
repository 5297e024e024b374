import {observer} from 'mobx-react-lite';

import {MissingDataView} from '../../components/MissingDataView/MissingDataView';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {useRemoteRecord} from '../../hooks/useQuery';
import {editedBuyerQuery} from '../../models/buyers/buyerQueries';
import {showToast} from '../../utils/showToast';
import {BuyerForm} from './BuyerForm';

const {form} = strings.buyers;

const ExistingBuyerForm = observer(function ExistingBuyerForm({
  buyerId,
  onSaved,
}) {
  const store = useRemoteRecord(editedBuyerQuery, {buyerId});
  return store.data ? (
    <BuyerForm buyer={store.data} title={form.editTitle} onSaved={onSaved} />
  ) : (
    <ScreenContainer title={form.editTitle}>
      <MissingDataView store={store} />
    </ScreenContainer>
  );
});

export function BuyerEditScreen({navigation, route}) {
  const {buyerId, returnScreen} = route.params ?? {};

  function returnBuyer(buyer) {
    navigation.popTo(returnScreen, {buyer}, {merge: true});
  }

  function closeScreen(buyer) {
    showToast({title: form.saved});
    if (returnScreen) {
      returnBuyer(buyer);
    } else if (buyerId) {
      navigation.goBack();
    } else {
      navigation.replace(SCREENS.buyerView, {buyerId: buyer.id});
    }
  }

  return buyerId ? (
    <ExistingBuyerForm buyerId={buyerId} onSaved={closeScreen} />
  ) : (
    <BuyerForm
      title={form.newTitle}
      onSaved={closeScreen}
      onSelectSimilar={returnScreen && returnBuyer}
    />
  );
}
