import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {ConfirmationDialog} from '../../components/ConfirmationDialog/ConfirmationDialog';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {AccountActionRow} from './AccountActionRow';
import {CredentialSheet} from './CredentialSheet';

const text = strings.users.resetPassword;

function ResetPasswordAction({user, hasUnsavedEmail}) {
  const [recipient, setRecipient] = useState(null);
  const {openDialog, dialogProps} = useConfirmedAction({
    sendRequest: api => api.users.resetPassword(user.id),
    onSuccess: credential => setRecipient({...user, ...credential}),
  });

  return (
    <>
      <AccountActionRow
        title={text.action}
        icon="lock-reset"
        onPress={openDialog}
      />
      <ConfirmationDialog
        icon="lock-reset"
        title={text.title}
        message={text.message(user.displayName, user.email)}
        confirmLabel={text.action}
        {...dialogProps}>
        {hasUnsavedEmail && (
          <AlertBanner tone="warning" message={text.unsavedEmail} />
        )}
      </ConfirmationDialog>
      <CredentialSheet
        recipient={recipient}
        onDone={() => setRecipient(null)}
      />
    </>
  );
}

/**
 * Admins change their own password instead of resetting it: a reset would end
 * their session, and close the sheet that holds the only copy of the new one.
 */
export function PasswordAction({user, isSelf, hasUnsavedEmail}) {
  const navigation = useNavigation();
  return isSelf ? (
    <AccountActionRow
      title={strings.auth.changePassword.title}
      icon="lock-outline"
      onPress={() => navigation.navigate(SCREENS.changePassword)}
    />
  ) : (
    <ResetPasswordAction user={user} hasUnsavedEmail={hasUnsavedEmail} />
  );
}
