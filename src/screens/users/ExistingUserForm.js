import {useNavigation} from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import noop from 'lodash/noop';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {ConfirmationDialog} from '../../components/ConfirmationDialog/ConfirmationDialog';
import {FormScreen} from '../../components/FormScreen/FormScreen';
import {strings} from '../../constants/strings';
import {useAdapters} from '../../hooks/useAdapters';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useSession} from '../../hooks/useSession';
import {canDrive, findSaveWarning} from '../../models/users/findSaveWarning';
import {pickChangedFields} from '../../utils/pickChangedFields';
import {showToast} from '../../utils/showToast';
import {DeleteUserAction} from './DeleteUserAction';
import {describeLastSignIn} from './describeLastSignIn';
import {OpenRoutesBanner} from './OpenRoutesBanner';
import {PasswordAction} from './PasswordAction';
import {RevokeSessionsAction} from './RevokeSessionsAction';
import {UserFields} from './UserFields';
import {USER_FORM_OPTIONS} from './userFormOptions';
import {toFormValues} from './userSchema';

const {form: text, saveWarnings} = strings.users;

export const ExistingUserForm = observer(function ExistingUserForm({user}) {
  const navigation = useNavigation();
  const {clock} = useAdapters();
  const session = useSession();
  const [defaultValues] = useState(() => toFormValues(user));
  const [warningName, setWarningName] = useState(null);
  const isSelf = user.id === session.user.id;

  async function updateRecord(api, values) {
    const changes = pickChangedFields(values, defaultValues);
    if (!isEmpty(changes)) {
      await api.users.changeUser(user.id, changes);
    }
    if (isSelf) {
      // The change is saved even if this fails; the next sync then applies it.
      await session.refreshAccount().catch(noop);
    }
  }

  const recordForm = useRecordForm({
    ...USER_FORM_OPTIONS,
    defaultValues,
    updateRecord,
    changedResources: ['routes'],
    onSaved() {
      showToast({title: text.saved});
      navigation.goBack();
    },
  });
  const {form, submitForm, closeForm} = recordForm;

  const warnOrSubmit = form.handleSubmit(values => {
    const name = findSaveWarning(user, values, isSelf);
    return name ? setWarningName(name) : submitForm();
  });

  function confirmWarning() {
    setWarningName(null);
    submitForm();
  }

  return (
    <FormScreen
      title={isSelf ? text.ownTitle : text.editTitle}
      subtitle={describeLastSignIn(user, clock.now())}
      recordForm={recordForm}
      saveLabel={text.save}
      onSave={warnOrSubmit}>
      <UserFields form={form}>
        {user.active && (
          <>
            <PasswordAction
              user={user}
              isSelf={isSelf}
              hasUnsavedEmail={Boolean(form.formState.dirtyFields.email)}
            />
            <RevokeSessionsAction user={user} isSelf={isSelf} />
          </>
        )}
      </UserFields>
      <DeleteUserAction
        user={user}
        isSelf={isSelf}
        onRemoved={() => closeForm(navigation.goBack)}
      />
      <ConfirmationDialog
        isVisible={warningName !== null}
        icon="account-alert-outline"
        tone="error"
        {...saveWarnings[warningName]}
        onConfirm={confirmWarning}
        onCancel={() => setWarningName(null)}>
        {!canDrive(form.getValues()) && (
          <OpenRoutesBanner routes={user.openRoutes} />
        )}
      </ConfirmationDialog>
    </FormScreen>
  );
});
