import {DeleteRecordButton} from '../../components/DeleteRecordButton/DeleteRecordButton';
import {strings} from '../../constants/strings';
import {showToast} from '../../utils/showToast';
import {truncateText} from '../../utils/truncateText';
import {OpenRoutesBanner} from './OpenRoutesBanner';
import {USER_FORM_OPTIONS} from './userFormOptions';

const text = strings.users.deletion;

export function DeleteUserAction({user, isSelf, onRemoved}) {
  const name = truncateText(user.displayName);
  return (
    <DeleteRecordButton
      label={text.action}
      confirmation={{
        title: text.title,
        message: isSelf ? text.ownMessage : text.message(name),
      }}
      sendRequest={api => api.users.removeUser(user.id)}
      changedResources={['routes']}
      messagesByCode={USER_FORM_OPTIONS.messagesByCode}
      onSuccess={({outcome}) => {
        showToast(text[outcome]);
        onRemoved();
      }}>
      <OpenRoutesBanner routes={user.openRoutes} />
    </DeleteRecordButton>
  );
}
