import sql from 'sql-template-tag';
import {
  createConflictMapper,
  isForeignKeyViolation,
} from '../../database/database-errors.js';
import {insertRow, updateRow} from '../../database/rows.js';
import {buildWordsCondition} from '../../database/sql-fragments.js';
import {lockChangeFeed} from '../change-feeds/repository.js';

/** The columns that may leave the server. The password hash is not one of them. */
export const USER_COLUMNS = sql`
  users.id, username, display_name, email, role, active, permissions,
  last_sign_in_at, users.created_at,
  temporary_password_expires_at IS NOT NULL AS must_change_password`;

const OPEN_ROUTES = sql`(
  SELECT coalesce(json_agg(json_build_object(
    'id', routes.id,
    'date', routes.date,
    'stopCount', (SELECT count(*) FROM route_stops WHERE route_id = routes.id)
  ) ORDER BY routes.date, routes.created_at), '[]')
  FROM routes WHERE driver_id = users.id AND status IN ('planned', 'in_progress'))`;

const SORT_NAME = sql`normalize_search_text(display_name)`;
const SEARCH_TEXT = sql`normalize_search_text(display_name || ' ' || username)`;

function buildSearchCondition(searchText) {
  return searchText ? buildWordsCondition(SEARCH_TEXT, searchText) : sql`true`;
}

export function findUser(executor, id) {
  return executor.queryRow(sql`
    SELECT ${USER_COLUMNS}, ${OPEN_ROUTES} AS open_routes FROM users WHERE id = ${id}`);
}

export function searchUsers(executor, {q, active, cursorKeys, rowLimit}) {
  const activeCondition =
    active === undefined ? sql`true` : sql`active = ${active}`;
  const cursorCondition = cursorKeys
    ? sql`(${SORT_NAME}, id) > (${cursorKeys[0]}, ${cursorKeys[1]})`
    : sql`true`;
  return executor.queryRows(sql`
    SELECT ${USER_COLUMNS}, ${OPEN_ROUTES} AS open_routes, ${SORT_NAME} AS sort_name
    FROM users
    WHERE ${buildSearchCondition(q)} AND ${activeCondition} AND ${cursorCondition}
    ORDER BY sort_name, id
    LIMIT ${rowLimit}`);
}

export function countUsers(executor, searchText) {
  return executor.queryRow(sql`
    SELECT count(*) FILTER (WHERE active) AS active_count,
      count(*) FILTER (WHERE NOT active) AS disabled_count
    FROM users WHERE ${buildSearchCondition(searchText)}`);
}

function buildCredentialsQuery(username) {
  return sql`
    SELECT id, active, password_hash, temporary_password_expires_at
    FROM users WHERE lower(username) = lower(${username})`;
}

export function findCredentials(executor, username) {
  return executor.queryRow(buildCredentialsQuery(username));
}

export function lockCredentials(transaction, username) {
  return transaction.queryRow(
    sql`${buildCredentialsQuery(username)} FOR NO KEY UPDATE`,
  );
}

const mapUsernameConflict = createConflictMapper(
  'users_username_key',
  'username_in_use',
  'Another user has this username',
);

export function insertUser(executor, user) {
  return insertRow(executor, 'users', user).catch(mapUsernameConflict);
}

export function updateUser(executor, id, changes) {
  return updateRow(executor, 'users', id, changes).catch(mapUsernameConflict);
}

/**
 * Resolves with false, and deletes nothing, when a record refers to the user.
 * The foreign keys decide, so no list of tables has to be kept up to date.
 */
export async function deleteUnreferencedUser(transaction, id) {
  // The delete clears created_by in both tables, and their writers lock the user
  // after the feed. Locking in another order deadlocks with them.
  await lockChangeFeed(transaction, 'buyers');
  await lockChangeFeed(transaction, 'products');
  await transaction.execute(sql`SAVEPOINT delete_user`);
  try {
    await transaction.execute(sql`DELETE FROM users WHERE id = ${id}`);
    return true;
  } catch (error) {
    if (!isForeignKeyViolation(error)) {
      throw error;
    }
    await transaction.execute(sql`ROLLBACK TO SAVEPOINT delete_user`);
    return false;
  }
}

/** Queues the transactions that can change the set of active admins. */
export function lockAccessChanges(transaction) {
  return transaction.execute(
    sql`SELECT pg_advisory_xact_lock(hashtext('users'), 0)`,
  );
}

export async function hasActiveAdmin(executor) {
  const {exists} = await executor.queryRow(
    sql`SELECT EXISTS (SELECT FROM users WHERE role = 'admin' AND active)`,
  );
  return exists;
}
