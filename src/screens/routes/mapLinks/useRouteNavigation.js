import {useEffect, useState} from 'react';

import {strings} from '../../../constants/strings';
import {useAdapters} from '../../../hooks/useAdapters';
import {useUrlOpener} from '../../../hooks/useUrlOpener';
import {
  readMapAppSelection,
  saveMapAppChoice,
} from '../../../models/routes/mapAppSelection';
import {listRemainingStops} from '../../../models/routes/routeProgress';
import {buildNavigationSegments} from '../../../utils/buildNavigationSegments';
import {showToast} from '../../../utils/showToast';

const {choiceNotSaved, noMapApp, remainingHint} = strings.navigationApps;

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
  const adapters = useAdapters();
  const openUrl = useUrlOpener();
  const [selection, setSelection] = useState(null);
  const openLink = ({url}) => openUrl(url, noMapApp);

  useEffect(() => {
    const reloadSelection = () =>
      readMapAppSelection(adapters).then(setSelection);
    reloadSelection();
    // A map app may have been installed or removed while this one was in the background.
    return adapters.appStateMonitor.subscribe(reloadSelection);
  }, [adapters]);

  return {
    selection,
    segments: selection ? buildRouteSegments(selection.routeApp, route) : [],
    remainingLink: selection && buildRemainingLink(selection.routeApp, route),
    openLink,

    async chooseMapApp(mapAppId, purposes) {
      await saveMapAppChoice(adapters, mapAppId, purposes).catch(() =>
        showToast({type: 'error', title: choiceNotSaved}),
      );
      setSelection(await readMapAppSelection(adapters));
    },
  };
}
