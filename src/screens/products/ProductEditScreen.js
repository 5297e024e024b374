import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {MissingDataView} from '../../components/MissingDataView/MissingDataView';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {ScreenScrollView} from '../../components/ScreenScrollView/ScreenScrollView';
import {PERMISSIONS} from '../../constants/permissions';
import {strings} from '../../constants/strings';
import {useRemoteRecord} from '../../hooks/useQuery';
import {useSession} from '../../hooks/useSession';
import {productQuery} from '../../models/products/productQueries';
import {DeleteProductAction} from './DeleteProductAction';
import {InactiveProductBanner} from './InactiveProductBanner';
import {ProductForm} from './ProductForm';
import {ProductRow} from './ProductRow';

const {editTitle, viewTitle} = strings.products.form;

/** Replaces the form for a user who holds products.delete without products.edit. */
function ReadOnlyProduct({product}) {
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      {!product.active && <InactiveProductBanner product={product} />}
      <ProductRow product={product} isStatic />
      <DeleteProductAction product={product} onDeleted={navigation.goBack} />
    </ScreenScrollView>
  );
}

const ExistingProduct = observer(function ExistingProduct({productId}) {
  const canEdit = useSession().hasPermission(PERMISSIONS.productsEdit);
  const store = useRemoteRecord(productQuery, {productId});
  if (store.data && canEdit) {
    return <ProductForm product={store.data} />;
  }
  return (
    <ScreenContainer title={canEdit ? editTitle : viewTitle}>
      {store.data ? (
        <ReadOnlyProduct product={store.data} />
      ) : (
        <MissingDataView store={store} />
      )}
    </ScreenContainer>
  );
});

export function ProductEditScreen({route}) {
  const productId = route.params?.productId;
  return productId ? (
    <ExistingProduct productId={productId} />
  ) : (
    <ProductForm />
  );
}
