import {PERMISSIONS} from '../../constants/permissions';
import {SCREENS} from '../../constants/screenNames';
import {OrderEditScreen} from '../../screens/orders/edit/OrderEditScreen';
import {OrderGroupsScreen} from '../../screens/orders/groups/OrderGroupsScreen';
import {OrderViewScreen} from '../../screens/orders/view/OrderViewScreen';

export const ordersScreens = [
  {
    name: SCREENS.orderGroups,
    component: OrderGroupsScreen,
    permission: PERMISSIONS.ordersView,
  },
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
];
