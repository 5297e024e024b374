import {strings} from '../../constants/strings';
import {ConfirmationDialog} from '../ConfirmationDialog/ConfirmationDialog';

const {forms} = strings.common;

/** Takes the result of `useUnsavedChangesGuard`, or the `dialogProps` of `useSheetDiscardGuard`. */
export function UnsavedChangesDialog({isVisible, onDiscard, onCancel}) {
  return (
    <ConfirmationDialog
      isVisible={isVisible}
      icon="pencil-off-outline"
      tone="error"
      title={forms.discardTitle}
      message={forms.discardMessage}
      confirmLabel={forms.discard}
      cancelLabel={forms.keepEditing}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
