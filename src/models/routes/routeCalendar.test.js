import {listDayRoutes} from './routeCalendar';

const DATE = '2027-01-14';
const USER_ID = 'user';

function listDriverNames(routes) {
  const defaults = {date: DATE, status: 'planned', createdAt: `${DATE}T07:00Z`};
  return listDayRoutes(
    routes.map((route, index) => ({...defaults, id: index, ...route})),
    DATE,
    USER_ID,
  ).map(route => route.driverName);
}

test('the user’s own route comes first, whatever its status', () => {
  expect(
    listDriverNames([
      {driverName: 'Ana', status: 'in_progress'},
      {driverName: 'Ben', status: 'completed', driverId: USER_ID},
    ]),
  ).toEqual(['Ben', 'Ana']);
});

test('routes in progress precede planned ones, and completed ones come last', () => {
  expect(
    listDriverNames([
      {driverName: 'Ana', status: 'completed'},
      {driverName: 'Ben', status: 'planned'},
      {driverName: 'Cleo', status: 'in_progress'},
    ]),
  ).toEqual(['Cleo', 'Ben', 'Ana']);
});

test('routes that were created together are sorted by driver name', () => {
  expect(listDriverNames([{driverName: 'Ben'}, {driverName: 'Ana'}])).toEqual([
    'Ana',
    'Ben',
  ]);
});
