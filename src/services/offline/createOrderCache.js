import {normalizeSearchText} from '../../utils/normalizeSearchText';
import {createRecordAccess, replaceRows, upsertRows} from './cacheStatements';

/** `order` is a list row, or a full record when it has `lines`. */
function toRow(order) {
  const {lines, deliveryAttempts, ...summary} = order;
  return {
    id: order.id,
    order_number: order.orderNumber,
    status: order.status,
    buyer_id: order.buyerId,
    search_name: normalizeSearchText(order.buyer.name),
    summary,
    record: lines ? order : null,
  };
}

export function createOrderCache(database) {
  return {
    ...createRecordAccess(database, 'orders'),

    saveOrders: orders =>
      database.runTransaction(connection =>
        upsertRows(connection, 'orders', orders.map(toRow)),
      ),

    replaceOpenOrders: orders =>
      database.runTransaction(connection =>
        replaceRows(
          connection,
          'orders',
          {sql: "status <> 'archived'", params: []},
          orders.map(toRow),
        ),
      ),
  };
}
