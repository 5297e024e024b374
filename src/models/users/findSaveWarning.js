import {PERMISSIONS} from '../../constants/permissions';

/**
 * Returns the name of the warning to confirm before `user` is saved with
 * `values`, or null. `isSelf` is true when admins edit their own account.
 */
export function findSaveWarning(user, values, isSelf) {
  if (isSelf && !values.active) {
    return 'disableSelf';
  }
  if (isSelf && values.role !== 'admin') {
    return 'demoteSelf';
  }
  if (user.openRoutes.length === 0 || !canDrive(user) || canDrive(values)) {
    return null;
  }
  return values.active ? 'revokeRoutes' : 'disableDriver';
}

/** Takes a user record or the values of the user form. */
export function canDrive({active, role, permissions}) {
  return (
    active && (role === 'admin' || permissions.includes(PERMISSIONS.routesView))
  );
}
