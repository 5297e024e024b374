import {ConfirmationDialog} from '../../components/ConfirmationDialog/ConfirmationDialog';
import {strings} from '../../constants/strings';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {showToast} from '../../utils/showToast';
import {AccountActionRow} from './AccountActionRow';

const text = strings.users.revokeSessions;

/** For one's own account, the reload that follows the write ends this session. */
export function RevokeSessionsAction({user, isSelf}) {
  const {openDialog, dialogProps} = useConfirmedAction({
    sendRequest: api => api.users.revokeSessions(user.id),
    onSuccess: () => showToast({title: text.done(user.displayName)}),
  });

  return (
    <>
      <AccountActionRow
        title={text.action}
        icon="logout"
        onPress={openDialog}
      />
      <ConfirmationDialog
        icon="logout"
        title={text.title}
        message={isSelf ? text.ownMessage : text.message(user.displayName)}
        confirmLabel={text.action}
        {...dialogProps}
      />
    </>
  );
}
