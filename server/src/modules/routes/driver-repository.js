import sql from 'sql-template-tag';

/** A condition on `users`: the user is active and holds routes.view. */
export const IS_DRIVER = sql`(
  users.active AND (users.role = 'admin' OR 'routes.view' = ANY (users.permissions)))`;

export function findDrivers(executor) {
  return executor.queryRows(sql`
    SELECT id, display_name FROM users WHERE ${IS_DRIVER}
    ORDER BY normalize_search_text(display_name), id`);
}

/** Returns the driver, who cannot be deleted until the transaction ends. */
export function lockDriver(transaction, id) {
  return transaction.queryRow(
    sql`SELECT id FROM users WHERE id = ${id} AND ${IS_DRIVER} FOR KEY SHARE`,
  );
}
