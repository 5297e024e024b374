import {getRouteColor} from '../../utils/getRouteColor';

const MAX_UNLABELLED_ROUTE_COUNT = 5;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** 0 is "A", 25 is "Z" and 26 is "AA". */
function formatLetters(index) {
  const prefix = LETTERS[Math.floor(index / LETTERS.length) - 1] ?? '';
  return prefix + LETTERS[index % LETTERS.length];
}

/** Returns the colour role of a route, and a letter `label` when there are many routes. */
export function getRouteAppearance(routeIndex, routeCount) {
  return {
    color: getRouteColor(routeIndex),
    label:
      routeCount > MAX_UNLABELLED_ROUTE_COUNT
        ? formatLetters(routeIndex)
        : undefined,
  };
}

/** Builds a `RouteMap` route in which the pin of `activeStopId` is enlarged. */
export function buildMapRoute({routes}, routeIndex, activeStopId) {
  return {
    id: String(routeIndex),
    ...getRouteAppearance(routeIndex, routes.length),
    stops: routes[routeIndex].stops.map(({id, lat, lng}, index) => ({
      id,
      lat,
      lng,
      sequence: index + 1,
      state: id === activeStopId ? 'dragged' : 'planned',
    })),
  };
}
