import {observer} from 'mobx-react-lite';

import {ListCard} from '../../../components/ListCard/ListCard';
import {ListRow} from '../../../components/ListRow/ListRow';
import {strings} from '../../../constants/strings';
import {RouteTile} from '../RouteTile';

const {planner} = strings;

/** The day's routes other than `route`. */
export const OtherRouteList = observer(function OtherRouteList({
  draft,
  route,
  onSelect,
}) {
  function renderRoute(otherRoute, index) {
    const formatSupport = otherRoute.isFull
      ? planner.sequence.routeFull
      : planner.stopCount;
    return (
      <ListRow
        key={otherRoute.driver.id}
        leading={
          <RouteTile
            draft={draft}
            routeIndex={draft.routes.indexOf(otherRoute)}
          />
        }
        title={otherRoute.driver.displayName}
        support={formatSupport(otherRoute.stops.length)}
        hasDivider={index > 0}
        onPress={() => onSelect(otherRoute)}
      />
    );
  }

  return (
    <ListCard>
      {draft.routes.filter(other => other !== route).map(renderRoute)}
    </ListCard>
  );
});
