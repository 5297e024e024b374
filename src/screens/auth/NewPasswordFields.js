import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {FormTextField} from '../../components/FormTextField/FormTextField';
import {ListCard} from '../../components/ListCard/ListCard';
import {PasswordField} from '../../components/PasswordField/PasswordField';
import {ThemedIcon} from '../../components/ThemedIcon/ThemedIcon';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {
  countCharacters,
  matchesUsername,
  MIN_PASSWORD_LENGTH,
} from './passwordRules';

const text = strings.auth.newPassword;

function PasswordRule({label, isMet, detail}) {
  return (
    <View
      accessible
      aria-label={text.ruleState(label, isMet)}
      style={styles.rule}>
      <ThemedIcon
        name={isMet ? 'check-circle' : 'circle-small'}
        size={20}
        color={isMet ? 'success' : 'outline'}
      />
      <ThemedText color="onSurfaceBody" style={styles.ruleLabel}>
        {label}
      </ThemedText>
      {detail && (
        <ThemedText color="onSurfaceVariant" isTabular>
          {detail}
        </ThemedText>
      )}
    </View>
  );
}

/** The `newPassword` field of `form`, with its rules and a tip. `children` go above it. */
export function NewPasswordFields({form, username, onSubmit, children}) {
  const password = useWatch({control: form.control, name: 'newPassword'});
  const characterCount = countCharacters(password);
  const hasText = characterCount > 0;
  return (
    <>
      <ListCard isPadded style={styles.card}>
        {children}
        <FormTextField
          form={form}
          name="newPassword"
          Field={PasswordField}
          label={text.label}
          autoComplete="new-password"
          passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
          returnKeyType="done"
          onSubmitEditing={() => onSubmit()}
        />
        <View style={styles.rules}>
          <PasswordRule
            label={text.lengthRule(MIN_PASSWORD_LENGTH)}
            isMet={characterCount >= MIN_PASSWORD_LENGTH}
            detail={hasText && text.enteredCount(characterCount)}
          />
          <PasswordRule
            label={text.usernameRule}
            isMet={hasText && !matchesUsername(password, username)}
          />
        </View>
      </ListCard>
      <AlertBanner
        icon="lightbulb-on-outline"
        title={text.tipTitle}
        message={text.tipMessage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  rules: {gap: spacing.sm},
  rule: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  ruleLabel: {flex: 1},
});
