export const PERMISSION_KEYS = Object.freeze([
  'orders.view',
  'orders.edit',
  'orders.archive',
  'routes.view',
  'routes.plan',
  'buyers.view',
  'buyers.edit',
  'buyers.delete',
  'products.view',
  'products.edit',
  'products.delete',
  'users.manage',
]);

/** Returns `grantedKeys` plus the `.view` key of each feature that they name. */
export function expandPermissions(grantedKeys) {
  const viewKeys = grantedKeys.map(key => `${key.split('.')[0]}.view`);
  return PERMISSION_KEYS.filter(
    key => grantedKeys.includes(key) || viewKeys.includes(key),
  );
}

/** Returns every key that a stored user holds. An admin holds all of them. */
export function getEffectivePermissions({role, permissions}) {
  return role === 'admin' ? PERMISSION_KEYS : expandPermissions(permissions);
}

export function hasPermission(user, key) {
  return user.permissions.includes(key);
}
