import {buildPage, decodeCursor} from '../../http/pagination.js';
import {requireRecord} from '../../errors.js';
import {getEffectivePermissions} from '../../permissions.js';
import {countUsers, findUser, searchUsers} from './repository.js';

export function applyEffectivePermissions(user) {
  return {...user, permissions: getEffectivePermissions(user)};
}

/** Resolves with the user as stored, or throws `not_found`. */
export async function getStoredUser(executor, id) {
  return requireRecord(await findUser(executor, id), 'user', id);
}

export async function getUser(executor, id) {
  return applyEffectivePermissions(await getStoredUser(executor, id));
}

export async function listUsers({database}, {q, active, cursor, limit}) {
  const rows = await searchUsers(database, {
    q,
    active,
    cursorKeys: decodeCursor(cursor, 2),
    rowLimit: limit + 1,
  });
  const users = rows.map(applyEffectivePermissions);
  return {
    ...buildPage(users, limit, user => [user.sortName, user.id]),
    ...(await countUsers(database, q)),
  };
}
