import {StyleSheet, View} from 'react-native';

import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {IconLabel} from '../../components/IconLabel/IconLabel';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {strings} from '../../constants/strings';
import {radii, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';

const text = strings.users.credential;

function PasswordPanel({password, expiry}) {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.panel, {backgroundColor: colors.surfaceVariant}]}>
      <ThemedText
        selectable
        variant="displayMedium"
        align="center"
        style={styles.password}>
        {password}
      </ThemedText>
      <IconLabel icon="clock-outline" label={expiry} />
    </View>
  );
}

/** Says where the temporary password went, and shows it if it was not mailed. */
export function CredentialDetails({recipient, expiry}) {
  const {credentialDelivery, temporaryPassword, email} = recipient;
  if (credentialDelivery === 'unknown') {
    return (
      <AlertBanner
        tone="warning"
        title={text.unknownTitle}
        message={text.unknownMessage}
      />
    );
  }
  if (credentialDelivery === 'mailed') {
    return (
      <>
        <AlertBanner
          tone="success"
          icon="email-check-outline"
          title={text.mailedTitle}
          message={text.mailedMessage(email)}
        />
        <IconLabel icon="clock-outline" label={expiry} style={styles.expiry} />
      </>
    );
  }
  return (
    <>
      <PasswordPanel password={temporaryPassword} expiry={expiry} />
      <AlertBanner
        tone="warning"
        icon="email-off-outline"
        title={text.notMailedTitle}
        message={text.notMailedMessages[credentialDelivery]}
      />
      <ThemedText color="onSurfaceVariant" align="center">
        {text.shownOnce}
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  // About two words to a line.
  password: {maxWidth: 290},
  expiry: {alignSelf: 'center'},
});
