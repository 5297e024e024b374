import {formatCount, formatNumber} from './formatCount';

const formatOrderCount = count => formatCount(count, 'order');
const formatItemCount = count => formatCount(count, 'item');
const formatProductCount = count => formatCount(count, 'product');
const preventLineBreaks = text => text.replaceAll(' ', '\u00a0');

export const orders = {
  statuses: {
    unrouted: 'Unrouted',
    routed: 'Routed',
    delivered: 'Delivered',
    archived: 'Archived',
  },
  newOrder: 'New order',
  noLocation: 'No location',
  items: 'Items',
  total: 'Total',
  itemCount: formatItemCount,
  productCount: formatProductCount,

  groups: {
    title: 'Orders',
    label: 'Order group',
    search: 'Search buyer or order number',
    sortOrder: 'Newest first',
    cachedArchive: 'Viewed on this phone',
    rowDetails: (orderNumber, day, itemCount) =>
      `#${orderNumber} · ${day} · ${formatItemCount(itemCount)}`,
    total: amount => `Total ${amount}`,
    emptyTitle: 'No orders in this group.',
    emptyMessages: {
      unrouted: 'New orders wait here until you put them on a route.',
      routed: 'Orders stay here from planning until they’re archived.',
      archived: 'Delivered orders move here when they’re archived.',
    },
    planRoute: 'Plan route',
    routable: (orderCount, stopCount) =>
      `${formatOrderCount(orderCount)} ready for ${formatCount(stopCount, 'stop')}`,
  },

  selection: {
    start: 'Select',
    title: count => `${formatNumber(count)} selected`,
    selectDelivered: 'Select delivered',
    noneDelivered: 'No delivered orders to select',
    orderCount: formatOrderCount,
    deliveredCount: count => formatCount(count, 'delivered order'),
    skipHint: 'Orders not yet delivered are skipped.',
    archiveHint: 'Only delivered orders can be archived.',
    archive: count => `Archive (${count})`,
    archived: count => `${formatOrderCount(count)} archived`,
    skipped: count => `${count} skipped (not delivered)`,
  },

  view: {
    loadingTitle: 'Order',
    title: orderNumber => `Order #${orderNumber}`,
    takenBy: name => `Taken by ${name}`,
    reachedStep: (status, time, name) => `${status} ${time} by ${name}`,
    pendingStep: status => `${status}: not yet`,
    stopToday: (sequence, driverName) =>
      `Stop ${sequence} on ${driverName}’s route today`,
    stopOnDate: (sequence, driverName, date) =>
      `Stop ${sequence} on ${driverName}’s route, ${date}`,
    deliveredAt: time => `Delivered ${time}`,
    buyerDeleted: 'Deleted',
    needsLocation:
      'This buyer needs a location before the order can go on a route.',
    attemptAuthor: (name, time) => `${name}, ${time}`,
    attempts: 'Earlier delivery attempts',
    failedAttempt: reason => `Couldn’t deliver: ${reason}`,
    lineSummary: (productCount, itemCount) =>
      `${formatProductCount(productCount)} · ${formatItemCount(itemCount)}`,
    lineDetails: (productCode, quantity, price) =>
      `${productCode} · ${formatNumber(quantity)} × ${price}`,
    priceChangeTitle: 'Prices changed before you saved',
    priceChange: (productName, shownPrice, savedPrice) =>
      `${productName} is ${savedPrice}, not ${shownPrice}.`,
    edit: 'Edit',
    duplicate: 'Order again',
    deliver: 'Mark delivered',
    delivered: orderNumber => `Order #${orderNumber} delivered`,
    undo: 'Undo delivery',
    undone: orderNumber => `Order #${orderNumber} is back on its route`,
    archive: 'Archive',
    archiveTitle: orderNumber => `Archive order #${orderNumber}?`,
    archiveMessage:
      'It becomes read-only, and its delivery can no longer be undone.',
    archived: orderNumber => `Order #${orderNumber} archived`,
    archiveConfirm: 'Archive order',
    delete: 'Delete order',
    deleteTitle: orderNumber => `Delete order #${orderNumber}?`,
    deleteMessage: buyerName =>
      `${buyerName} won’t get this order. This can’t be undone.`,
    deleteConfirm: 'Delete',
    deleted: orderNumber => `Order #${orderNumber} deleted`,
    errors: {
      order_not_editable:
        'This order is on a route now, so it can’t be deleted.',
      order_not_routed: 'This order is no longer on a route.',
      order_archived: 'This order is archived, so it can’t be changed.',
      not_route_driver: 'This order’s route now belongs to another driver.',
    },
  },

  form: {
    loadingEditTitle: 'Edit order',
    editTitle: orderNumber => `Edit order #${orderNumber}`,
    duplicateSubtitle: orderNumber => `From #${orderNumber}, at today’s prices`,
    buyer: 'Buyer',
    chooseBuyer: 'Choose a buyer',
    buyerRequired: 'Choose who this order is for',
    buyerDeleted: 'This buyer was deleted. Choose another one.',
    addProduct: 'Add product',
    linesRequired: 'Add at least one product',
    productDetails: (productCode, price, unit) =>
      `${productCode} · ${price} ${preventLineBreaks(`/ ${unit}`)}`,
    notes: 'Notes',
    notesPlaceholder: 'Anything the driver should know',
    total: itemCount => `Total · ${formatItemCount(itemCount)}`,
    save: 'Save order',
    saved: orderNumber => `Order #${orderNumber} saved`,
    omissionTitle: 'Left out of this order',
    omittedBuyer: name => `${name} is no longer a buyer.`,
    unavailableProducts: names => `No longer sold: ${names.join('; ')}.`,
  },

  refusal: {
    changed: 'Someone else changed this order while you were editing.',
    review: 'Review',
    notEditable: {
      routed: 'This order is on a route now, so it can’t be changed.',
      delivered: 'This order was delivered, so it can’t be changed.',
      archived: 'This order is archived, so it can’t be changed.',
    },
    additionsHint: 'What you added can go on a new order.',
    viewOrder: 'View order',
    deleted:
      'Someone deleted this order. What you entered can go on a new one.',
    removeProducts: 'Remove',
    conflictTitle: 'The order as it is now',
    overwrite: 'Replace with my version',
    keepStored: 'Keep this version',
  },

  buyerPicker: {
    title: 'Choose a buyer',
    search: 'Search name, address or number',
    add: 'Add buyer',
    emptyTitle: 'No buyers yet',
    emptyForEditor: 'Add the first one and carry on with the order.',
    emptyForOthers: 'Ask your administrator to add them.',
  },

  productPicker: {
    title: 'Add products',
    search: 'Search name or ID',
    recent: 'Recently ordered',
    other: 'Other products',
    all: 'Products',
    sortOrder: 'A to Z',
    emptyTitle: 'No products yet',
    emptyMessage: 'Products show here once they’re in the catalog.',
    lineLimit: count => `An order holds up to ${formatProductCount(count)}`,
  },
};
