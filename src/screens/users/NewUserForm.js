import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {FormScreen} from '../../components/FormScreen/FormScreen';
import {strings} from '../../constants/strings';
import {useRecordForm} from '../../hooks/useRecordForm';
import {CredentialSheet} from './CredentialSheet';
import {UserFields} from './UserFields';
import {USER_FORM_OPTIONS} from './userFormOptions';
import {toFormValues} from './userSchema';

const text = strings.users.form;

export function NewUserForm() {
  const navigation = useNavigation();
  const [createdUser, setCreatedUser] = useState(null);
  const recordForm = useRecordForm({
    ...USER_FORM_OPTIONS,
    defaultValues: toFormValues(),
    createRecord: (api, values, idempotencyKey) =>
      api.users.addUser(values, idempotencyKey),
    // This follows a create whose response, and so its credential, was lost.
    updateRecord: async (api, values, userId) => ({
      ...(await api.users.changeUser(userId, values)),
      credentialDelivery: 'unknown',
    }),
    onSaved: setCreatedUser,
  });

  function closeScreen() {
    setCreatedUser(null);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={text.newTitle}
      recordForm={recordForm}
      saveLabel={text.create}>
      <UserFields form={recordForm.form} />
      <CredentialSheet
        recipient={createdUser}
        onReissued={setCreatedUser}
        onDone={closeScreen}
      />
    </FormScreen>
  );
}
