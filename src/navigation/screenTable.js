import {PERMISSIONS} from '../constants/permissions';
import {SCREENS} from '../constants/screenNames';
import {strings} from '../constants/strings';
import {ChangePasswordScreen} from '../screens/auth/ChangePasswordScreen';
import {BuyerDirectoryScreen} from '../screens/buyers/BuyerDirectoryScreen';
import {BuyerEditScreen} from '../screens/buyers/BuyerEditScreen';
import {BuyerViewScreen} from '../screens/buyers/BuyerViewScreen';
import {OrderEditScreen} from '../screens/orders/edit/OrderEditScreen';
import {OrderGroupsScreen} from '../screens/orders/groups/OrderGroupsScreen';
import {OrderViewScreen} from '../screens/orders/view/OrderViewScreen';
import {RoutePlannerScreen} from '../screens/planner/RoutePlannerScreen';
import {ProductCatalogScreen} from '../screens/products/ProductCatalogScreen';
import {ProductEditScreen} from '../screens/products/ProductEditScreen';
import {RouteHistoryScreen} from '../screens/routes/RouteHistoryScreen';
import {RouteViewScreen} from '../screens/routes/RouteViewScreen';
import {DepotEditScreen} from '../screens/settings/DepotEditScreen';
import {OrganizationEditScreen} from '../screens/settings/OrganizationEditScreen';
import {PrivacyNoteScreen} from '../screens/settings/PrivacyNoteScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {SetupChecklistScreen} from '../screens/settings/SetupChecklistScreen';
import {OrderExportScreen} from '../screens/spreadsheets/export/OrderExportScreen';
import {RecordImportScreen} from '../screens/spreadsheets/import/RecordImportScreen';
import {UserDirectoryScreen} from '../screens/users/UserDirectoryScreen';
import {UserEditScreen} from '../screens/users/UserEditScreen';

const {tabs} = strings.common;

/** In the order of the tab bar. The first permitted one opens after sign-in. */
export const TAB_SCREENS = [
  {
    name: SCREENS.orderGroups,
    component: OrderGroupsScreen,
    permission: PERMISSIONS.ordersView,
    title: tabs.orders,
    icon: 'clipboard-text',
  },
  {
    name: SCREENS.routeHistory,
    component: RouteHistoryScreen,
    permission: PERMISSIONS.routesView,
    title: tabs.routes,
    icon: 'map',
  },
  {
    name: SCREENS.buyerDirectory,
    component: BuyerDirectoryScreen,
    permission: PERMISSIONS.buyersView,
    title: tabs.buyers,
    icon: 'store',
  },
  {
    name: SCREENS.productCatalog,
    component: ProductCatalogScreen,
    permission: PERMISSIONS.productsView,
    title: tabs.products,
    icon: 'tag',
  },
];

export const STACK_SCREENS = [
  {
    name: SCREENS.orderView,
    component: OrderViewScreen,
    permission: PERMISSIONS.ordersView,
  },
  {
    name: SCREENS.orderEdit,
    component: OrderEditScreen,
    permission: PERMISSIONS.ordersEdit,
  },
  {
    name: SCREENS.routeView,
    component: RouteViewScreen,
    permission: PERMISSIONS.routesView,
  },
  {
    name: SCREENS.routePlanner,
    component: RoutePlannerScreen,
    permission: PERMISSIONS.routesPlan,
  },
  {
    name: SCREENS.buyerView,
    component: BuyerViewScreen,
    permission: PERMISSIONS.buyersView,
  },
  {
    name: SCREENS.buyerEdit,
    component: BuyerEditScreen,
    permission: PERMISSIONS.buyersEdit,
  },
  // Either products.edit or products.delete opens it; the screen checks which is held.
  {
    name: SCREENS.productEdit,
    component: ProductEditScreen,
    permission: PERMISSIONS.productsView,
  },
  {name: SCREENS.settings, component: SettingsScreen},
  {name: SCREENS.privacyNote, component: PrivacyNoteScreen},
  {name: SCREENS.depotEdit, component: DepotEditScreen, isAdminOnly: true},
  {
    name: SCREENS.organizationEdit,
    component: OrganizationEditScreen,
    isAdminOnly: true,
  },
  {
    name: SCREENS.setupChecklist,
    component: SetupChecklistScreen,
    isAdminOnly: true,
  },
  {name: SCREENS.changePassword, component: ChangePasswordScreen},
  {
    name: SCREENS.userDirectory,
    component: UserDirectoryScreen,
    permission: PERMISSIONS.usersManage,
  },
  {
    name: SCREENS.userEdit,
    component: UserEditScreen,
    permission: PERMISSIONS.usersManage,
  },
  {
    name: SCREENS.recordImport,
    component: RecordImportScreen,
    isAdminOnly: true,
  },
  {
    name: SCREENS.orderExport,
    component: OrderExportScreen,
    permission: PERMISSIONS.ordersArchive,
  },
];

/** Returns the rows of a table that the user of `session` may open. */
export function filterPermittedScreens(screens, session) {
  return screens.filter(
    ({permission, isAdminOnly}) =>
      (!permission || session.hasPermission(permission)) &&
      (!isAdminOnly || session.isAdmin),
  );
}
