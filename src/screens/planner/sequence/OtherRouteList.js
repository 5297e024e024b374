import {observer} from 'mobx-react-lite';

import {ListCard} from '../../../components/ListCard/ListCard';
import {ListRow} from '../../../components/ListRow/ListRow';
import {strings} from '../../../constants/strings';
import {RouteTile} from '../RouteTile';

const {planner} = strings;

/** The day's routes other than `route`. With `needsRoom`, a full one cannot be chosen. */
export const OtherRouteList = observer(function OtherRouteList({
  draft,
  route,
  needsRoom = false,
  onSelect,
}) {
  function renderRoute(otherRoute, index) {
    const isDisabled = needsRoom && otherRoute.isFull;
    const formatSupport = isDisabled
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
        titleColor={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
        support={formatSupport(otherRoute.stops.length)}
        hasDivider={index > 0}
        isDisabled={isDisabled}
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
