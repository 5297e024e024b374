import sumBy from 'lodash/sumBy';

export function listRemainingStops({stops}) {
  return stops.filter(stop => stop.outcome === null);
}

/** `nextStop` is the first without an outcome; a route has none until it starts. */
export function groupStops(route) {
  const remainingStops = listRemainingStops(route);
  const nextStop =
    route.status === 'in_progress' ? remainingStops[0] : undefined;
  return {
    nextStop,
    upcomingStops: remainingStops.filter(stop => stop !== nextStop),
    undeliveredStops: route.stops.filter(({outcome}) =>
      ['failed', 'not_attempted'].includes(outcome),
    ),
    deliveredStops: route.stops.filter(({outcome}) => outcome === 'delivered'),
  };
}

export function countDeliveredStops({stopOutcomes}) {
  return stopOutcomes.filter(outcome => outcome === 'delivered').length;
}

/** The legs to the remaining stops plus the return leg; null when they are unknown. */
export function getRemainingDistanceM(route) {
  return route.returnDistanceM === null
    ? null
    : sumBy(listRemainingStops(route), 'legDistanceM') + route.returnDistanceM;
}

/** The orders that completing the route would return to unrouted. */
export function listUndeliveredOrders({orders}) {
  return orders.filter(order => order.status === 'routed');
}

export function isStopOpen(stop) {
  return listUndeliveredOrders(stop).length > 0;
}

/** An archived order is read-only, and a returned one has left the route. */
export function canUndoOutcome({outcome, orders}) {
  return (
    outcome !== null &&
    !orders.some(order => order.isReturned) &&
    (outcome === 'failed' || orders.every(({status}) => status !== 'archived'))
  );
}

/**
 * Returns each stop's display state, in sequence. It needs only a list row.
 *
 * @returns {('planned' | 'next' | 'remaining' | 'delivered' | 'failed')[]}
 */
export function listStopStates({status, stopOutcomes}) {
  const nextIndex = stopOutcomes.indexOf(null);
  return stopOutcomes.map((outcome, index) => {
    if (outcome !== null) {
      return outcome === 'delivered' ? 'delivered' : 'failed';
    }
    if (status === 'planned') {
      return 'planned';
    }
    return index === nextIndex ? 'next' : 'remaining';
  });
}
