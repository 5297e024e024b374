import {observer} from 'mobx-react-lite';

import {BottomSheet} from '../../components/BottomSheet/BottomSheet';
import {IconTile} from '../../components/IconTile/IconTile';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {strings} from '../../constants/strings';
import {useAdapters} from '../../hooks/useAdapters';
import {useFormatters} from '../../hooks/useFormatters';
import {useWriteAction} from '../../hooks/useWriteAction';
import {showToast} from '../../utils/showToast';
import {CredentialDetails} from './CredentialDetails';

const text = strings.users.credential;

function ShareButton({recipient, expiry}) {
  const {shareSheet} = useAdapters();
  const {username, temporaryPassword: password} = recipient;

  function shareCredential() {
    shareSheet
      .shareText(text.sharedText({username, password, expiry}))
      .catch(() => showToast({type: 'error', title: text.shareFailed}));
  }

  return (
    <ThemedButton
      icon="share-variant-outline"
      label={text.share}
      onPress={shareCredential}
    />
  );
}

function ReissueButton({recipient, onReissued}) {
  const {runAction, isRunning} = useWriteAction({
    sendRequest: api => api.users.resetPassword(recipient.id),
    onSuccess: credential => onReissued({...recipient, ...credential}),
  });
  return (
    <ThemedButton
      icon="lock-reset"
      label={text.reissue}
      isLoading={isRunning}
      onPress={() => runAction()}
    />
  );
}

/**
 * The result of creating a user or resetting a password. While it shows a
 * password, only Done closes it, because that password cannot be read again.
 *
 * @param {object} props
 * @param {?object} props.recipient A user with the fields of a credential; null hides the sheet.
 * @param {(recipient: object) => void} [props.onReissued] Needed when the delivery can be 'unknown'.
 * @param {() => void} props.onDone
 */
export const CredentialSheet = observer(function CredentialSheet({
  recipient,
  onReissued,
  onDone,
}) {
  const {formatRecentInstant} = useFormatters();
  if (!recipient) {
    return <BottomSheet isVisible={false} />;
  }
  const {credentialDelivery, temporaryPassword} = recipient;
  const expiresAt = recipient.temporaryPasswordExpiresAt;
  const expiry = expiresAt && text.expiry(formatRecentInstant(expiresAt));

  return (
    <BottomSheet
      isVisible
      onDismiss={temporaryPassword ? undefined : onDone}
      leading={
        <IconTile name={recipient.displayName} colorKey={recipient.id} />
      }
      title={text.title}
      subtitle={
        <>
          {text.forUsername}{' '}
          <ThemedText variant="labelLarge">{recipient.username}</ThemedText>
        </>
      }
      footer={
        <>
          {temporaryPassword && (
            <ShareButton recipient={recipient} expiry={expiry} />
          )}
          {credentialDelivery === 'unknown' && (
            <ReissueButton recipient={recipient} onReissued={onReissued} />
          )}
          <ThemedButton
            variant={credentialDelivery === 'mailed' ? 'filled' : 'outlined'}
            label={strings.common.done}
            onPress={onDone}
          />
        </>
      }>
      <CredentialDetails recipient={recipient} expiry={expiry} />
    </BottomSheet>
  );
});
