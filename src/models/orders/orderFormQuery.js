import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';

import {createLine, createSnapshot} from './orderLines';

/**
 * @typedef {object} OrderFormSource What the order form starts from.
 * @property {{buyer: ?object, lines: object[], notes: string}} values
 * @property {object} [order] The stored order, when it is edited.
 * @property {number} [sourceOrderNumber] The order that is duplicated.
 * @property {string} [omittedBuyerName]
 * @property {string[]} [omittedProductNames]
 */

/** @returns {OrderFormSource} */
export function createBlankSource(buyer = null) {
  return {values: {buyer, lines: [], notes: ''}};
}

function createEditSource(order) {
  const lines = order.lines.map(line => createLine(line, line.quantity));
  return {order, values: {buyer: order.buyer, lines, notes: order.notes ?? ''}};
}

/** Prices `lines` as of today, and leaves out a buyer or product that is gone. */
async function createRepricedSource(api, {buyer, lines, notes = ''}) {
  const {items} = await api.orders.listProductOptions({
    ids: lines.map(line => line.productId).join(','),
  });
  const productsById = keyBy(items, 'id');
  const [availableLines, omittedLines] = partition(
    lines,
    line => productsById[line.productId],
  );
  return {
    values: {
      buyer: buyer.isDeleted ? null : buyer,
      lines: availableLines.map(line =>
        createLine(createSnapshot(productsById[line.productId]), line.quantity),
      ),
      notes,
    },
    omittedBuyerName: buyer.isDeleted ? buyer.name : undefined,
    omittedProductNames: omittedLines.map(line => line.productName),
  };
}

async function duplicateOrder(api, sourceOrderId) {
  // Notes are about one delivery, so they are not copied.
  const {buyer, lines, orderNumber} = await api.orders.getOrder(sourceOrderId);
  const source = await createRepricedSource(api, {buyer, lines});
  return {...source, sourceOrderNumber: orderNumber};
}

/**
 * Reads an `OrderFormSource`, never from the cache. Takes one parameter: `orderId`
 * to edit, `sourceOrderId` to duplicate, or `draft`, the values of another form.
 */
export const orderFormQuery = {
  async readServer({api}, {orderId, sourceOrderId, draft}) {
    if (orderId) {
      return createEditSource(await api.orders.getOrder(orderId));
    }
    return draft
      ? createRepricedSource(api, draft)
      : duplicateOrder(api, sourceOrderId);
  },
};
