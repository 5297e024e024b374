import sql from 'sql-template-tag';
import {buildAssignments} from '../../database/sql-fragments.js';

export function findSettings(executor) {
  return executor.queryRow(sql`SELECT * FROM org_settings`);
}

export function updateSettings(executor, changes) {
  return executor.queryRow(
    sql`UPDATE org_settings SET ${buildAssignments(changes)} RETURNING *`,
  );
}

export async function isKnownTimeZone(executor, timeZone) {
  const {isKnown} = await executor.queryRow(sql`
    SELECT EXISTS (SELECT FROM pg_timezone_names WHERE name = ${timeZone}) AS is_known`);
  return isKnown;
}

export function findSetupProgress(executor, userId) {
  return executor.queryRow(sql`
    SELECT depot_lat IS NOT NULL AS has_depot,
      EXISTS (SELECT FROM products WHERE deleted_at IS NULL) AS has_products,
      EXISTS (SELECT FROM buyers WHERE deleted_at IS NULL) AS has_buyers,
      EXISTS (SELECT FROM users WHERE id <> ${userId}) AS has_other_users,
      EXISTS (SELECT FROM orders) AS has_orders
    FROM org_settings`);
}
