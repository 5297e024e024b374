import {SCREENS} from '../constants/screenNames';
import {strings} from '../constants/strings';
import {accountsScreens} from './screenTables/accounts';
import {buyersScreens} from './screenTables/buyers';
import {ordersScreens} from './screenTables/orders';
import {plannerScreens} from './screenTables/planner';
import {productsScreens} from './screenTables/products';
import {routesScreens} from './screenTables/routes';
import {settingsScreens} from './screenTables/settings';
import {spreadsheetsScreens} from './screenTables/spreadsheets';

const {tabs} = strings.common;

const TAB_OPTIONS = {
  [SCREENS.orderGroups]: {
    title: tabs.orders,
    tabBarIconName: 'clipboard-text-outline',
    tabBarActiveIconName: 'clipboard-text',
  },
  [SCREENS.routeHistory]: {
    title: tabs.routes,
    tabBarIconName: 'map-outline',
    tabBarActiveIconName: 'map',
  },
  [SCREENS.buyerDirectory]: {
    title: tabs.buyers,
    tabBarIconName: 'store-outline',
    tabBarActiveIconName: 'store',
  },
  [SCREENS.productCatalog]: {
    title: tabs.products,
    tabBarIconName: 'tag-outline',
    tabBarActiveIconName: 'tag',
  },
};

const ALL_SCREENS = [
  ...ordersScreens,
  ...routesScreens,
  ...buyersScreens,
  ...productsScreens,
  ...plannerScreens,
  ...accountsScreens,
  ...settingsScreens,
  ...spreadsheetsScreens,
];

export const TAB_SCREENS = ALL_SCREENS.filter(
  ({name}) => TAB_OPTIONS[name],
).map(screen => ({...screen, options: TAB_OPTIONS[screen.name]}));

export const STACK_SCREENS = ALL_SCREENS.filter(({name}) => !TAB_OPTIONS[name]);

/** Returns the rows of a table that the user of `session` may open. */
export function filterPermittedScreens(screens, session) {
  return screens.filter(
    ({permission, isAdminOnly}) =>
      (!permission || session.hasPermission(permission)) &&
      (!isAdminOnly || session.isAdmin),
  );
}
