import {strings} from '../constants/strings';
import {readMapAppSelection} from '../models/routes/mapAppSelection';
import {useAdapters} from './useAdapters';
import {useUrlOpener} from './useUrlOpener';

/** Returns `navigateToPoint({lat, lng})`, which starts guidance in the chosen map app. */
export function usePointNavigation() {
  const adapters = useAdapters();
  const openUrl = useUrlOpener();
  return async function navigateToPoint(point) {
    const {pointApp} = await readMapAppSelection(adapters);
    await openUrl(pointApp.buildUrl([point]), strings.navigationApps.noMapApp);
  };
}
