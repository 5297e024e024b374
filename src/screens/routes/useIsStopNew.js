import {useEffect, useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * True just after `stopId` changes. The next stop replaces a delivered or loaded
 * one under the same button, where a double tap would act on both.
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
