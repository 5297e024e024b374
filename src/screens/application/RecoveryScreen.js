import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {strings} from '../../constants/strings';
import {FullScreenMessage} from './FullScreenMessage';

const {recovery} = strings.common;

/** Replaces the app after a render error. The session and the cache are untouched. */
export function RecoveryScreen({resetErrorBoundary}) {
  return (
    <FullScreenMessage
      icon="alert-circle-outline"
      tone="error"
      title={recovery.title}
      message={recovery.message}
      action={
        <ThemedButton
          icon="refresh"
          label={recovery.action}
          onPress={() => resetErrorBoundary()}
        />
      }
    />
  );
}
