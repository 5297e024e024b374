import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {listRemainingStops} from '../../models/routes/routeProgress';
import {showToast} from '../../utils/showToast';
import {truncateText} from '../../utils/truncateText';
import {useRouteWrite} from './useRouteWrite';

const {stop: stopText, toasts} = strings.routes;

/**
 * Returns the write actions on a stop. Each `runAction` takes the stop as shown.
 *
 * @param {() => void} [onRecorded] Called once a delivery or a failure is stored.
 */
export function useStopActions(store, onRecorded) {
  const insets = useSafeAreaInsets();
  const undo = useRouteWrite(store, {
    sendRequest: (api, stop) => api.routes.undoStopOutcome(stop),
  });

  function offerUndo(route, stop, type, formatTitle) {
    const hasNextStop = listRemainingStops(route).length > 0;
    onRecorded?.();
    showToast({
      type,
      title: formatTitle(truncateText(stop.buyer.name)),
      // At its default height, the toast would cover the next stop's buttons.
      bottomOffset: hasNextStop ? insets.bottom + spacing.sm : undefined,
      actionLabel: stopText.undo,
      onAction: () => undo.runAction(stop),
    });
  }

  const deliver = useRouteWrite(store, {
    sendRequest: (api, stop) => api.routes.deliverStop(stop),
    onSuccess: (route, stop) =>
      offerUndo(route, stop, 'success', toasts.delivered),
  });
  const recordFailure = useRouteWrite(store, {
    sendRequest: (api, stop, failure) =>
      api.routes.recordStopFailure(stop, failure),
    onSuccess: (route, stop) => offerUndo(route, stop, 'info', toasts.failed),
  });

  return {deliver, recordFailure, undo};
}
