import {lightTheme} from '../../constants/theme';
import {buildRoutePolylines} from './buildRoutePolylines';

const {colors} = lightTheme;

/** The depot is at latitude 0 and stop N at latitude N. */
function listLegs(states, depot = {lat: 0, lng: 0}) {
  const stops = states.map((state, index) => ({state, lat: index + 1, lng: 0}));
  const routes = [{id: 'route', color: 'routeColor2', stops}];
  return buildRoutePolylines({depot, routes, colors})
    .filter(polyline => polyline.color !== colors.surface)
    .map(({coordinates, color, width, dashPattern}) => ({
      latitudes: coordinates.map(({lat}) => lat),
      color,
      width,
      isSolid: !dashPattern,
    }));
}

test('a planned route is one solid line and a dashed return', () => {
  expect(listLegs(['planned', 'dragged', 'planned'])).toMatchObject([
    {latitudes: [0, 1, 2, 3], color: colors.routeColor2, isSolid: true},
    {latitudes: [3, 0], color: colors.routeColor2, isSolid: false},
  ]);
});

test('a route under way has dotted past legs and a wide current leg', () => {
  expect(listLegs(['delivered', 'failed', 'next', 'remaining'])).toMatchObject([
    {latitudes: [0, 1, 2], color: colors.outline, isSolid: false},
    {latitudes: [2, 3], width: 5, isSolid: true},
    {latitudes: [3, 4], width: 2.5, isSolid: true},
    {latitudes: [4, 0], isSolid: false},
  ]);
});

test('a finished route is solid in its own colour again', () => {
  expect(listLegs(['delivered', 'failed'])[0]).toMatchObject({
    latitudes: [0, 1, 2],
    color: colors.routeColor2,
    isSolid: true,
  });
});

test('without a depot, the legs join the stops only', () => {
  expect(listLegs(['planned', 'planned'], null)).toMatchObject([
    {latitudes: [1, 2]},
  ]);
});

test('a route without stops has no legs', () => {
  expect(listLegs([])).toEqual([]);
});
