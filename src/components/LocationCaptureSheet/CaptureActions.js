import {observer} from 'mobx-react-lite';

import {strings} from '../../constants/strings';
import {useAdapters} from '../../hooks/useAdapters';
import {ThemedButton} from '../ThemedButton/ThemedButton';

const {capture, common} = strings;

/** The buttons for the state of `store`, a `LocationCaptureStore`. */
export const CaptureActions = observer(function CaptureActions({
  store,
  isSaving,
  onSave,
  onDismiss,
}) {
  const {locationProvider} = useAdapters();

  if (store.canSave) {
    return (
      <>
        <ThemedButton
          icon="check"
          label={capture.save}
          isLoading={isSaving}
          onPress={() => onSave(store.location)}
        />
        <ThemedButton
          variant="text"
          label={capture.tryAgain}
          isDisabled={isSaving}
          onPress={() => store.retry()}
        />
      </>
    );
  }
  if (store.isBlockedBySettings) {
    const openSettings =
      store.status === 'serviceDisabled'
        ? locationProvider.openLocationSettings
        : locationProvider.openAppSettings;
    return (
      <>
        <ThemedButton
          icon="cog-outline"
          label={capture.openSettings}
          onPress={() => openSettings()}
        />
        <ThemedButton
          variant="text"
          label={capture.notNow}
          onPress={onDismiss}
        />
      </>
    );
  }
  if (store.isAwaitingFirstFix) {
    return (
      <ThemedButton
        variant="outlined"
        label={common.cancel}
        onPress={onDismiss}
      />
    );
  }
  return (
    <ThemedButton
      icon="refresh"
      label={common.retry}
      onPress={() => store.retry()}
    />
  );
});
