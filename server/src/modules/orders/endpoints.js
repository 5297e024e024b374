import {Type} from 'typebox';
import {
  getRequestOrigin,
  IdempotencyHeaders,
} from '../../http/request-origin.js';
import {IdParams, NoContent} from '../../http/schema-types.js';
import {archiveOrders} from './archive-orders.js';
import {changeOrder} from './change-order.js';
import {deleteUnroutedOrder} from './delete-unrouted-order.js';
import {getOrder} from './get-order.js';
import {orderListEndpoints} from './list-endpoints.js';
import {saveNewOrder} from './save-new-order.js';
import {
  ArchiveRequest,
  ArchiveResult,
  NewOrder,
  Order,
  OrderReplacement,
} from './schemas.js';

export async function orderEndpoints(server) {
  server.addSchema(Order);
  server.register(orderListEndpoints);

  server.post('/orders', {
    config: {access: ['orders.edit']},
    schema: {
      operationId: 'saveNewOrder',
      summary: 'Creates an order at the current prices',
      headers: IdempotencyHeaders,
      body: NewOrder,
      response: {201: Type.Ref(Order.$id)},
    },
    handler(request, reply) {
      reply.code(201);
      return saveNewOrder(server, request.body, getRequestOrigin(request));
    },
  });

  server.get('/orders/:id', {
    config: {access: ['orders.view']},
    schema: {
      operationId: 'getOrder',
      summary: 'Returns an order with its lines and delivery attempts',
      params: IdParams,
      response: {200: Type.Ref(Order.$id)},
    },
    handler: request => getOrder(server.database, request.params.id),
  });

  server.put('/orders/:id', {
    config: {access: ['orders.edit']},
    schema: {
      operationId: 'changeOrder',
      summary: 'Replaces the buyer, notes and lines of an unrouted order',
      params: IdParams,
      body: OrderReplacement,
      response: {200: Type.Ref(Order.$id)},
    },
    handler: ({params, body}) => changeOrder(server, params.id, body),
  });

  server.delete('/orders/:id', {
    config: {access: ['orders.edit']},
    schema: {
      operationId: 'deleteUnroutedOrder',
      summary: 'Deletes an unrouted order',
      params: IdParams,
      response: {204: NoContent},
    },
    async handler(request, reply) {
      await deleteUnroutedOrder(server, request.params.id);
      return reply.code(204).send();
    },
  });

  server.post('/orders/archive', {
    config: {access: ['orders.archive']},
    schema: {
      operationId: 'archiveOrders',
      summary: 'Archives the delivered orders among ids and skips the others',
      body: ArchiveRequest,
      response: {200: ArchiveResult},
    },
    handler: ({body, user}) => archiveOrders(server, body.ids, user),
  });
}
