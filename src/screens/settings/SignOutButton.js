import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {ConfirmationDialog} from '../../components/ConfirmationDialog/ConfirmationDialog';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {strings} from '../../constants/strings';
import {useApplication} from '../../hooks/useApplication';
import {useSession} from '../../hooks/useSession';

const text = strings.settings.signOut;

/** Asks first only when signing out would delete pending captures. */
export const SignOutButton = observer(function SignOutButton() {
  const application = useApplication();
  const pendingCount = useSession().captures.pendingCaptures.length;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ThemedButton
        variant="outlined"
        tone="error"
        icon="logout"
        label={strings.common.signOut}
        onPress={() =>
          pendingCount > 0 ? setIsConfirming(true) : application.signOut()
        }
      />
      <ConfirmationDialog
        isVisible={isConfirming && pendingCount > 0}
        icon="cloud-alert-outline"
        tone="error"
        title={text.unsentTitle(pendingCount)}
        message={text.unsentMessage}
        confirmLabel={text.confirm}
        cancelLabel={text.cancel}
        onConfirm={() => application.signOut()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
});
