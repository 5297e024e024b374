import {observer} from 'mobx-react-lite';

import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {useRouteWrite} from './useRouteWrite';

export const StartRouteButton = observer(function StartRouteButton({
  store,
  route,
  onStarted,
}) {
  const {isOffline} = useSession();
  const {runAction, isRunning} = useRouteWrite(store, {
    sendRequest: api => api.routes.startRoute(route.id),
    onSuccess: onStarted,
  });
  return (
    <ThemedButton
      icon="truck-outline"
      label={strings.routes.view.start}
      isLoading={isRunning}
      isDisabled={isOffline}
      onPress={() => runAction()}
    />
  );
});
