import {observer} from 'mobx-react-lite';

import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {showToast} from '../../utils/showToast';
import {LocationCaptureSheet} from '../LocationCaptureSheet/LocationCaptureSheet';

const {buyerSubtitle, outcome} = strings.capture;

/** A rejection has no toast: `RejectedCaptureBanner` shows it until it is dismissed. */
const TOASTS_BY_OUTCOME = {
  stored: {title: outcome.stored},
  pending: {
    type: 'info',
    title: outcome.pendingTitle,
    message: outcome.pendingMessage,
  },
};

/**
 * Captures a buyer's location into the queue, online or offline, then closes.
 *
 * @param {object} props
 * @param {{id: string, name: string, lat: ?number, lng: ?number}} props.buyer
 * @param {boolean} props.isVisible
 * @param {() => void} props.onDismiss
 */
export const BuyerCaptureSheet = observer(function BuyerCaptureSheet({
  buyer,
  isVisible,
  onDismiss,
}) {
  const session = useSession();
  const {captures} = session;

  async function saveLocation(location) {
    try {
      const toast =
        TOASTS_BY_OUTCOME[await captures.submitCapture(buyer, location)];
      onDismiss();
      if (toast && session.isActive) {
        showToast(toast);
      }
    } catch {
      showToast({
        type: 'error',
        title: outcome.notQueuedTitle,
        message: outcome.notQueuedMessage,
      });
    }
  }

  return (
    <LocationCaptureSheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      subtitle={buyerSubtitle(buyer.name)}
      savedLocation={captures.findPendingLocation(buyer.id) ?? buyer}
      onSave={saveLocation}
    />
  );
});
