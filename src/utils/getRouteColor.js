const ROUTE_COLOR_COUNT = 6;

/** Returns the colour role of the route at `routeIndex`. The roles repeat. */
export function getRouteColor(routeIndex) {
  return `routeColor${(routeIndex % ROUTE_COLOR_COUNT) + 1}`;
}
