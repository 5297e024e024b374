import noop from 'lodash/noop';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import * as z from 'zod';

import {ActionFooter} from '../../components/ActionFooter/ActionFooter';
import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {CenteredMessage} from '../../components/CenteredMessage/CenteredMessage';
import {IconTile} from '../../components/IconTile/IconTile';
import {ScreenScrollView} from '../../components/ScreenScrollView/ScreenScrollView';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {TopAppBar} from '../../components/TopAppBar/TopAppBar';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useApplication} from '../../hooks/useApplication';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useSession} from '../../hooks/useSession';
import {describeAuthError} from './describeAuthError';
import {KeyboardAwareFrame} from './KeyboardAwareFrame';
import {NewPasswordFields} from './NewPasswordFields';
import {createNewPasswordSchema, NEW_PASSWORD_ERRORS} from './passwordRules';

const text = strings.auth.choosePassword;

const FIELD_ERRORS_BY_CODE = {
  ...NEW_PASSWORD_ERRORS,
  matches_temporary_password: {newPassword: text.matchesTemporary},
  // The response to an earlier attempt was lost, and the input changed since.
  current_password_required: {newPassword: text.alreadySaved},
};

/**
 * The only screen of a session that has a temporary password; the reloaded
 * profile closes it. `FormScreen` needs the settings, which cannot be read yet.
 */
export const ChoosePasswordScreen = observer(function ChoosePasswordScreen() {
  const {colors} = useAppTheme();
  const application = useApplication();
  const session = useSession();
  const {username, displayName} = session.user;
  const {form, submitForm, isSaving, saveError} = useRecordForm({
    schema: z.object({newPassword: createNewPasswordSchema(username)}),
    defaultValues: {newPassword: ''},
    async updateRecord(api, values) {
      await api.auth.changePassword(values);
      await session.refreshAccount();
    },
    fieldErrorsByCode: FIELD_ERRORS_BY_CODE,
    onSaved: noop,
  });

  return (
    <KeyboardAwareFrame backgroundColor={colors.background}>
      {isCollapsed => (
        <>
          <TopAppBar
            action={
              <ThemedButton
                variant="text"
                label={strings.common.signOut}
                onPress={() => application.signOut()}
              />
            }
          />
          <ScreenScrollView contentContainerStyle={styles.content}>
            <View style={!isCollapsed && styles.introduction}>
              <CenteredMessage
                graphic={
                  !isCollapsed && <IconTile icon="lock-outline" size={72} />
                }
                title={text.title}
                titleVariant="displayMedium"
                message={!isCollapsed && text.message(displayName)}
              />
            </View>
            <NewPasswordFields
              form={form}
              username={username}
              onSubmit={submitForm}
            />
          </ScreenScrollView>
          <ActionFooter>
            {saveError && (
              <AlertBanner tone="error" title={describeAuthError(saveError)} />
            )}
            <ThemedButton
              label={text.submit}
              isLoading={isSaving}
              onPress={() => submitForm()}
            />
          </ActionFooter>
        </>
      )}
    </KeyboardAwareFrame>
  );
});

const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingBottom: spacing.lg},
  introduction: {padding: spacing.lg},
});
