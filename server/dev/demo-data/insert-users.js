import {hashPassword} from '../../src/modules/auth/passwords.js';
import {insertUser} from '../../src/modules/users/repository.js';
import {expandPermissions} from '../../src/permissions.js';
import {DEMO_PASSWORD, DEMO_USERS} from './demo-users.js';

// A development database outlives the 72 hours of a real temporary password.
const TEMPORARY_PASSWORD_TTL_MS = 365 * 24 * 3_600_000;

function buildHistory(clock, lastSignIn) {
  if (lastSignIn) {
    return {
      createdAt: clock.getTime(30, '09:00'),
      lastSignInAt: clock.getTime(...lastSignIn),
    };
  }
  const createdAt = clock.getTime(1, '14:20');
  return {
    createdAt,
    temporaryPasswordExpiresAt: new Date(
      createdAt.getTime() + TEMPORARY_PASSWORD_TTL_MS,
    ),
  };
}

/** Resolves with the users by username, in the shape of `request.user`. */
export async function insertUsers({database, clock}) {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const users = {};
  for (const {description, lastSignIn, ...fields} of DEMO_USERS) {
    const user = {
      role: 'user',
      email: `${fields.username}@example.com`,
      ...fields,
      permissions: expandPermissions(fields.permissions ?? []),
    };
    const id = await insertUser(database, {
      ...user,
      ...buildHistory(clock, lastSignIn),
      passwordHash,
    });
    users[user.username] = {id, ...user};
  }
  return users;
}
