import {isDeepStrictEqual} from 'node:util';
import {ApiError, createValidationError} from '../../errors.js';
import {trimTextFields} from '../../trim-text-fields.js';
import {isAwaitingDelivery} from '../routes/build-stop.js';
import {
  checkNoneReturned,
  deliverOrders,
  undoDeliveries,
} from './change-delivery.js';
import {
  clearStopFailure,
  hasDeliveryAfterReturn,
  saveStopFailure,
} from './repository.js';
import {runDriverAction} from './run-driver-action.js';

function createRouteChangedError(message) {
  return new ApiError(409, 'route_changed', message);
}

/** Returns the stop, provided that it still has the orders that the user was shown. */
function getShownStop(route, {stopId, orderIds}) {
  const stop = route.stops.find(({id}) => id === stopId);
  if (!stop) {
    throw createRouteChangedError(`Stop ${stopId} is not on the route`);
  }
  if (!isDeepStrictEqual(new Set(orderIds), new Set(stop.orderIds))) {
    throw createRouteChangedError(
      `orderIds differs from the orders of stop ${stopId}`,
    );
  }
  return stop;
}

function checkStopOpen(stop) {
  if (!stop.orders.some(isAwaitingDelivery)) {
    throw createRouteChangedError(`Stop ${stop.id} has no routed order`);
  }
}

/** @param {{id: string, stopId: string, orderIds: string[]}} input `id` is the route's. */
function runStopAction(server, user, input, action) {
  return runDriverAction(server, user, input.id, context =>
    action({...context, stop: getShownStop(context.route, input)}),
  );
}

/**
 * A stop with a returned order never has the outcome delivered. Its other orders
 * were delivered by this action only if that happened after the return.
 */
async function isDeliveryRepeated({transaction, stop}) {
  return (
    stop.outcome === 'delivered' ||
    (!stop.orders.some(isAwaitingDelivery) &&
      (await hasDeliveryAfterReturn(transaction, stop)))
  );
}

export function deliverStop(server, user, input) {
  return runStopAction(server, user, input, async context => {
    const {stop} = context;
    if (!(await isDeliveryRepeated(context))) {
      checkStopOpen(stop);
      await deliverOrders(context, stop.orders);
    }
  });
}

export function recordStopFailure(server, user, input) {
  const {failureReason, failureNote = null} = trimTextFields(input);
  if (failureReason === 'other' && !failureNote) {
    throw createValidationError({
      failureNote: 'is required when failureReason is other',
    });
  }
  return runStopAction(server, user, input, async context => {
    const {transaction, stop, stamp} = context;
    checkStopOpen(stop);
    await saveStopFailure(transaction, stop.id, {
      failureReason,
      failureNote,
      ...stamp,
    });
  });
}

/** An order delivered by itself at a stop without an outcome stays delivered. */
export function undoStopOutcome(server, user, input) {
  return runStopAction(server, user, input, async context => {
    const {transaction, stop} = context;
    checkNoneReturned(stop.orders);
    if (stop.outcome === 'failed') {
      await clearStopFailure(transaction, stop.id);
    } else if (stop.outcome === 'delivered') {
      await undoDeliveries(context, stop.orders);
    }
  });
}
