import {PERMISSIONS} from '../../constants/permissions';

/** Returns what the user of `session` may do with `order` in its current status. */
export function getPermittedActions({status, route}, session) {
  const canEditOrders = session.hasPermission(PERMISSIONS.ordersEdit);
  const canDrive =
    session.hasPermission(PERMISSIONS.routesPlan) ||
    (session.hasPermission(PERMISSIONS.routesView) &&
      route?.driverId === session.user.id);
  return {
    canDuplicate: canEditOrders,
    canEdit: status === 'unrouted' && canEditOrders,
    canDeliver: status === 'routed' && canDrive,
    canUndoDelivery: status === 'delivered' && canDrive,
    canArchive:
      status === 'delivered' &&
      session.hasPermission(PERMISSIONS.ordersArchive),
  };
}
