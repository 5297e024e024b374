import {BottomSheet} from '../../../components/BottomSheet/BottomSheet';
import {SequenceMarker} from '../../../components/SequenceMarker/SequenceMarker';
import {UnsavedChangesDialog} from '../../../components/UnsavedChangesDialog/UnsavedChangesDialog';
import {strings} from '../../../constants/strings';
import {useSheetDiscardGuard} from '../../../hooks/useSheetDiscardGuard';
import {listRemainingStops} from '../../../models/routes/routeProgress';
import {joinFacts} from '../../../utils/joinFacts';
import {useStopActions} from '../useStopActions';
import {FailureForm} from './FailureForm';

const {failure: text, orderNumbers, stop: stopText} = strings.routes;

export function FailureSheet({store, route, stop, isVisible, onDismiss}) {
  const {recordFailure} = useStopActions(store, onDismiss);
  const discardGuard = useSheetDiscardGuard(isVisible, onDismiss);
  const hasOtherStops = listRemainingStops(route).some(
    ({id}) => id !== stop.id,
  );

  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        onDismiss={discardGuard.requestDismiss}
        leading={<SequenceMarker number={stop.sequence} size={40} />}
        title={stopText.failed}
        subtitle={joinFacts(stop.buyer.name, orderNumbers(stop.orders))}>
        <FailureForm
          key={stop.buyerId}
          submitLabel={hasOtherStops ? text.saveAndContinue : text.save}
          isSaving={recordFailure.isRunning}
          onSubmit={failure => recordFailure.runAction(stop, failure)}
          onTypedInputChange={discardGuard.setHasTypedInput}
        />
      </BottomSheet>
      <UnsavedChangesDialog {...discardGuard.dialogProps} />
    </>
  );
}
