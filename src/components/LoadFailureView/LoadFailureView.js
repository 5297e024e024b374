import {observer} from 'mobx-react-lite';

import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {describeError} from '../../utils/describeError';
import {EmptyListView} from '../EmptyListView/EmptyListView';
import {ThemedButton} from '../ThemedButton/ThemedButton';

const {loading, offline, retry} = strings.common;

/** Explains why `store` has no data: it is gone, not cached, or failed to load. */
export const LoadFailureView = observer(function LoadFailureView({store}) {
  const {isOffline} = useSession();
  if (store.error?.status === 404) {
    return (
      <EmptyListView
        icon="file-question-outline"
        tone="neutral"
        title={loading.notFoundTitle}
        message={loading.notFoundMessage}
      />
    );
  }
  if (isOffline || !store.error) {
    return (
      <EmptyListView
        icon="cloud-off-outline"
        tone="neutral"
        title={offline.unavailableTitle}
        message={offline.unavailableMessage}
      />
    );
  }
  return (
    <EmptyListView
      icon="cloud-alert-outline"
      tone="warning"
      title={loading.failedTitle}
      message={describeError(store.error)}
      action={
        <ThemedButton
          variant="tonal"
          icon="refresh"
          label={retry}
          onPress={() => store.refresh()}
        />
      }
    />
  );
});
