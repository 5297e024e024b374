import {DEMO_PASSWORD, DEMO_USERS} from './demo-users.js';

export const DEMO_LOGINS = DEMO_USERS.map(({username, description}) => ({
  username,
  password: DEMO_PASSWORD,
  description,
}));
