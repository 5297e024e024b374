/** Formats `{x, y}` points for the `points` attribute of a polyline or polygon. */
export function formatSvgPoints(points) {
  return points.map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}
