import {zodResolver} from '@hookform/resolvers/zod';
import {observer} from 'mobx-react-lite';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import * as z from 'zod';

import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {FormTextField} from '../../components/FormTextField/FormTextField';
import {PasswordField} from '../../components/PasswordField/PasswordField';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useApplication} from '../../hooks/useApplication';
import {describeAuthError} from './describeAuthError';

const text = strings.auth.signIn;

const credentialsSchema = z.object({
  username: z.string().trim().min(1, text.usernameRequired),
  password: z.string().min(1, text.passwordRequired),
});

/** `onRefused` is called after a failed attempt, whose message is above the button. */
export const SignInForm = observer(function SignInForm({onRefused}) {
  const application = useApplication();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: {username: '', password: ''},
  });
  const [signInError, setSignInError] = useState(null);
  // The return key stays active while the button shows progress.
  const isSigningInRef = useRef(false);
  const {sessionEndCode} = application;
  const error = signInError ?? (sessionEndCode && {code: sessionEndCode});

  async function signIn(credentials) {
    setSignInError(null);
    try {
      await application.signIn(credentials);
    } catch (failure) {
      setSignInError(failure);
      onRefused();
    }
  }

  async function submitForm() {
    if (!isSigningInRef.current) {
      isSigningInRef.current = true;
      await form.handleSubmit(signIn)();
      isSigningInRef.current = false;
    }
  }

  return (
    <View style={styles.form}>
      <FormTextField
        form={form}
        name="username"
        nextName="password"
        label={text.username}
        icon="account-outline"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="password"
        Field={PasswordField}
        label={text.password}
        icon="lock-outline"
        autoComplete="current-password"
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      {error && (
        <AlertBanner
          tone={error.code === 'invalid_refresh_token' ? 'primary' : 'error'}
          title={describeAuthError(error)}
        />
      )}
      <ThemedButton
        label={text.submit}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
        style={!error && styles.separatedButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  form: {gap: spacing.lg},
  separatedButton: {marginTop: spacing.sm},
});
