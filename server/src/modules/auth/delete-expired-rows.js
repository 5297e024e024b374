import {deleteExpiredSessions} from './session-repository.js';
import {deleteExpiredFailureCounters} from './throttle-repository.js';

export async function deleteExpiredRows({database, clock, log}) {
  const now = clock.now();
  const sessionCount = await deleteExpiredSessions(database, now);
  const failureCounterCount = await deleteExpiredFailureCounters(database, now);
  log.info({sessionCount, failureCounterCount}, 'expired rows deleted');
}
