import {strings} from '../../constants/strings';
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
  const undo = useRouteWrite(store, {
    sendRequest: (api, stop) => api.routes.undoStopOutcome(stop),
  });

  function offerUndo(stop, type, formatTitle) {
    onRecorded?.();
    showToast({
      type,
      title: formatTitle(truncateText(stop.buyer.name)),
      actionLabel: stopText.undo,
      onAction: () => undo.runAction(stop),
    });
  }

  const deliver = useRouteWrite(store, {
    sendRequest: (api, stop) => api.routes.deliverStop(stop),
    onSuccess: (_route, stop) => offerUndo(stop, 'success', toasts.delivered),
  });
  const recordFailure = useRouteWrite(store, {
    sendRequest: (api, stop, failure) =>
      api.routes.recordStopFailure(stop, failure),
    onSuccess: (_route, stop) => offerUndo(stop, 'info', toasts.failed),
  });

  return {deliver, recordFailure, undo};
}
