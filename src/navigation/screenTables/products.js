import {PERMISSIONS} from '../../constants/permissions';
import {SCREENS} from '../../constants/screenNames';
import {ProductCatalogScreen} from '../../screens/products/ProductCatalogScreen';
import {ProductEditScreen} from '../../screens/products/ProductEditScreen';

export const productsScreens = [
  {
    name: SCREENS.productCatalog,
    component: ProductCatalogScreen,
    permission: PERMISSIONS.productsView,
  },
  // Either products.edit or products.delete opens it; the screen checks which is held.
  {
    name: SCREENS.productEdit,
    component: ProductEditScreen,
    permission: PERMISSIONS.productsView,
  },
];
