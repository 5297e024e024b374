import {usePointNavigation} from '../../hooks/usePointNavigation';
import {useSession} from '../../hooks/useSession';

/** Returns `navigateToStop(stop)`. An unsent correction replaces the stored location. */
export function useStopNavigation() {
  const {captures} = useSession();
  const navigateToPoint = usePointNavigation();
  return ({buyer}) =>
    navigateToPoint(captures.findPendingLocation(buyer.id) ?? buyer);
}
