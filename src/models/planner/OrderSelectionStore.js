import sumBy from 'lodash/sumBy';
import xor from 'lodash/xor';
import {types} from 'mobx-state-tree';

import {buildSearchIndex} from './checklistRows';

/** Returns the orders of those `buyers` that have a location. */
export function listRoutableOrders(buyers) {
  return buyers.flatMap(buyer => (buyer.hasLocation ? buyer.orders : []));
}

function buildStop({buyerId, name, address, lat, lng}, orders) {
  const itemCount = sumBy(orders, 'itemCount');
  return {id: buyerId, name, address, lat, lng, orders, itemCount};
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
      if (!orders.some(self.isOrderSelected)) {
        return false;
      }
      return orders.every(self.isOrderSelected) || 'mixed';
    },

    isBuyerSelected(buyer) {
      return buyer.orders.some(self.isOrderSelected);
    },

    /** One stop for each buyer with a selected order. Its `id` is the buyer's. */
    get stops() {
      return self.buyers
        .filter(self.isBuyerSelected)
        .map(buyer =>
          buildStop(buyer, buyer.orders.filter(self.isOrderSelected)),
        );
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
        stop.orders
          .filter(order => orderIdSet.has(order.id))
          .map(order => ({...order, buyerName: stop.name})),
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
