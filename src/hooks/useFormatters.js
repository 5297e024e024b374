import {useMemo} from 'react';

import {formatCents} from '../utils/formatCents';
import {formatDay, formatRecentInstant} from '../utils/formatDates';
import {formatDistance} from '../utils/formatEstimates';
import {useAdapters} from './useAdapters';
import {useSession} from './useSession';

/** Returns the formatters that need the organization's settings or the current time. */
export function useFormatters() {
  const {clock} = useAdapters();
  const {currencyCode, distanceUnit} = useSession().settings;
  return useMemo(
    () => ({
      formatCents: cents => formatCents(cents, currencyCode),
      formatDistance: distanceM => formatDistance(distanceM, distanceUnit),
      formatDay: instant => formatDay(instant, clock.now()),
      formatRecentInstant: instant => formatRecentInstant(instant, clock.now()),
    }),
    [clock, currencyCode, distanceUnit],
  );
}
