import {strings} from '../../../constants/strings';
import {useMapAppSelection} from '../../../hooks/useMapAppSelection';
import {useUrlOpener} from '../../../hooks/useUrlOpener';
import {listRemainingStops} from '../../../models/routes/routeProgress';
import {buildNavigationSegments} from '../../../utils/buildNavigationSegments';

const {noMapApp, remainingHint} = strings.navigationApps;

function buildRouteSegments(mapApp, {stops, startLat, startLng}) {
  return buildNavigationSegments(mapApp, stops, {lat: startLat, lng: startLng});
}

/** The link to as many remaining stops as fit, or null when none remains. */
function buildRemainingLink(mapApp, route) {
  const stops = listRemainingStops(route);
  const [segment] = buildNavigationSegments(mapApp, stops);
  return segment
    ? {
        url: segment.url,
        hint: remainingHint(stops.length, segment.stops.length),
      }
    : null;
}

/** The map links of `route` for the chosen app. `selection` is null until it is read. */
export function useRouteNavigation(route) {
  const openUrl = useUrlOpener();
  const {selection, chooseMapApp} = useMapAppSelection();
  const openLink = ({url}) => openUrl(url, noMapApp);

  return {
    selection,
    segments: selection ? buildRouteSegments(selection.routeApp, route) : [],
    remainingLink: selection && buildRemainingLink(selection.routeApp, route),
    openLink,
    chooseMapApp,
  };
}
