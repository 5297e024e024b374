import {Type} from 'typebox';
import {compileJsonRowSerializer} from '../../http/json-rows.js';
import {Page} from '../../http/pagination.js';
import {listOpenOrders} from './list-open-orders.js';
import {listOrders} from './list-repository.js';
import {summarizeOpenOrders} from './repository.js';
import {
  OpenOrders,
  OpenOrdersQuery,
  OrderListItem,
  OrderListQuery,
  OrderSummary,
} from './schemas.js';

export async function orderListEndpoints(server) {
  server.addSchema(OrderListItem);
  server.addSchema(OrderSummary);

  server.get('/orders', {
    config: {access: ['orders.view']},
    schema: {
      operationId: 'listOrders',
      summary:
        'Lists orders, newest first; q is a buyer name or an order number',
      querystring: OrderListQuery,
      response: {200: Page(Type.Ref(OrderListItem.$id))},
    },
    serializerCompiler: compileJsonRowSerializer,
    handler: request => listOrders(server.database, request.query),
  });

  server.get('/orders/open', {
    config: {access: ['orders.view']},
    schema: {
      operationId: 'listOpenOrders',
      summary: 'Returns every order that is not archived, with its lines',
      querystring: OpenOrdersQuery,
      response: {200: OpenOrders},
    },
    serializerCompiler: compileJsonRowSerializer,
    handler: request => listOpenOrders(server, request.query),
  });

  server.get('/orders/summary', {
    config: {access: ['orders.view']},
    schema: {
      operationId: 'getOrderSummary',
      summary: 'Returns counts and totals of the orders that are not archived',
      response: {200: Type.Ref(OrderSummary.$id)},
    },
    handler: () => summarizeOpenOrders(server.database),
  });
}
