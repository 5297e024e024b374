import {getEnv} from 'mobx-state-tree';

import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {useWriteAction} from '../../hooks/useWriteAction';
import {describeError} from '../../utils/describeError';
import {showToast} from '../../utils/showToast';

/**
 * `useWriteAction` for a request that responds with the route of `store`. The
 * response goes straight to the screen and the cache, since the connection may
 * be gone before a reload.
 */
export function useRouteWrite(store, {sendRequest, onSuccess, messagesByCode}) {
  const session = useSession();
  return useWriteAction({
    async sendRequest(api, ...args) {
      const route = await sendRequest(api, ...args);
      await getEnv(session)
        .cache.routes.saveRoute(route)
        .catch(session.sync.scheduleRetry);
      return route;
    },
    changedResources: ['orders'],
    onSuccess(route, ...args) {
      store.replaceData(route);
      onSuccess?.(route, ...args);
    },
    onError(error) {
      const messages = {...strings.routes.errors, ...messagesByCode};
      showToast({type: 'error', title: describeError(error, messages)});
      if (error.code === 'not_route_driver') {
        session.invalidateData();
      }
    },
  });
}
