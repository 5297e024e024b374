import {EARTH_RADIUS_M} from './calculateDistanceM';

/** Mercator is unbounded at the poles. */
const MAXIMUM_LATITUDE = 85;

const toRadians = degrees => (degrees * Math.PI) / 180;
const toDegrees = radians => (radians * 180) / Math.PI;

/** Returns the equivalent of `degrees` in [-180, 180). */
const wrapLongitude = degrees => ((((degrees + 180) % 360) + 360) % 360) - 180;

const clampLatitude = lat =>
  Math.min(MAXIMUM_LATITUDE, Math.max(-MAXIMUM_LATITUDE, lat));

/** Ground distance of one Mercator unit, which is a radian of longitude. */
const getMetersPerUnit = lat =>
  EARTH_RADIUS_M * Math.cos(toRadians(clampLatitude(lat)));

/** Measuring x from `originLng` keeps a set that spans the antimeridian together. */
function toMercator({lat, lng}, originLng) {
  return {
    x: toRadians(wrapLongitude(lng - originLng)),
    y: Math.asinh(Math.tan(toRadians(clampLatitude(lat)))),
  };
}

function calculateBounds(locations, originLng) {
  const extents = locations.map(location => ({
    ...toMercator(location, originLng),
    radius: (location.radiusM ?? 0) / getMetersPerUnit(location.lat),
  }));
  return {
    west: Math.min(...extents.map(({x, radius}) => x - radius)),
    east: Math.max(...extents.map(({x, radius}) => x + radius)),
    south: Math.min(...extents.map(({y, radius}) => y - radius)),
    north: Math.max(...extents.map(({y, radius}) => y + radius)),
  };
}

/**
 * Fits `locations` (one or more `{lat, lng, radiusM?}`) into a view of `width`
 * by `height` points, inside `edgePadding`. The padded area covers at least
 * `minimumSpanM`, which must be positive, in both directions.
 */
export function fitMapProjection({
  locations,
  width,
  height,
  edgePadding,
  minimumSpanM,
}) {
  const originLng = locations[0].lng;
  const {west, east, south, north} = calculateBounds(locations, originLng);
  const centerX = (west + east) / 2;
  const centerY = (south + north) / 2;
  const center = {
    lat: toDegrees(Math.atan(Math.sinh(centerY))),
    lng: wrapLongitude(originLng + toDegrees(centerX)),
  };

  const metersPerUnit = getMetersPerUnit(center.lat);
  const minimumSpan = minimumSpanM / metersPerUnit;
  const innerWidth = Math.max(1, width - edgePadding.left - edgePadding.right);
  const innerHeight = Math.max(
    1,
    height - edgePadding.top - edgePadding.bottom,
  );
  const pointsPerUnit = Math.min(
    innerWidth / Math.max(east - west, minimumSpan),
    innerHeight / Math.max(north - south, minimumSpan),
  );

  function projectPoint(location) {
    const {x, y} = toMercator(location, originLng);
    return {
      x: edgePadding.left + innerWidth / 2 + (x - centerX) * pointsPerUnit,
      y: edgePadding.top + innerHeight / 2 - (y - centerY) * pointsPerUnit,
    };
  }

  return {center, metersPerPoint: metersPerUnit / pointsPerUnit, projectPoint};
}
