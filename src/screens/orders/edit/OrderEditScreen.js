import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';

import {MissingDataView} from '../../../components/MissingDataView/MissingDataView';
import {ScreenContainer} from '../../../components/ScreenContainer/ScreenContainer';
import {strings} from '../../../constants/strings';
import {useRemoteRecord} from '../../../hooks/useQuery';
import {
  createBlankSource,
  orderFormQuery,
} from '../../../models/orders/orderFormQuery';
import {OrderFormStack} from './OrderFormStack';

const SourceLoader = observer(function SourceLoader({params, onLoaded}) {
  const store = useRemoteRecord(orderFormQuery, params);
  const source = store.data;

  useEffect(() => {
    if (source) {
      onLoaded(source);
    }
  }, [source, onLoaded]);

  return (
    <ScreenContainer
      title={
        params.orderId
          ? strings.orders.form.loadingEditTitle
          : strings.orders.newOrder
      }>
      {!source && <MissingDataView store={store} />}
    </ScreenContainer>
  );
});

/** Loads the form's source once, so that nothing that happens to the order replaces the input. */
export function OrderEditScreen({route}) {
  const {orderId, sourceOrderId, draft, buyer} = route.params ?? {};
  const [source, setSource] = useState(
    orderId || sourceOrderId || draft ? null : createBlankSource(buyer),
  );

  return source ? (
    <OrderFormStack source={source} returnedBuyer={buyer} />
  ) : (
    <SourceLoader
      params={{orderId, sourceOrderId, draft}}
      onLoaded={setSource}
    />
  );
}
