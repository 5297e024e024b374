import {useState} from 'react';

import {strings} from '../../constants/strings';

const text = strings.planner.manualEdits;

/**
 * `requestReset(resetRoutes)` calls `resetRoutes`, after a confirmation if
 * `draft` has manual edits. `dialogProps` go to a `ConfirmationDialog`.
 */
export function useManualEditsGuard(draft) {
  const [pendingReset, setPendingReset] = useState(null);

  return {
    requestReset(resetRoutes) {
      if (draft.hasManualEdits) {
        setPendingReset({resetRoutes});
      } else {
        resetRoutes();
      }
    },
    dialogProps: {
      ...text,
      isVisible: pendingReset !== null,
      icon: 'pencil-off-outline',
      tone: 'error',
      onCancel: () => setPendingReset(null),
      onConfirm() {
        setPendingReset(null);
        pendingReset.resetRoutes();
      },
    },
  };
}
