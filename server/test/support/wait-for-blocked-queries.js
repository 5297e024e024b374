import assert from 'node:assert/strict';
import {setTimeout} from 'node:timers/promises';
import sql from 'sql-template-tag';

const POLL_INTERVAL_MS = 10;
const MAX_POLL_COUNT = 1000;

/** Resolves once `queryCount` queries of this database are waiting for a lock. */
export async function waitForBlockedQueries(database, queryCount) {
  for (let pollIndex = 0; pollIndex < MAX_POLL_COUNT; pollIndex++) {
    const {blockedCount} = await database.queryRow(sql`
      SELECT count(*) AS blocked_count FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`);
    if (blockedCount >= queryCount) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  assert.fail(`Fewer than ${queryCount} queries waited for a lock`);
}
