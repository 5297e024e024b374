import {isDeepStrictEqual} from 'node:util';
import {checkVersion} from '../../check-version.js';
import {trimTextFields} from '../../trim-text-fields.js';
import {checkEditable} from './check-editable.js';
import {getOrder} from './get-order.js';
import {resolveOrderInput} from './resolve-order-input.js';
import {lockOrders, updateOrder} from './write-repository.js';

function getEditableValues(order) {
  const {buyerId, notes = null, lines} = trimTextFields(order);
  return [buyerId, notes, lines.map(line => [line.productId, line.quantity])];
}

export function changeOrder({database}, id, input) {
  return database.runTransaction(async transaction => {
    await lockOrders(transaction, {orderIds: [id]});
    // A separate statement, so that it sees the lines that the lock waited for.
    const order = await getOrder(transaction, id);
    checkEditable(order);
    // A retry whose first response was lost has a stale version but no change.
    if (isDeepStrictEqual(getEditableValues(input), getEditableValues(order))) {
      return order;
    }
    checkVersion(order, input.version);
    const changes = await resolveOrderInput(transaction, input, order.lines);
    await updateOrder(transaction, id, changes);
    return getOrder(transaction, id);
  });
}
