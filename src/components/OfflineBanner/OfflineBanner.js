import {observer} from 'mobx-react-lite';

import {strings} from '../../constants/strings';
import {useFormatters} from '../../hooks/useFormatters';
import {useSession} from '../../hooks/useSession';
import {AlertBanner} from '../AlertBanner/AlertBanner';

const {offline, retry} = strings.common;

export const OfflineBanner = observer(function OfflineBanner({style}) {
  const {connection, sync} = useSession();
  const {formatRecentInstant} = useFormatters();
  if (!connection.isOffline) {
    return null;
  }
  return (
    <AlertBanner
      tone="inverse"
      icon="cloud-off-outline"
      title={offline.title}
      message={
        sync.lastSyncedAt === null
          ? offline.neverSynced
          : offline.lastSynced(formatRecentInstant(sync.lastSyncedAt))
      }
      actionLabel={retry}
      onAction={() => connection.probeServer()}
      style={style}
    />
  );
});
