import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import {
  normalizeSearchText,
  splitSearchWords,
} from '../../utils/normalizeSearchText';

/** Sorts `buyers` by city and name, and normalizes their text once for all searches. */
export function buildSearchIndex(buyers) {
  const entries = buyers.map(buyer => {
    const orderNumbers = buyer.orders.map(order => `#${order.orderNumber}`);
    return {
      buyer,
      cityKey: normalizeSearchText(buyer.city),
      searchText: normalizeSearchText(
        [buyer.name, buyer.city, buyer.address, ...orderNumbers].join(' '),
      ),
    };
  });
  return sortBy(entries, 'cityKey', 'searchText');
}

export function filterSearchIndex(searchIndex, searchText) {
  const words = splitSearchWords(searchText);
  return searchIndex.filter(entry =>
    words.every(word => entry.searchText.includes(word)),
  );
}

function buildBuyerRows(buyer, buyerIndex, isExpanded) {
  const orders = isExpanded && buyer.orders.length > 1 ? buyer.orders : [];
  return [
    {
      type: buyer.hasLocation ? 'buyer' : 'unlocatedBuyer',
      id: buyer.buyerId,
      buyer,
      isExpanded,
      hasDivider: buyerIndex > 0,
    },
    ...orders.map(order => ({type: 'order', id: order.id, order})),
  ];
}

/** Flattens search index `entries` to rows: each city, its buyers and their expanded orders. */
export function buildChecklistRows(entries, expandedBuyerIds) {
  const cityGroups = groupBy(entries, entry => `city:${entry.cityKey}`);
  return Object.entries(cityGroups).flatMap(([id, cityEntries]) => {
    const buyers = cityEntries.map(entry => entry.buyer);
    return [
      {type: 'city', id, name: buyers[0].city, buyers},
      ...buyers.flatMap((buyer, index) =>
        buildBuyerRows(buyer, index, expandedBuyerIds.includes(buyer.buyerId)),
      ),
    ];
  });
}
