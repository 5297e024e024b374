import {observer} from 'mobx-react-lite';

import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {strings} from '../../constants/strings';
import {useApplication} from '../../hooks/useApplication';
import {useSession} from '../../hooks/useSession';
import {describeError} from '../../utils/describeError';
import {FullScreenMessage} from './FullScreenMessage';

/** The user is signed in, but neither the cache nor the server gave the profile. */
export const ProfileFailureScreen = observer(function ProfileFailureScreen() {
  const application = useApplication();
  const {sync} = useSession();
  return (
    <FullScreenMessage
      icon="cloud-alert-outline"
      tone="warning"
      title={strings.common.loading.profileFailedTitle}
      message={describeError(sync.error)}
      action={
        <>
          <ThemedButton
            icon="refresh"
            label={strings.common.retry}
            onPress={() => sync.synchronize()}
          />
          <ThemedButton
            variant="text"
            label={strings.common.signOut}
            onPress={() => application.signOut()}
          />
        </>
      }
    />
  );
});
