/** The date has non-breaking spaces, so that a long line wraps before it. */
function describeAuthor(name, day) {
  const date = `on ${day}`.replace(/ /g, '\u00a0');
  return name ? `by ${name} ${date}` : date;
}

export const buyers = {
  directory: {
    search: 'Search buyers',
    allFilter: 'All',
    needsLocationFilter: 'Needs location',
    add: 'Add buyer',
    emptyTitle: 'No buyers yet',
    emptyMessage:
      'Add the shops you deliver to, then pin each one at its door.',
    emptyReadOnlyMessage: 'Buyers show here once your team adds them.',
    allLocatedTitle: 'Every buyer has a location',
    allLocatedMessage: 'All of their orders can go on a route.',
  },

  badges: {
    located: 'Location set',
    missing: 'No location',
    pending: 'Waiting to send',
  },

  detail: {
    title: 'Buyer',
    edit: 'Edit buyer',
    call: 'Call',
    navigate: 'Navigate',
    newOrder: 'New order',
    recentOrders: 'Recent orders',
    noOrders: 'No orders yet',
    noCachedOrders: 'No orders for this buyer on your phone',
    ordersFailed: 'Couldn’t load the orders',
    orderNumber: number => `#${number}`,
  },

  location: {
    missingTitle: 'No location yet',
    missingMessage: 'Needed before orders can be routed',
    capturedBy: (name, day) => `, captured ${describeAuthor(name, day)}`,
    entered: 'Entered',
    enteredBy: (name, day) => ` ${describeAuthor(name, day)}`,
    pendingSince: (accuracy, time) => `${accuracy}, captured ${time}`,
  },

  deletion: {
    action: 'Delete buyer',
    title: 'Delete this buyer?',
    message: name =>
      `${name} leaves the directory for everyone. Archived orders and past routes keep the name.`,
    done: 'Buyer deleted',
    hasOpenOrders: 'A buyer with open orders can’t be deleted.',
  },

  form: {
    newTitle: 'New buyer',
    editTitle: 'Edit buyer',
    name: 'Name',
    contactName: 'Contact',
    phone: 'Phone',
    address: 'Address',
    city: 'City',
    buyerCode: 'Customer number',
    notes: 'Notes',
    notesPlaceholder: 'Which door to use, delivery hours…',
    nameRequired: 'Enter the buyer’s name',
    addressRequired: 'Enter the street address',
    cityRequired: 'Enter the city',
    buyerCodeInUse: 'Another buyer has this number',
    save: 'Save buyer',
    saveAsNew: 'Save as a new buyer',
    saved: 'Buyer saved',
  },

  similar: {
    title: count =>
      count === 1
        ? 'A similar buyer already exists'
        : 'Similar buyers already exist',
    reasons: {
      same_phone: 'It has the same phone number.',
      similar_name: 'It has a similar name in the same city.',
    },
    severalReasons: 'They share this phone number or have a similar name.',
    select: 'Use',
    selectLabel: name => `Use ${name} instead`,
  },
};
