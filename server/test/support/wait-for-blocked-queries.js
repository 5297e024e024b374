import sql from 'sql-template-tag';
import {waitUntil} from './wait-until.js';

/** Resolves once `queryCount` queries of this database are waiting for a lock. */
export function waitForBlockedQueries(database, queryCount) {
  return waitUntil(async () => {
    const {blockedCount} = await database.queryRow(sql`
      SELECT count(*) AS blocked_count FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`);
    return blockedCount >= queryCount;
  }, `Fewer than ${queryCount} queries waited for a lock`);
}
