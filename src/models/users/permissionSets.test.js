import {
  findPresetName,
  grantPermission,
  revokePermission,
} from './permissionSets';

test('granting a key also grants the view key of its feature only', () => {
  expect(grantPermission([], 'routes.plan')).toEqual([
    'routes.view',
    'routes.plan',
  ]);
});

test('revoking a view key revokes the other keys of its feature only', () => {
  const keys = ['routes.view', 'buyers.view', 'buyers.edit', 'buyers.delete'];

  expect(revokePermission(keys, 'buyers.view')).toEqual(['routes.view']);
});

test('revoking another key keeps the view key', () => {
  const keys = ['buyers.view', 'buyers.edit'];

  expect(revokePermission(keys, 'buyers.edit')).toEqual(['buyers.view']);
});

test.each([
  [['buyers.edit', 'buyers.view', 'routes.view'], 'driver'],
  [['buyers.view', 'routes.view'], undefined],
  [['buyers.edit', 'buyers.view', 'routes.view', 'routes.plan'], undefined],
])('the keys %j match the preset %s', (keys, expectedName) => {
  expect(findPresetName(keys)).toBe(expectedName);
});
