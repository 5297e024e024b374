import {observer} from 'mobx-react-lite';

import {ActionFooter} from '../../components/ActionFooter/ActionFooter';
import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {describeError} from '../../utils/describeError';
import {UnavailableOrdersBanner} from './UnavailableOrdersBanner';

const {save, sequence} = strings.planner;

function SaveFailureBanner({planSave}) {
  const {error, hasNewerVersion, loadLatestRoute} = planSave;
  return (
    <AlertBanner
      tone="error"
      title={strings.common.forms.saveFailedTitle}
      message={describeError(error, save.errors)}
      actionLabel={hasNewerVersion && save.loadLatest}
      onAction={loadLatestRoute}
    />
  );
}

/** The last step's action, below the reason why the previous attempt failed. */
export const PlanSaveFooter = observer(function PlanSaveFooter({
  draft,
  planSave,
}) {
  const {isOffline} = useSession();
  const routeCount = draft.usedRoutes.length;
  const isOptimizing = draft.routes.some(
    route => route.pendingRequest === 'optimization',
  );

  const overLimitRoute = draft.routes.find(route => route.excessStopCount > 0);

  return (
    <ActionFooter>
      <UnavailableOrdersBanner selection={draft.selection} />
      {planSave.error && !isOffline && (
        <SaveFailureBanner planSave={planSave} />
      )}
      {overLimitRoute && (
        <AlertBanner
          tone="error"
          title={save.overLimit(overLimitRoute.driver.displayName)}
          message={sequence.overLimit(overLimitRoute.excessStopCount)}
        />
      )}
      <ThemedButton
        icon="check"
        label={draft.editedRoute ? save.edit : save.create(routeCount)}
        isLoading={planSave.isSaving}
        isDisabled={
          isOffline ||
          isOptimizing ||
          routeCount === 0 ||
          Boolean(overLimitRoute)
        }
        onPress={() => planSave.savePlan()}
      />
    </ActionFooter>
  );
});
