import {formatCount, formatNumber} from './formatCount';

const ORDINAL_SUFFIXES = {1: 'st', 2: 'nd', 3: 'rd'};

function formatOrdinal(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${(!isTeen && ORDINAL_SUFFIXES[number % 10]) || 'th'}`;
}

const formatOrderNumbers = orders =>
  orders.map(({orderNumber}) => `#${orderNumber}`).join(', ');

export const routes = {
  statuses: {
    planned: 'Planned',
    in_progress: 'In progress',
    completed: 'Completed',
  },
  needsDriver: 'Needs a driver',
  stopCount: count => formatCount(count, 'stop'),
  orderCount: count => formatCount(count, 'order'),
  itemCount: count => formatCount(count, 'item'),
  orderNumbers: formatOrderNumbers,
  quantity: quantity => `${formatNumber(quantity)} ×`,
  deliveredProgress: (count, total) => `${count} of ${total} delivered`,

  history: {
    title: 'Routes',
    pickDate: 'Pick a date',
    previousWeek: 'Previous week',
    nextWeek: 'Next week',
    goToToday: 'Go to today',
    dayLabel: (date, routeCount) =>
      routeCount === 0 ? date : `${date}, ${formatCount(routeCount, 'route')}`,
    daySummary: (routeCount, stopCount) =>
      `${formatCount(routeCount, 'route')} · ${formatCount(stopCount, 'stop')}`,
    planRoute: 'Plan route',
    overdueTitle: date => `Your route of ${date} isn’t finished`,
    openOverdue: 'Open',
    emptyTitle: 'No routes on this day',
    emptyForPlanner:
      'Plan a route from the unrouted orders, or pick another day.',
    emptyForDriver: 'Routes show here once the office has planned them.',
    offlineEmptyTitle: 'No routes saved for this day',
    offlineEmptyMessage: 'If there are any, they load once you’re connected.',
  },

  view: {
    title: 'Route',
    todayTitle: 'Today’s route',
    stopsTab: 'Stops',
    loadingTab: 'Loading',
    cancelledTitle: 'This route was cancelled',
    cancelledMessage: 'Its orders are back in Unrouted.',
    goBack: 'Go back',
    needsDriver: 'This route needs a driver',
    chooseDriver: 'Choose',
    distanceToGo: distance => `${distance} to go`,
    deliveredOrders: (count, total) =>
      `${count} of ${formatCount(total, 'order')}`,
    doneHeading: 'Done',
    start: 'Start route',
    finish: 'Finish route',
  },

  changes: {
    title: 'The office changed this route',
    buyerOrder: (orderNumber, buyerName) => `#${orderNumber} for ${buyerName}`,
    added: orders => `Added ${orders}`,
    removed: orders => `Removed ${orders}`,
    addedToStop: orders => `The office added ${formatOrderNumbers(orders)}`,
    reordered: 'The stops are in a new order',
    date: date => `Moved to ${date}`,
    driver: name => `The driver is now ${name}`,
    acknowledge: 'Got it',
  },

  stop: {
    next: 'Next stop',
    loadingPosition: position => `Load ${formatOrdinal(position)}`,
    navigate: 'Navigate',
    call: 'Call',
    buyer: 'Buyer',
    delivered: 'Delivered',
    deliveredAt: time => `Delivered at ${time}`,
    markDelivered: 'Mark delivered',
    failed: 'Couldn’t deliver',
    notAttempted: 'Not attempted',
    undo: 'Undo',
    undoDelivery: 'Undo delivery',
    reopen: 'Reopen stop',
    fixLocation: 'Fix location',
    pendingLocation: 'The new location is waiting to be sent.',
    viewBuyer: 'View buyer',
    order: orderNumber => `Order #${orderNumber}`,
    returned: 'Returned',
    returnedOrders: orderNumbers => `${orderNumbers} returned to Unrouted`,
    offline: 'You’re offline. Record this once you’re connected.',
  },

  failure: {
    question: 'What happened?',
    reasons: {
      closed: 'Closed',
      refused: 'Refused',
      no_access: 'No access',
      other: 'Other',
    },
    reasonRequired: 'Choose what happened',
    note: 'Note',
    noteRequired: 'Say what happened',
    hint: 'You can still deliver this stop later.',
    save: 'Save',
    saveAndContinue: 'Save and go to next stop',
  },

  loading: {
    position: formatOrdinal,
    stop: sequence => `Stop ${sequence}`,
    progress: (count, total) => `${count} of ${total} loaded`,
    itemProgress: (count, total) =>
      `${formatNumber(count)} of ${formatCount(total, 'item')}`,
    productProgress: (count, total) => `${count} of ${total}`,
    title: 'Loading order',
    hint: 'Load in this order. The last stop goes in first.',
    stopLoaded: buyerName => `${buyerName} loaded`,
    allLoaded: 'Everything is on board.',
    markStopLoaded: 'Mark stop loaded',
    vehicle: 'Whole vehicle',
    productCount: count => formatCount(count, 'product'),
    notSaved: 'Couldn’t save this on your phone. It may be lost on a restart.',
  },

  menu: {
    title: 'Route options',
    edit: 'Edit route',
    changeDriver: 'Change driver',
    cancel: 'Cancel route',
    finishHint: 'Undelivered orders return to Unrouted',
    notEditable: 'Not once deliveries have begun',
    offline: 'Not while you’re offline',
  },

  finishDialog: {
    title: 'Finish this route?',
    returnedOrders: count =>
      `${formatCount(count, 'order returns', 'orders return')} to Unrouted`,
    consequence: count =>
      `, so ${count === 1 ? 'it' : 'they'} can go on another route.`,
    keepOpen: 'Keep route open',
  },

  cancelDialog: {
    title: 'Cancel this route?',
    message: count =>
      `${formatCount(count, 'order returns', 'orders return')} to Unrouted, unchanged.`,
    keep: 'Keep route',
  },

  toasts: {
    delivered: buyerName => `${buyerName} delivered`,
    failed: buyerName => `${buyerName} not delivered`,
    finished: 'Route finished',
    reassigned: driverName => `${driverName} drives this route now`,
    cancelled: 'Route cancelled',
  },

  errors: {
    route_changed: 'The office changed this stop. Check it and try again.',
    not_route_driver: 'This route now belongs to another driver.',
    order_archived: 'An order of this stop is archived, so it can’t be undone.',
    order_returned: 'This stop’s orders already returned to Unrouted.',
    not_found: 'This route was cancelled.',
  },

  reassignErrors: {
    route_not_editable: 'This route is completed, so its driver stays.',
    validation_failed: 'This person can no longer drive routes.',
  },

  cancelErrors: {
    route_not_editable: 'Deliveries have begun, so this can’t be cancelled.',
  },
};
