import {PERMISSIONS} from '../../constants/permissions';
import {SCREENS} from '../../constants/screenNames';
import {BuyerDirectoryScreen} from '../../screens/buyers/BuyerDirectoryScreen';
import {BuyerEditScreen} from '../../screens/buyers/BuyerEditScreen';
import {BuyerViewScreen} from '../../screens/buyers/BuyerViewScreen';

export const buyersScreens = [
  {
    name: SCREENS.buyerDirectory,
    component: BuyerDirectoryScreen,
    permission: PERMISSIONS.buyersView,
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
];
