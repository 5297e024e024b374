import {observer} from 'mobx-react-lite';
import {View} from 'react-native';

import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {RowDivider} from '../RowDivider/RowDivider';
import {ThemedButton} from '../ThemedButton/ThemedButton';

function ActionRow(buttonProps) {
  return (
    <View>
      <RowDivider />
      <ThemedButton variant="text" {...buttonProps} />
    </View>
  );
}

/**
 * The last rows of a location's card: the two ways to set it.
 *
 * @param {object} props
 * @param {() => void} props.onCapture
 * @param {() => void} props.onEnter
 * @param {boolean} [props.canCaptureOffline] True where a capture is queued.
 */
export const LocationActions = observer(function LocationActions({
  onCapture,
  onEnter,
  canCaptureOffline = false,
}) {
  const {isOffline} = useSession();
  return (
    <>
      <ActionRow
        icon="crosshairs-gps"
        label={strings.capture.action}
        isDisabled={isOffline && !canCaptureOffline}
        onPress={onCapture}
      />
      <ActionRow
        tone="neutral"
        icon="keyboard-outline"
        label={strings.capture.coordinates.title}
        isDisabled={isOffline}
        onPress={onEnter}
      />
    </>
  );
});
