import {EmptyListView} from '../../components/EmptyListView/EmptyListView';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {ScreenScrollView} from '../../components/ScreenScrollView/ScreenScrollView';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {useWriteAction} from '../../hooks/useWriteAction';

const {appName, noAccess} = strings.common;

/** Replaces the tabs for a user who holds no view permission. */
export function NoAccessScreen() {
  const session = useSession();
  const {runAction, isRunning} = useWriteAction({
    sendRequest: () => session.refreshAccount(),
  });

  return (
    <ScreenContainer variant="tab" title={appName}>
      <ScreenScrollView>
        <EmptyListView
          icon="shield-lock-outline"
          title={noAccess.title}
          message={noAccess.message}
          action={
            <ThemedButton
              variant="tonal"
              icon="refresh"
              label={noAccess.action}
              isLoading={isRunning}
              onPress={() => runAction()}
            />
          }
        />
      </ScreenScrollView>
    </ScreenContainer>
  );
}
