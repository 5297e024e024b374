import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';

import {strings} from '../../constants/strings';
import {useAdapters} from '../../hooks/useAdapters';
import {LocationCaptureStore} from '../../models/buyers/LocationCaptureStore';
import {BottomSheet} from '../BottomSheet/BottomSheet';
import {LocationMoveDialog} from '../LocationMoveDialog/LocationMoveDialog';
import {useLocationMoveGuard} from '../LocationMoveDialog/useLocationMoveGuard';
import {AccessInstructions} from './AccessInstructions';
import {CaptureActions} from './CaptureActions';
import {FixPreview} from './FixPreview';
import {NoFixPanel} from './NoFixPanel';

function renderContent({isBlockedBySettings, location, status}) {
  if (isBlockedBySettings) {
    return <AccessInstructions status={status} />;
  }
  return location ? (
    <FixPreview location={location} isLive={status === 'searching'} />
  ) : (
    <NoFixPanel status={status} />
  );
}

/**
 * Reads the phone's position while it is visible. The caller closes it after a save.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {() => void} props.onDismiss
 * @param {string} props.subtitle
 * @param {?{lat: ?number, lng: ?number}} [props.savedLocation] A far move from it asks first.
 * @param {(location: object) => Promise | void} props.onSave Receives `{lat, lng,
 *   locationAccuracyM, locationCapturedAt}`. Save shows progress until it settles.
 */
export const LocationCaptureSheet = observer(function LocationCaptureSheet({
  isVisible,
  onDismiss,
  subtitle,
  savedLocation,
  onSave,
}) {
  const adapters = useAdapters();
  const [store] = useState(() => LocationCaptureStore.create({}, {adapters}));
  const [isSaving, setIsSaving] = useState(false);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    store.open();
    return store.close;
  }, [isVisible, store]);

  async function saveLocation(location) {
    setIsSaving(true);
    try {
      await onSave(location);
    } finally {
      setIsSaving(false);
    }
  }

  const {requestSave, dialogProps} = useLocationMoveGuard(
    savedLocation,
    saveLocation,
  );

  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        onDismiss={onDismiss}
        title={store.isBlockedBySettings ? undefined : strings.capture.title}
        subtitle={subtitle}
        footer={
          <CaptureActions
            store={store}
            isSaving={isSaving}
            onSave={requestSave}
            onDismiss={onDismiss}
          />
        }>
        {renderContent(store)}
      </BottomSheet>
      <LocationMoveDialog {...dialogProps} />
    </>
  );
});
