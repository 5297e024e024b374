// Fictional people, for development and tests only.
import {PERMISSION_KEYS} from '../../src/permissions.js';

export const DEMO_PASSWORD = 'fictional-demo-password';

const SALES = ['orders.edit', 'buyers.edit', 'products.view'];
const DRIVER = ['routes.view', 'buyers.edit'];
const COORDINATOR = PERMISSION_KEYS.filter(key => key !== 'users.manage');

/** `lastSignIn` is `[daysAgo, time]`. A user without one has a temporary password. */
export const DEMO_USERS = [
  {
    username: 'dana.whitlock',
    displayName: 'Dana Whitlock',
    description: 'Admin',
    role: 'admin',
    lastSignIn: [0, '07:02'],
  },
  {
    username: 'sam.okafor',
    displayName: 'Sam Okafor',
    description: 'Sales',
    permissions: SALES,
    lastSignIn: [2, '08:40'],
  },
  {
    username: 'owen.tanaka',
    displayName: 'Owen Tanaka',
    description: 'Coordinator',
    permissions: COORDINATOR,
    lastSignIn: [1, '08:15'],
  },
  {
    username: 'marco.reyes',
    displayName: 'Marco Reyes',
    description: 'Driver, route in progress',
    permissions: DRIVER,
    lastSignIn: [0, '06:48'],
  },
  {
    username: 'priya.nair',
    displayName: 'Priya Nair',
    description: 'Driver, route completed',
    permissions: DRIVER,
    lastSignIn: [0, '06:31'],
  },
  {
    username: 'theo.brandt',
    displayName: 'Theo Brandt',
    description: 'Driver, route planned',
    permissions: DRIVER,
    lastSignIn: [5, '07:20'],
  },
  {
    username: 'iris.novak',
    displayName: 'Iris Novak',
    description: 'Views products only',
    permissions: ['products.view'],
    lastSignIn: [3, '11:05'],
  },
  {
    username: 'lena.fischer',
    displayName: 'Lena Fischer',
    description: 'Sales, must choose a password',
    permissions: SALES,
    email: null,
  },
  {
    username: 'victor.hale',
    displayName: 'Victor Hale',
    description: 'Disabled',
    permissions: DRIVER,
    active: false,
    lastSignIn: [24, '07:10'],
  },
];
