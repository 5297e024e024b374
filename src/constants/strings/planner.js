import sumBy from 'lodash/sumBy';

import {formatCount, formatNumber} from './formatCount';

const MAX_LISTED_NAME_COUNT = 3;

const formatStops = count => formatCount(count, 'stop');
const formatOrders = count => formatCount(count, 'order');
const formatItems = count => formatCount(count, 'item');
const formatDrivers = count => formatCount(count, 'driver');
const formatFraction = (count, total) =>
  `${formatNumber(count)} of ${formatStops(total)}`;

/** "A, B, C and 2 more" */
function formatNames(names) {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const remainingCount = names.length - MAX_LISTED_NAME_COUNT;
  return remainingCount > 0
    ? `${listedNames} and ${remainingCount} more`
    : listedNames;
}

const formatOrder = ({orderNumber, buyerName}) =>
  `#${orderNumber} ${buyerName}`;

export const planner = {
  titles: {route: 'Plan route', day: 'Plan the day', edit: 'Edit route'},
  optimize: 'Optimize',
  stopCount: formatStops,
  orderCount: formatOrders,
  itemCount: formatItems,

  driverPicker: {
    title: 'Choose a driver',
    multipleTitle: 'Choose drivers',
    multipleSwitch: 'Several drivers',
    multipleHint: 'Plan the day in one step',
  },

  noDepot: {
    title: 'Set your depot first',
    adminMessage: 'Every route starts and ends there.',
    userMessage:
      'Every route starts and ends there. Ask your administrator to set it.',
    action: 'Set depot',
  },

  notEditable: {
    title: 'This route is under way',
    message:
      'A stop has been served, so it can’t be edited. Put late orders on another route.',
  },

  selection: {
    subtitle: 'Step 1 of 2 · Choose orders',
    date: 'Date',
    datePickerTitle: 'Route date',
    pastDate: 'This date has passed',
    driver: 'Driver',
    drivers: 'Drivers',
    driverPlaceholder: 'Choose',
    driverCount: formatDrivers,
    evenWorkloads: 'Even workloads',
    evenWorkloadsOn: 'Nobody gets more than an even share',
    evenWorkloadsOff: 'The shortest distance in total',
    search: 'Search buyer or city',
    unroutedCount: count => formatCount(count, 'unrouted order'),
    selectAll: 'Select all',
    clearAll: 'Clear all',
    stopFraction: formatFraction,
    orderSummary(orders) {
      const orderNumbers = orders.map(order => `#${order.orderNumber}`);
      return `${orderNumbers.join(', ')} · ${formatItems(sumBy(orders, 'itemCount'))}`;
    },
    ordersOf: buyerName => `Orders of ${buyerName}`,
    noLocation: 'No location',
    noLocationHint: 'Opens the buyer, to set a location',
    onRoute: 'On this route',
    emptyTitle: 'No orders to route',
    emptyMessage: 'New orders appear here as soon as your team takes them.',
    next: 'Next',
    addDrivers: (driverCount, stopCount) =>
      `Add ${formatCount(driverCount, 'more driver')}, or remove ${formatStops(stopCount)}.`,
    removeStops: stopCount =>
      `Over the limit. Remove ${formatStops(stopCount)}.`,
    keepOneOrder: 'Keep at least one order, or cancel the route instead.',
  },

  sequence: {
    subtitle: details => `Step 2 of 2 · ${details}`,
    optimizing: 'Finding the shortest stop order…',
    optimized: 'Stop order optimized',
    distanceSaved: distance => `Optimized · ${distance} shorter`,
    alreadyShortest: 'Already the shortest order',
    manual: 'Drag stops to reorder',
    optimizationFailed: {
      title: 'Couldn’t optimize',
      message: 'Stops keep their order. Drag to change it.',
    },
    estimateFailed: 'Couldn’t update the distance',
    stopLabel: (sequence, name) => `Stop ${sequence}, ${name}`,
    stopPosition: (sequence, stopCount) => `Stop ${sequence} of ${stopCount}`,
    dragHandle: name => `Drag ${name}`,
    returnToDepot: 'Back to the depot',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moveToDriver: 'Move to another driver',
    removeStop: 'Remove from the plan',
    routeFull: stopCount => `Full · ${formatStops(stopCount)}`,
    overLimit: stopCount => `Move ${formatStops(stopCount)} to another driver`,
    stopMoved: (stopName, driverName) => `${stopName} moved to ${driverName}`,
    swap: 'Swap driver',
    swapSubtitle: driverName => `Who swaps routes with ${driverName}?`,
    emptyTitle: 'No stops left',
    emptyMessage: 'Go back to choose other stops.',
  },

  outliers: {
    title: count => (count === 1 ? 'A far stop' : `${count} far stops`),
    message: names =>
      `${formatNames(names)} ${names.length === 1 ? 'is' : 'are'} far from every other stop. Check the location.`,
  },

  unavailableOrders: {
    title: count => `${formatOrders(count)} no longer available`,
    message: orders =>
      `Someone else routed or changed ${formatNames(orders.map(formatOrder))}. The rest of your plan is kept.`,
    dismiss: 'OK',
  },

  day: {
    subtitle: (date, driverCount) => `${date} · ${formatDrivers(driverCount)}`,
    splittingTitle: 'Planning the day…',
    splittingMessage: (stopCount, driverCount) =>
      `Splitting ${formatStops(stopCount)} among ${formatDrivers(driverCount)}. This takes a few seconds.`,
    splitFailedTitle: 'Couldn’t split the day',
    splitFailedMessage: reason => `${reason} Your selection is kept.`,
    errors: {optimizer_busy: 'The server is busy with other plans.'},
    splitAgain: 'Split the day again',
    planOneRoute: 'Plan one route at a time',
    leftOut: count => `${formatNumber(count)} left out:`,
    noLocationReason: names => `${formatNames(names)}, no location`,
    notSelectedReason: names => `${formatNames(names)}, not selected`,
    notNeeded: 'Not needed:',
  },

  manualEdits: {
    title: 'Discard your route changes?',
    message: 'Planning again undoes your stop moves and driver swaps.',
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep my changes',
  },

  save: {
    create: count => (count > 1 ? `Create ${count} routes` : 'Create route'),
    edit: 'Save route',
    created: count => (count > 1 ? `${count} routes created` : 'Route created'),
    edited: 'Route saved',
    overLimit: driverName => `${driverName} has too many stops`,
    earlierAttempt: {
      title: 'Your first attempt went through',
      message: 'Later changes weren’t saved. Open a route to edit it.',
    },
    loadLatest: 'Load latest',
    errors: {
      buyer_location_missing: 'A buyer no longer has a location.',
      route_not_editable: 'A stop has been served, so it can’t be edited now.',
      validation_failed:
        'A driver can no longer take routes. Go back and choose another.',
      version_conflict: 'Someone else changed this route while you edited it.',
    },
  },
};
