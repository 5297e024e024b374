import {observer} from 'mobx-react-lite';

import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {AlertBanner} from '../AlertBanner/AlertBanner';

/** Says that the data of `store` may be out of date. Offline, the offline banner does. */
export const RefreshFailureBanner = observer(function RefreshFailureBanner({
  store,
  style,
}) {
  const {connection} = useSession();
  if (!store.error || connection.isOffline || connection.isProbing) {
    return null;
  }
  return (
    <AlertBanner
      tone="warning"
      title={strings.common.loading.refreshFailedTitle}
      actionLabel={strings.common.retry}
      onAction={() => store.refresh()}
      style={style}
    />
  );
});
