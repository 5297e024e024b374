import {observer} from 'mobx-react-lite';

import {ButtonRow} from '../../../components/ButtonRow/ButtonRow';
import {IconLabel} from '../../../components/IconLabel/IconLabel';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {PERMISSIONS} from '../../../constants/permissions';
import {strings} from '../../../constants/strings';
import {useSession} from '../../../hooks/useSession';
import {canUndoOutcome, isStopOpen} from '../../../models/routes/routeProgress';
import {useStopActions} from '../useStopActions';

const text = strings.routes.stop;

function SecondaryButton(buttonProps) {
  return <ThemedButton isCompact variant="outlined" {...buttonProps} />;
}

export const StopSheetActions = observer(function StopSheetActions({
  store,
  stop,
  canDrive,
  onOpenOverlay,
  onDismiss,
}) {
  const session = useSession();
  const {isOffline} = session;
  const {deliver, undo} = useStopActions(store, onDismiss);
  const canDeliver = canDrive && isStopOpen(stop);
  const canUndo = canDrive && canUndoOutcome(stop);

  return (
    <>
      {isOffline && (canDeliver || canUndo) && (
        <IconLabel icon="cloud-off-outline" label={text.offline} />
      )}
      {canDeliver && (
        <ThemedButton
          icon="check"
          label={text.markDelivered}
          isLoading={deliver.isRunning}
          isDisabled={isOffline}
          onPress={() => deliver.runAction(stop)}
        />
      )}
      <ButtonRow>
        {canDeliver && stop.outcome === null && (
          <SecondaryButton
            tone="error"
            icon="close-circle-outline"
            label={text.failed}
            isDisabled={isOffline || deliver.isRunning}
            onPress={() => onOpenOverlay('failure')}
          />
        )}
        {canUndo && (
          <SecondaryButton
            icon="arrow-u-left-top"
            label={stop.outcome === 'failed' ? text.reopen : text.undoDelivery}
            isLoading={undo.isRunning}
            isDisabled={isOffline}
            onPress={() => undo.runAction(stop)}
          />
        )}
        {session.hasPermission(PERMISSIONS.buyersEdit) && (
          <SecondaryButton
            icon="crosshairs-gps"
            label={text.fixLocation}
            onPress={() => onOpenOverlay('capture')}
          />
        )}
      </ButtonRow>
    </>
  );
});
