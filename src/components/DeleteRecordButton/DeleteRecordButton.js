import {observer} from 'mobx-react-lite';

import {strings} from '../../constants/strings';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useSession} from '../../hooks/useSession';
import {ConfirmationDialog} from '../ConfirmationDialog/ConfirmationDialog';
import {ThemedButton} from '../ThemedButton/ThemedButton';

/**
 * A Delete button that asks first and is disabled offline. Other props are the
 * options of `useWriteAction`.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {object} props.confirmation Props of the `ConfirmationDialog`.
 * @param {React.ReactNode} [props.children] Shown in the dialog.
 */
export const DeleteRecordButton = observer(function DeleteRecordButton({
  label,
  confirmation,
  children,
  ...writeOptions
}) {
  const {isOffline} = useSession();
  const {openDialog, dialogProps} = useConfirmedAction(writeOptions);

  return (
    <>
      <ThemedButton
        variant="outlined"
        tone="error"
        icon="trash-can-outline"
        label={label}
        isDisabled={isOffline}
        onPress={openDialog}
      />
      <ConfirmationDialog
        icon="trash-can-outline"
        tone="error"
        confirmLabel={strings.common.delete}
        {...confirmation}
        {...dialogProps}>
        {children}
      </ConfirmationDialog>
    </>
  );
});
