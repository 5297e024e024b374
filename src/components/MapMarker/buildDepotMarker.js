import {strings} from '../../constants/strings';
import {ThemedIcon} from '../ThemedIcon/ThemedIcon';
import {getMarkerSize, MarkerBadge} from './MarkerBadge';

const DEPOT_SHAPE = {width: 28, height: 28, cornerRadius: 8};

export function buildDepotMarker({lat, lng}) {
  return {
    id: 'depot',
    lat,
    lng,
    size: getMarkerSize(DEPOT_SHAPE),
    anchor: 'center',
    zIndex: 2,
    accessibilityLabel: strings.maps.marker.depot,
    element: (
      <MarkerBadge shape={DEPOT_SHAPE} fillColor="inverseSurface">
        <ThemedIcon name="warehouse" size={17} color="inverseOnSurface" />
      </MarkerBadge>
    ),
  };
}
