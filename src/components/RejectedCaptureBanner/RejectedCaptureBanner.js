import {observer} from 'mobx-react-lite';

import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {truncateText} from '../../utils/truncateText';
import {AlertBanner} from '../AlertBanner/AlertBanner';

const {rejected} = strings.capture;

/** Shows the oldest capture that the server refused; dismissing it reveals the next. */
export const RejectedCaptureBanner = observer(function RejectedCaptureBanner({
  style,
}) {
  const {captures} = useSession();
  const [capture, ...otherCaptures] = captures.rejectedCaptures;
  if (!capture) {
    return null;
  }
  const buyerName = truncateText(capture.buyerName);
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
