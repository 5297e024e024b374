import {observer} from 'mobx-react-lite';
import * as z from 'zod';

import {FormScreen} from '../../components/FormScreen/FormScreen';
import {FormTextField} from '../../components/FormTextField/FormTextField';
import {PasswordField} from '../../components/PasswordField/PasswordField';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {strings} from '../../constants/strings';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useSession} from '../../hooks/useSession';
import {showToast} from '../../utils/showToast';
import {describeAuthError} from './describeAuthError';
import {NewPasswordFields} from './NewPasswordFields';
import {createNewPasswordSchema, NEW_PASSWORD_ERRORS} from './passwordRules';

const text = strings.auth.changePassword;

const FIELD_ERRORS_BY_CODE = {
  ...NEW_PASSWORD_ERRORS,
  current_password_incorrect: {currentPassword: text.currentIncorrect},
};

export const ChangePasswordScreen = observer(function ChangePasswordScreen({
  navigation,
}) {
  const {username} = useSession().user;
  const recordForm = useRecordForm({
    schema: z.object({
      currentPassword: z.string().min(1, text.currentRequired),
      newPassword: createNewPasswordSchema(username),
    }),
    defaultValues: {currentPassword: '', newPassword: ''},
    updateRecord: (api, values) => api.auth.changePassword(values),
    fieldErrorsByCode: FIELD_ERRORS_BY_CODE,
    onSaved() {
      showToast({title: text.saved});
      navigation.goBack();
    },
  });
  const {form, submitForm, saveError} = recordForm;
  const saveErrorMessage = saveError && describeAuthError(saveError);

  return (
    <FormScreen
      title={text.title}
      recordForm={{...recordForm, saveErrorMessage}}
      saveLabel={text.submit}>
      <NewPasswordFields form={form} username={username} onSubmit={submitForm}>
        <FormTextField
          form={form}
          name="currentPassword"
          nextName="newPassword"
          Field={PasswordField}
          label={text.current}
          autoComplete="current-password"
        />
      </NewPasswordFields>
      <ThemedText color="onSurfaceVariant" align="center">
        {text.note}
      </ThemedText>
    </FormScreen>
  );
});
