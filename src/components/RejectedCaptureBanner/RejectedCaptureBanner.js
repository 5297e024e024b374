import truncate from 'lodash/truncate';
import {observer} from 'mobx-react-lite';

import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {AlertBanner} from '../AlertBanner/AlertBanner';

const {rejected} = strings.capture;
const MAX_NAME_LENGTH = 40;

/** Shows the oldest capture that the server refused; dismissing it reveals the next. */
export const RejectedCaptureBanner = observer(function RejectedCaptureBanner({
  style,
}) {
  const {captures} = useSession();
  const [capture, ...otherCaptures] = captures.rejectedCaptures;
  if (!capture) {
    return null;
  }
  const buyerName = truncate(capture.buyerName, {
    length: MAX_NAME_LENGTH,
    omission: '…',
  });
  const reason =
    rejected.reasonsByCode[capture.rejectionCode] ?? rejected.otherReason;

  return (
    <AlertBanner
      tone="error"
      icon="map-marker-alert-outline"
      title={rejected.title(buyerName)}
      message={
        otherCaptures.length > 0
          ? `${reason} ${rejected.remaining(otherCaptures.length)}`
          : reason
      }
      actionLabel={rejected.dismiss}
      onAction={() => captures.dismissCapture(capture.id)}
      style={style}
    />
  );
});
