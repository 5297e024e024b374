import {findSaveWarning} from './findSaveWarning';

const DRIVER = {
  active: true,
  role: 'user',
  permissions: ['routes.view'],
  openRoutes: [{date: '2027-01-14', stopCount: 3}],
};
const ADMIN = {active: true, role: 'admin', permissions: [], openRoutes: []};

test.each([
  [{active: false}, 'disableDriver'],
  [{permissions: ['buyers.view']}, 'revokeRoutes'],
  [{role: 'admin', permissions: []}, null],
])('changing %j on a driver with open routes gives %s', (changes, expected) => {
  expect(findSaveWarning(DRIVER, {...DRIVER, ...changes}, false)).toBe(
    expected,
  );
});

test.each([
  ['has no open routes', {...DRIVER, openRoutes: []}],
  ['was already disabled', {...DRIVER, active: false}],
])('there is no warning for a driver who %s', (_, user) => {
  expect(findSaveWarning(user, {...user, active: false}, false)).toBeNull();
});

test.each([
  [{active: false}, 'disableSelf'],
  [{role: 'user'}, 'demoteSelf'],
  [{displayName: 'Dana'}, null],
])("changing %j on one's own account gives %s", (changes, expected) => {
  expect(findSaveWarning(ADMIN, {...ADMIN, ...changes}, true)).toBe(expected);
});
