// No event of the demo's current day is scheduled after this time.
const LAST_EVENT_TIME = '10:00';

/**
 * A clock that is set to local times on the days up to `currentTime`. Before
 * LAST_EVENT_TIME, today's times are compressed into the part of the day that
 * has passed, so that they keep their order and none is in the future.
 */
export function createDemoClock(currentTime) {
  let time = currentTime;

  function getLocalTime(daysAgo, timeText, offsetMin = 0) {
    const [hours, minutes] = timeText.split(':').map(Number);
    const localTime = new Date(currentTime);
    localTime.setDate(localTime.getDate() - daysAgo);
    localTime.setHours(hours, minutes + offsetMin, 0, 0);
    return localTime;
  }

  const midnight = getLocalTime(0, '00:00').getTime();
  const todayScale = Math.min(
    1,
    (currentTime - midnight) / (getLocalTime(0, LAST_EVENT_TIME) - midnight),
  );

  function getTime(daysAgo, timeText, offsetMin) {
    const localTime = getLocalTime(daysAgo, timeText, offsetMin);
    return daysAgo > 0
      ? localTime
      : new Date(midnight + (localTime - midnight) * todayScale);
  }

  return {
    now: () => time,
    getTime,
    setTime(daysAgo, timeText, offsetMin) {
      time = getTime(daysAgo, timeText, offsetMin);
    },
    // The Swedish date format is YYYY-MM-DD.
    getDate: daysAgo => getLocalTime(daysAgo, '12:00').toLocaleDateString('sv'),
  };
}
