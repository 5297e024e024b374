import {useState} from 'react';

/**
 * Confirms the dismissal of a sheet that holds typed input. The sheet takes
 * `requestDismiss` as its `onDismiss`, its form calls `setHasTypedInput`, and
 * `dialogProps` go to an `UnsavedChangesDialog`.
 */
export function useSheetDiscardGuard(isSheetVisible, onDismiss) {
  const [hasTypedInput, setHasTypedInput] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  // A discard closes the sheet, and so may a save that was already running.
  if (isConfirming && !isSheetVisible) {
    setIsConfirming(false);
  }

  return {
    requestDismiss: hasTypedInput ? () => setIsConfirming(true) : onDismiss,
    setHasTypedInput,
    dialogProps: {
      isVisible: isConfirming,
      onDiscard: onDismiss,
      onCancel: () => setIsConfirming(false),
    },
  };
}
