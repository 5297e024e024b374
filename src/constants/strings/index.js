import {auth} from './auth';
import {buyers} from './buyers';
import {capture} from './capture';
import {common} from './common';
import {components} from './components';
import {maps} from './maps';
import {navigationApps} from './navigationApps';
import {orders} from './orders';
import {planner} from './planner';
import {products} from './products';
import {routes} from './routes';
import {settings} from './settings';
import {spreadsheets} from './spreadsheets';
import {users} from './users';

/** All user-facing text, by feature. */
export const strings = {
  auth,
  buyers,
  capture,
  common,
  components,
  maps,
  navigationApps,
  orders,
  planner,
  products,
  routes,
  settings,
  spreadsheets,
  users,
};
