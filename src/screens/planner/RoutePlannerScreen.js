import {observer} from 'mobx-react-lite';

import {EmptyListView} from '../../components/EmptyListView/EmptyListView';
import {MissingDataView} from '../../components/MissingDataView/MissingDataView';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {useRemoteRecord} from '../../hooks/useQuery';
import {useSession} from '../../hooks/useSession';
import {planInputQuery} from '../../models/planner/plannerQueries';
import {PlannerStack} from './PlannerStack';

const {noDepot, notEditable, titles} = strings.planner;

const NoDepotView = observer(function NoDepotView({onSetDepot}) {
  const {isAdmin} = useSession();
  return (
    <EmptyListView
      icon="warehouse"
      title={noDepot.title}
      message={isAdmin ? noDepot.adminMessage : noDepot.userMessage}
      action={
        isAdmin && <ThemedButton label={noDepot.action} onPress={onSetDepot} />
      }
    />
  );
});

/** Starts the planner once its input has loaded, or explains why it cannot start. */
export const RoutePlannerScreen = observer(function RoutePlannerScreen({
  navigation,
  route: {params: {routeId, date} = {}},
}) {
  const input = useRemoteRecord(planInputQuery, {routeId});

  function renderBlockingView() {
    if (input.data === null) {
      return <MissingDataView store={input} />;
    }
    if (input.data.depot === null) {
      return (
        <NoDepotView
          onSetDepot={() => navigation.navigate(SCREENS.depotEdit)}
        />
      );
    }
    if (input.data.route?.isEditable === false) {
      return <EmptyListView icon="truck-fast-outline" {...notEditable} />;
    }
    return null;
  }

  const blockingView = renderBlockingView();
  return blockingView ? (
    <ScreenContainer title={routeId ? titles.edit : titles.route}>
      {blockingView}
    </ScreenContainer>
  ) : (
    <PlannerStack input={input} initialDate={date} />
  );
});
