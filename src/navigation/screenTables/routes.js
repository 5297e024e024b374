import {PERMISSIONS} from '../../constants/permissions';
import {SCREENS} from '../../constants/screenNames';
import {RouteHistoryScreen} from '../../screens/routes/RouteHistoryScreen';
import {RouteViewScreen} from '../../screens/routes/RouteViewScreen';

export const routesScreens = [
  {
    name: SCREENS.routeHistory,
    component: RouteHistoryScreen,
    permission: PERMISSIONS.routesView,
  },
  {
    name: SCREENS.routeView,
    component: RouteViewScreen,
    permission: PERMISSIONS.routesView,
  },
];
