import {PERMISSIONS} from '../../constants/permissions';
import {SCREENS} from '../../constants/screenNames';
import {RoutePlannerScreen} from '../../screens/planner/RoutePlannerScreen';

export const plannerScreens = [
  {
    name: SCREENS.routePlanner,
    component: RoutePlannerScreen,
    permission: PERMISSIONS.routesPlan,
  },
];
