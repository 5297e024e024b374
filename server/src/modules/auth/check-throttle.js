import {ApiError} from '../../errors.js';
import {listFailureCounters} from './throttle-repository.js';

const ADDRESS_FAILURE_LIMIT = 5;
const ACCOUNT_FAILURE_LIMIT = 100;
const INITIAL_DELAY_MS = 30_000;
const MAX_DELAY_MS = 900_000;

function getRemainingDelayMs(
  {failureCount, lastFailureAt, isAccountWide},
  now,
) {
  const limit = isAccountWide ? ACCOUNT_FAILURE_LIMIT : ADDRESS_FAILURE_LIMIT;
  if (failureCount < limit) {
    return 0;
  }
  const delayMs = INITIAL_DELAY_MS * 2 ** (failureCount - limit);
  return Math.min(delayMs, MAX_DELAY_MS) - (now - lastFailureAt);
}

/** Throws while `attempt.username` may not be tried from `attempt.clientAddress`. */
export async function checkThrottle(executor, attempt, clock) {
  const counters = await listFailureCounters(executor, attempt);
  const remainingDelayMs = Math.max(
    ...counters.map(counter => getRemainingDelayMs(counter, clock.now())),
  );
  if (remainingDelayMs > 0) {
    const retryAfterS = Math.ceil(remainingDelayMs / 1000);
    throw new ApiError(
      429,
      'login_rate_limited',
      `Too many failed attempts; retry after ${retryAfterS} s`,
      {retryAfterS},
    );
  }
}
