import {useState} from 'react';

import {calculateDistanceM} from '../../utils/calculateDistanceM';

const MAX_UNCONFIRMED_MOVE_M = 500;

/**
 * Returns `requestSave`, which calls `onSave` at once unless the location is far
 * from `savedLocation`, and the props of the `LocationMoveDialog` that then asks.
 */
export function useLocationMoveGuard(savedLocation, onSave) {
  const [pendingMove, setPendingMove] = useState(null);

  function requestSave(location) {
    const distanceM = Number.isFinite(savedLocation?.lat)
      ? calculateDistanceM(savedLocation, location)
      : 0;
    if (distanceM > MAX_UNCONFIRMED_MOVE_M) {
      setPendingMove({location, distanceM});
    } else {
      onSave(location);
    }
  }

  return {
    requestSave,
    dialogProps: {
      distanceM: pendingMove?.distanceM ?? null,
      onCancel: () => setPendingMove(null),
      onConfirm() {
        setPendingMove(null);
        onSave(pendingMove.location);
      },
    },
  };
}
