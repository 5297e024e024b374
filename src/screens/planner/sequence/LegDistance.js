import {observer} from 'mobx-react-lite';

import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {useFormatters} from '../../../hooks/useFormatters';

/** The length of the leg that ends at stop `legIndex`; the last leg is the return. */
export const LegDistance = observer(function LegDistance({route, legIndex}) {
  const {formatDistance} = useFormatters();
  return (
    <ThemedText color="onSurfaceVariant" isTabular>
      {formatDistance(route.currentEstimate?.legDistancesM[legIndex] ?? null)}
    </ThemedText>
  );
});
