import clamp from 'lodash/clamp';
import {fitMapProjection} from '../utils/fitMapProjection';

const METERS_PER_DEGREE = 111195;

/**
 * Returns the react-native-maps region of the whole view, with `locations`
 * inside `edgePadding`. It takes the parameters of `fitMapProjection`.
 */
export function calculateMapRegion(viewport) {
  const {width, height, edgePadding} = viewport;
  const {center, metersPerPoint} = fitMapProjection(viewport);
  const latitudePerPoint = metersPerPoint / METERS_PER_DEGREE;
  const longitudePerPoint =
    latitudePerPoint / Math.cos((center.lat * Math.PI) / 180);
  const northwardOffset = (edgePadding.top - edgePadding.bottom) / 2;
  const eastwardOffset = (edgePadding.right - edgePadding.left) / 2;

  // MapKit throws on a region that exceeds the globe.
  return {
    latitude: clamp(center.lat + northwardOffset * latitudePerPoint, -85, 85),
    longitude: clamp(
      center.lng + eastwardOffset * longitudePerPoint,
      -180,
      180,
    ),
    latitudeDelta: Math.min(height * latitudePerPoint, 170),
    longitudeDelta: Math.min(width * longitudePerPoint, 359),
  };
}
