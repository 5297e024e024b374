import {observer} from 'mobx-react-lite';

import {strings} from '../../constants/strings';
import {useFormatters} from '../../hooks/useFormatters';
import {ConfirmationDialog} from '../ConfirmationDialog/ConfirmationDialog';

const {move} = strings.capture;

/** Shown while `distanceM` is not null. `useLocationMoveGuard` supplies the props. */
export const LocationMoveDialog = observer(function LocationMoveDialog({
  distanceM,
  onConfirm,
  onCancel,
}) {
  const {formatDistance} = useFormatters();
  return (
    <ConfirmationDialog
      isVisible={distanceM !== null}
      icon="map-marker-distance"
      tone="warning"
      title={move.title}
      message={move.message(formatDistance(distanceM))}
      confirmLabel={move.confirm}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
});
