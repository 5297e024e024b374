import {StatusChip} from '../../components/StatusChip/StatusChip';
import {strings} from '../../constants/strings';

const {needsDriver, statuses} = strings.routes;

const APPEARANCE_BY_STATUS = {
  planned: {tone: 'neutral', icon: 'clock-outline'},
  in_progress: {tone: 'primary', icon: 'truck-outline'},
  completed: {tone: 'success', icon: 'check-bold'},
};

export function RouteStatusChip({route}) {
  return route.needsDriver ? (
    <StatusChip tone="warning" icon="account-alert" label={needsDriver} />
  ) : (
    <StatusChip
      label={statuses[route.status]}
      {...APPEARANCE_BY_STATUS[route.status]}
    />
  );
}
