import {useEffect, useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * True just after `stopId` changes. The next stop takes the place of a delivered
 * one, where the second tap of a double tap would deliver it too.
 */
export function useIsStopNew(stopId) {
  const [settledStopId, setSettledStopId] = useState(stopId);
  useEffect(() => {
    const timerId = setTimeout(
      () => setSettledStopId(stopId),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timerId);
  }, [stopId]);
  return stopId !== settledStopId;
}
