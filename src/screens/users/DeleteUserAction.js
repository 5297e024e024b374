import {observer} from 'mobx-react-lite';

import {ConfirmationDialog} from '../../components/ConfirmationDialog/ConfirmationDialog';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {showToast} from '../../utils/showToast';
import {OpenRoutesBanner} from './OpenRoutesBanner';
import {useConfirmedAction} from './useConfirmedAction';
import {USER_FORM_OPTIONS} from './userFormOptions';

const text = strings.users.deletion;

export const DeleteUserAction = observer(function DeleteUserAction({
  user,
  isSelf,
  onRemoved,
}) {
  const {isOffline} = useSession();
  const {openDialog, dialogProps} = useConfirmedAction({
    sendRequest: api => api.users.removeUser(user.id),
    changedResources: ['routes'],
    messagesByCode: USER_FORM_OPTIONS.messagesByCode,
    onSuccess({outcome}) {
      showToast(text[outcome]);
      onRemoved();
    },
  });

  return (
    <>
      <ThemedButton
        variant="outlined"
        tone="error"
        icon="trash-can-outline"
        label={text.action}
        isDisabled={isOffline}
        onPress={openDialog}
      />
      <ConfirmationDialog
        icon="trash-can-outline"
        tone="error"
        title={text.title}
        message={isSelf ? text.ownMessage : text.message(user.displayName)}
        confirmLabel={text.action}
        {...dialogProps}>
        <OpenRoutesBanner routes={user.openRoutes} />
      </ConfirmationDialog>
    </>
  );
});
