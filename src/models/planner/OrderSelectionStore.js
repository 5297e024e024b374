import sumBy from 'lodash/sumBy';
import xor from 'lodash/xor';
import {types} from 'mobx-state-tree';

import {buildSearchIndex} from './checklistRows';

/** Returns the orders of those `buyers` that have a location. */
export function listRoutableOrders(buyers) {
  return buyers.flatMap(buyer => (buyer.hasLocation ? buyer.orders : []));
}

function filterOrders(orders, orderIds) {
  return orders.filter(order => orderIds.has(order.id));
}

function buildStops(buyers, orderIds) {
  return buyers
    .map(({buyerId, name, address, lat, lng, orders: buyerOrders}) => {
      const orders = filterOrders(buyerOrders, orderIds);
      const itemCount = sumBy(orders, order => order.itemCount);
      return {id: buyerId, name, address, lat, lng, orders, itemCount};
    })
    .filter(stop => stop.orders.length > 0);
}

/** The orders that can be planned, by buyer, and which of them are selected. */
export const OrderSelectionStore = types
  .model('OrderSelectionStore', {
    buyers: types.frozen([]),
    expandedBuyerIds: types.frozen([]),
    /** `{orderNumber, buyerName}` of selected orders that can no longer be routed. */
    unavailableOrders: types.frozen([]),
  })
  // Replaced on each change: selecting 2,000 orders is one update, not 2,000.
  .volatile(() => ({selectedOrderIds: new Set()}))
  .views(self => ({
    get searchIndex() {
      return buildSearchIndex(self.buyers);
    },

    isOrderSelected(order) {
      return self.selectedOrderIds.has(order.id);
    },

    /** @returns {boolean | 'mixed'} */
    getCheckedState(orders) {
      const selectedCount = filterOrders(orders, self.selectedOrderIds).length;
      return selectedCount > 0 && (selectedCount === orders.length || 'mixed');
    },

    countSelectedBuyers(buyers) {
      return buildStops(buyers, self.selectedOrderIds).length;
    },

    /** One stop for each buyer with a selected order. Its `id` is the buyer's. */
    get stops() {
      return buildStops(self.buyers, self.selectedOrderIds);
    },
  }))
  .actions(self => ({
    setOrdersSelected(orders, isSelected) {
      const orderIds = new Set(self.selectedOrderIds);
      for (const {id} of orders) {
        if (isSelected) {
          orderIds.add(id);
        } else {
          orderIds.delete(id);
        }
      }
      self.selectedOrderIds = orderIds;
    },

    replaceSelection(orderIds) {
      self.selectedOrderIds = new Set(orderIds);
      self.unavailableOrders = [];
    },

    toggleExpansion(buyerId) {
      self.expandedBuyerIds = xor(self.expandedBuyerIds, [buyerId]);
    },

    /** Deselects the orders of `orderIds` and reports them in `unavailableOrders`. */
    markOrdersUnavailable(orderIds) {
      const orderIdSet = new Set(orderIds);
      const orders = self.stops.flatMap(stop =>
        filterOrders(stop.orders, orderIdSet).map(order => ({
          ...order,
          buyerName: stop.name,
        })),
      );
      self.setOrdersSelected(orders, false);
      self.unavailableOrders = [...self.unavailableOrders, ...orders];
    },

    dismissUnavailableOrders() {
      self.unavailableOrders = [];
    },

    setBuyers(buyers) {
      const routableIds = new Set(listRoutableOrders(buyers).map(({id}) => id));
      self.markOrdersUnavailable(
        [...self.selectedOrderIds].filter(id => !routableIds.has(id)),
      );
      self.buyers = buyers;
    },
  }));
