import {PERMISSIONS} from '../../constants/permissions';
import {SCREENS} from '../../constants/screenNames';
import {OrderGroupsScreen} from '../../screens/orders/groups/OrderGroupsScreen';

export const ordersScreens = [
  {
    name: SCREENS.orderGroups,
    component: OrderGroupsScreen,
    permission: PERMISSIONS.ordersView,
  },
];
