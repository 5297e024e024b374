/** Real time plus an offset. Timers fire on their own, or early through `advance`. */
export function createFakeClock() {
  const timers = new Map();
  let nextTimerId = 1;
  let skippedMs = 0;
  let wallClockOffsetMs = 0;
  let {timeZone} = new Intl.DateTimeFormat().resolvedOptions();

  // Timers follow this time, so that `setNow` does not affect them.
  const getMonotonicMs = () => Date.now() + skippedMs;

  function cancelTimer(id) {
    clearTimeout(timers.get(id)?.handle);
    timers.delete(id);
  }

  function fireTimer(timer) {
    cancelTimer(timer.id);
    timer.callback();
  }

  function scheduleTimer(timer) {
    clearTimeout(timer.handle);
    const remainingMs = Math.max(0, timer.dueMs - getMonotonicMs());
    timer.handle = setTimeout(() => fireTimer(timer), remainingMs);
  }

  function findEarliestTimer(deadlineMs) {
    return [...timers.values()]
      .filter(timer => timer.dueMs <= deadlineMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];
  }

  function skipTo(monotonicMs) {
    skippedMs += Math.max(0, monotonicMs - getMonotonicMs());
  }

  return {
    now: () => getMonotonicMs() + wallClockOffsetMs,
    getTimeZone: () => timeZone,
    setTimeout(callback, delayMs = 0) {
      const id = nextTimerId++;
      const timer = {id, callback, dueMs: getMonotonicMs() + delayMs};
      timers.set(id, timer);
      scheduleTimer(timer);
      return id;
    },
    clearTimeout: cancelTimer,

    /** Skips `durationMs` and synchronously fires the timers due, in order. */
    advance(durationMs) {
      const deadlineMs = getMonotonicMs() + durationMs;
      let timer = findEarliestTimer(deadlineMs);
      while (timer) {
        skipTo(timer.dueMs);
        fireTimer(timer);
        timer = findEarliestTimer(deadlineMs);
      }
      skipTo(deadlineMs);
      timers.forEach(scheduleTimer);
    },
    /** Sets the wall clock to `time` (epoch ms or Date) and fires no timer. */
    setNow(time) {
      wallClockOffsetMs = Number(time) - getMonotonicMs();
    },
    /** Sets the result of `getTimeZone`; `Date` keeps the host's zone. */
    setTimeZone(name) {
      timeZone = name;
    },
    clearAllTimers() {
      [...timers.keys()].forEach(cancelTimer);
    },
  };
}
