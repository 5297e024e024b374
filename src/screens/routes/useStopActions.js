import truncate from 'lodash/truncate';

import {strings} from '../../constants/strings';
import {showToast} from '../../utils/showToast';
import {useRouteWrite} from './useRouteWrite';

const {stop: stopText, toasts} = strings.routes;
const MAX_NAME_LENGTH = 40;

const getShortName = ({buyer}) =>
  truncate(buyer.name, {length: MAX_NAME_LENGTH, omission: '…'});

/**
 * Returns the write actions on a stop. Each `runAction` takes the stop as shown.
 *
 * @param {() => void} [onRecorded] Called once a delivery or a failure is stored.
 */
export function useStopActions(store, onRecorded) {
  const undo = useRouteWrite(store, {
    sendRequest: (api, stop) => api.routes.undoStopOutcome(stop),
    onSuccess: (route, stop) =>
      showToast({type: 'info', title: toasts.undone(getShortName(stop))}),
  });

  function offerUndo(stop, type, formatTitle) {
    onRecorded?.();
    showToast({
      type,
      title: formatTitle(getShortName(stop)),
      actionLabel: stopText.undo,
      onAction: () => undo.runAction(stop),
    });
  }

  const deliver = useRouteWrite(store, {
    sendRequest: (api, stop) => api.routes.deliverStop(stop),
    onSuccess: (route, stop) => offerUndo(stop, 'success', toasts.delivered),
  });
  const recordFailure = useRouteWrite(store, {
    sendRequest: (api, stop, failure) =>
      api.routes.recordStopFailure(stop, failure),
    onSuccess: (route, stop) => offerUndo(stop, 'info', toasts.failed),
  });

  return {deliver, recordFailure, undo};
}
