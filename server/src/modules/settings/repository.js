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
