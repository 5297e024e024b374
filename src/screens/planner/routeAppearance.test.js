import times from 'lodash/times';

import {getRouteAppearance} from './routeAppearance';

const listAppearances = routeCount =>
  times(routeCount, index => getRouteAppearance(index, routeCount));

test('six routes each have their own colour', () => {
  expect(new Set(listAppearances(6).map(({color}) => color)).size).toBe(6);
});

test.each([6, 30])('%i routes each have their own label', routeCount => {
  const labels = listAppearances(routeCount).map(({label}) => label);

  expect(new Set(labels).size).toBe(routeCount);
});
