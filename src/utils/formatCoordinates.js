/** Five decimals resolve about one metre. */
export function formatCoordinates({lat, lng}) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
