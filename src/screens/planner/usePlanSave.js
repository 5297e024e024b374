import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';

import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {useAdapters} from '../../hooks/useAdapters';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import {useWriteAction} from '../../hooks/useWriteAction';
import {sendPlan} from '../../models/planner/sendPlan';
import {showToast} from '../../utils/showToast';

const {save} = strings.planner;

/**
 * Saves `draft` and then leaves the planner. A failure keeps the plan.
 * `mayBeStored` is true while the server's answer to the plan is unknown.
 */
export function usePlanSave(draft, input) {
  const navigation = useNavigation();
  const [idempotencyKey] = useState(useAdapters().createUuid);
  const [mayBeStored, setMayBeStored] = useState(false);
  const [error, setError] = useState(null);
  const [result, setResult] = useState(null);
  const unsavedChangesDialog = useUnsavedChangesGuard(
    draft.hasChanges && !result,
  );

  const {runAction, isRunning} = useWriteAction({
    sendRequest(api) {
      setError(null);
      setMayBeStored(true);
      draft.selection.dismissUnavailableOrders();
      return sendPlan(api, draft, idempotencyKey);
    },
    changedResources: ['routes', 'orders'],
    onSuccess: setResult,
    onError(failure) {
      setMayBeStored(failure.isUnreachable === true);
      if (failure.code === 'order_not_routable') {
        draft.removeUnavailableOrders(failure.details.orderIds);
      } else {
        setError(failure);
      }
    },
  });

  const leavePlanner = useEffectEvent(({routes, isEarlierAttempt}) => {
    if (draft.editedRoute) {
      showToast({title: save.edited});
      navigation.goBack();
      return;
    }
    showToast(
      isEarlierAttempt
        ? {type: 'info', ...save.earlierAttempt}
        : {title: save.created(routes.length)},
    );
    if (draft.isDayPlan) {
      navigation.popTo(SCREENS.mainTabs, {
        screen: SCREENS.routeHistory,
        params: {date: routes[0].date},
      });
    } else {
      navigation.replace(SCREENS.routeView, {routeId: routes[0].id});
    }
  });

  // The guard lifts in the render that sets `result`, so leaving waits for it.
  useEffect(() => {
    if (result) {
      leavePlanner(result);
    }
  }, [result]);

  return {
    savePlan: runAction,
    isSaving: isRunning || result !== null,
    unsavedChangesDialog,
    mayBeStored,
    error,
    hasNewerVersion: input.data.route?.version > draft.editedRoute?.version,
    loadLatestRoute() {
      setError(null);
      draft.setInput(input.data);
      draft.loadRoute(input.data.route);
    },
  };
}
