import {strings} from '../../constants/strings';
import {useSheetDiscardGuard} from '../../hooks/useSheetDiscardGuard';
import {BottomSheet} from '../BottomSheet/BottomSheet';
import {LocationMoveDialog} from '../LocationMoveDialog/LocationMoveDialog';
import {useLocationMoveGuard} from '../LocationMoveDialog/useLocationMoveGuard';
import {UnsavedChangesDialog} from '../UnsavedChangesDialog/UnsavedChangesDialog';
import {CoordinatesForm} from './CoordinatesForm';

const {title, subtitle} = strings.capture.coordinates;

/**
 * Takes typed coordinates, or a pasted pair or map link. The caller closes it after a save.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {() => void} props.onDismiss
 * @param {?{lat: ?number, lng: ?number}} [props.savedLocation] A far move from it asks first.
 * @param {(location: {lat: number, lng: number}) => void} props.onSave
 * @param {boolean} [props.isSaving]
 */
export function CoordinatesSheet({
  isVisible,
  onDismiss,
  savedLocation,
  onSave,
  isSaving,
}) {
  const {requestSave, dialogProps} = useLocationMoveGuard(
    savedLocation,
    onSave,
  );
  const discardGuard = useSheetDiscardGuard(isVisible, onDismiss);
  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        onDismiss={discardGuard.requestDismiss}
        title={title}
        subtitle={subtitle}>
        <CoordinatesForm
          isSaving={isSaving}
          onSubmit={requestSave}
          onTypedInputChange={discardGuard.setHasTypedInput}
        />
      </BottomSheet>
      <LocationMoveDialog {...dialogProps} />
      <UnsavedChangesDialog {...discardGuard.dialogProps} />
    </>
  );
}
